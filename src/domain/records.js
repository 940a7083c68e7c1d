import { parse } from 'valibot';
import { formatIsoDate, formatIsoTime, parseIsoDate } from './calendar';
import { findDocketRound, getCompletedCount } from './docket';
import { AttemptSchema, DocketSchema, RoundSchema, SettingsSchema } from './recordSchemas';

// Converts between in-memory values and readable records. Each parser throws a ValiError.

const convertNullable = (value, convertValue) => (value === null ? null : convertValue(value));

export const parseSettingsRecord = (record) => parse(SettingsSchema, record);

export const createRoundRecord = (round) => ({
  id: round.id,
  mode: round.mode,
  startedAt: formatIsoTime(round.startedAtMs),
  endedAt: convertNullable(round.endedAtMs, formatIsoTime),
  status: round.status,
  itemIds: round.itemIds,
  cursor: round.attempts.length,
  voiceOn: round.voiceOn,
  docketDate: convertNullable(round.docketDay, formatIsoDate),
  hearingId: round.hearingId,
  strayObjections: round.strayObjections,
});

/** Returns `{ round, cursor }`. The record holds no attempts, so `round.attempts` is empty. */
export const parseRoundRecord = (record) => {
  const { startedAt, endedAt, docketDate, cursor, ...fields } = parse(RoundSchema, record);
  const round = {
    ...fields,
    startedAtMs: Date.parse(startedAt),
    endedAtMs: convertNullable(endedAt, Date.parse),
    docketDay: convertNullable(docketDate, parseIsoDate),
    attempts: [],
  };
  return { round, cursor };
};

const copyCallFields = (source, target) => {
  target.roundId = source.roundId;
  target.scenarioId = source.scenarioId;
  target.targetGround = source.targetGround;
  target.scenarioVersion = source.scenarioVersion;
  target.answer = source.answer;
  target.groundGiven = source.groundGiven;
  target.freeText = source.freeText;
  target.responseId = source.responseId;
  target.correct = source.correct;
  target.responseMs = source.responseMs;
  return target;
};

export const createAttemptRecord = (attempt, itemIndex) =>
  copyCallFields(attempt, {
    id: `${attempt.roundId}:${itemIndex}`,
    answeredAt: formatIsoTime(attempt.answeredAtMs),
    localDate: formatIsoDate(attempt.localDay),
  });

/** The caller sets `sortKey`, which depends on the preceding attempt. */
export const parseAttemptRecord = (record) => {
  const fields = parse(AttemptSchema, record);
  return copyCallFields(fields, {
    answeredAtMs: Date.parse(fields.answeredAt),
    localDay: parseIsoDate(fields.localDate),
  });
};

export const createDocketRecord = (docketState, rounds) => {
  const entries = docketState.dockets.map(({ day, scenarioIds }) => ({
    date: formatIsoDate(day),
    scenarioIds,
  }));
  const latestDay = docketState.dockets.at(-1)?.day;
  return {
    ...(entries.at(-1) ?? { date: null, scenarioIds: [] }),
    completedCount: getCompletedCount(docketState, rounds, latestDay),
    roundId: findDocketRound(docketState, rounds, latestDay)?.id ?? null,
    completedDates: docketState.completedDays.map(formatIsoDate),
    earlierDockets: entries.slice(0, -1),
  };
};

export const parseDocketRecord = (record) => {
  const { earlierDockets, completedDates, ...latest } = parse(DocketSchema, record);
  return {
    dockets: [...earlierDockets, latest]
      .filter(({ date }) => date !== null)
      .map(({ date, scenarioIds }) => ({ day: parseIsoDate(date), scenarioIds })),
    completedDays: completedDates.map(parseIsoDate),
  };
};
