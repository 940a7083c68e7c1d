import { indexById, mapInChunks } from '../utils/collections';
import { formatIsoDate, formatIsoTime } from './calendar';
import { getStreak } from './docket';
import { createGroundStatRecords } from './groundStatRecords';
import { createAttemptRecord, createDocketRecord, createRoundRecord } from './records';

export const BACKUP_APP_ID = 'running-objection';
export const BACKUP_FORMAT_VERSION = 1;

const formatList = (recordTexts) =>
  recordTexts.length === 0 ? '[]' : `[\n    ${recordTexts.join(',\n    ')}\n  ]`;

const formatRecords = (records) => formatList(records.map((record) => JSON.stringify(record)));

/** Returns the backup as JSON text with one record on each line. */
export const writeBackup = async (
  { settings, rounds, attempts, groundStats, docketState, today },
  nowMs,
  onProgress,
) => {
  const roundsById = indexById(rounds);
  const attemptTexts = await mapInChunks(
    attempts,
    (attempt) =>
      JSON.stringify(
        createAttemptRecord(attempt, roundsById.get(attempt.roundId).attempts.indexOf(attempt)),
      ),
    onProgress,
  );
  const { completedDays } = docketState;
  const fieldTexts = {
    app: JSON.stringify(BACKUP_APP_ID),
    formatVersion: BACKUP_FORMAT_VERSION,
    exportedAt: JSON.stringify(formatIsoTime(nowMs)),
    settings: JSON.stringify({
      ...settings,
      streakDays: getStreak(completedDays, today),
      lastDocketDate: completedDays.length === 0 ? null : formatIsoDate(completedDays.at(-1)),
    }),
    rounds: formatRecords(rounds.map(createRoundRecord)),
    attempts: formatList(attemptTexts),
    groundStats: formatRecords(createGroundStatRecords(groundStats)),
    docket: JSON.stringify(createDocketRecord(docketState, rounds)),
  };
  const lines = Object.entries(fieldTexts).map(([name, text]) => `  "${name}": ${text}`);
  return `{\n${lines.join(',\n')}\n}\n`;
};
