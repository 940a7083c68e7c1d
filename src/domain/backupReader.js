import { getDotPath, isValiError } from 'valibot';
import { hasDuplicates, indexById, mapInChunks } from '../utils/collections';
import { BACKUP_APP_ID, BACKUP_FORMAT_VERSION } from './backupWriter';
import { getSortKey } from './grading';
import {
  parseAttemptRecord,
  parseDocketRecord,
  parseRoundRecord,
  parseSettingsRecord,
} from './records';
import { hasAttempts, isOpen } from './round';

const MAX_BACKUP_MEGABYTES = 100;

/** A refused import. `message` is shown to the user. */
export class BackupError extends Error {}

const assertConsistent = (condition, cause) => {
  if (!condition) throw new BackupError(`This backup is inconsistent: ${cause}.`);
};

export const assertBackupSize = (byteCount) => {
  if (byteCount > MAX_BACKUP_MEGABYTES * 1e6) {
    throw new BackupError(
      `This file is over ${MAX_BACKUP_MEGABYTES} MB, too large to be imported.`,
    );
  }
};

const parseJson = (text) => {
  try {
    // trim() also removes a byte order mark.
    return JSON.parse(text.trim());
  } catch {
    if (text.trim() === '') throw new BackupError('This file is empty.');
    throw new BackupError(
      text.includes(BACKUP_APP_ID)
        ? 'This backup is cut short or damaged, so it is no longer valid JSON.'
        : 'This file is not a Running Objection backup. A backup is JSON text, saved as UTF-8.',
    );
  }
};

const parseEnvelope = (text) => {
  const backup = parseJson(text);
  if (backup?.app !== BACKUP_APP_ID)
    throw new BackupError('This file is not a Running Objection backup.');
  if (backup.formatVersion > BACKUP_FORMAT_VERSION) {
    throw new BackupError(
      'This backup is from a newer version of Running Objection. Update the app, then import it.',
    );
  }
  assertConsistent(
    backup.formatVersion === BACKUP_FORMAT_VERSION,
    'its formatVersion is missing or invalid',
  );
  for (const name of ['rounds', 'attempts'])
    assertConsistent(Array.isArray(backup[name]), `its list of ${name} is missing`);
  return backup;
};

const parseLabeledRecord = (parseRecord, record, label) => {
  try {
    return parseRecord(record);
  } catch (error) {
    if (!isValiError(error)) throw error;
    throw new BackupError(
      `This backup is damaged: ${getDotPath(error.issues[0]) ?? 'the record'} is missing or invalid in ${label}.`,
    );
  }
};

const assertRoundConsistent = ({ round, cursor }, index) => {
  const label = `round ${index + 1}`;
  const answerCount = round.attempts.length;
  assertConsistent(
    cursor === answerCount,
    `${label} should have ${cursor} attempts and has ${answerCount}`,
  );
  assertConsistent(
    (round.status === 'complete') === (answerCount === round.itemIds.length) &&
      (isOpen(round) || hasAttempts(round)),
    `${label} is marked ${round.status} with ${answerCount} of ${round.itemIds.length} items answered`,
  );
};

/** Validates all of `text` and returns `{ settings, docketState, rounds }`, or throws a BackupError. */
export const readBackup = async (text, onProgress) => {
  const backup = parseEnvelope(text);
  const settings = parseLabeledRecord(parseSettingsRecord, backup.settings, 'the settings');
  const docketState = parseLabeledRecord(parseDocketRecord, backup.docket, 'the docket');
  const entries = backup.rounds.map((record, index) =>
    parseLabeledRecord(parseRoundRecord, record, `round ${index + 1}`),
  );
  const rounds = entries.map(({ round }) => round);
  assertConsistent(!hasDuplicates(rounds.map(({ id }) => id)), 'two rounds have the same id');
  assertConsistent(rounds.filter(isOpen).length <= 1, 'more than one round is open');

  const roundsById = indexById(rounds);
  let previousAttempt = null;
  const attachAttempt = (record, index) => {
    const label = `attempt ${index + 1}`;
    const attempt = parseLabeledRecord(parseAttemptRecord, record, label);
    const round = roundsById.get(attempt.roundId);
    assertConsistent(round, `${label} belongs to a round that is missing`);
    assertConsistent(
      round.itemIds[round.attempts.length] === attempt.scenarioId,
      `${label} does not match its round's next item`,
    );
    assertConsistent(
      attempt.answer === 'object' || attempt.groundGiven === null,
      `${label} names a ground without an objection`,
    );
    attempt.sortKey = getSortKey(attempt.answeredAtMs, previousAttempt);
    round.attempts.push(attempt);
    previousAttempt = attempt;
  };
  await mapInChunks(backup.attempts, attachAttempt, onProgress);
  entries.forEach(assertRoundConsistent);
  return { settings, docketState, rounds };
};
