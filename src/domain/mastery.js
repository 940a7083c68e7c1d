import { getAccuracy, getGroundStat } from './scheduling';

// Ascending. Each level's minimums include those of the levels before it.
const MASTERY_LEVELS = [
  { id: 'new', minAttempts: 0, minAccuracy: 0, minIntervalDays: 0 },
  { id: 'learning', minAttempts: 1, minAccuracy: 0, minIntervalDays: 0 },
  { id: 'proficient', minAttempts: 10, minAccuracy: 0.7, minIntervalDays: 0 },
  { id: 'mastered', minAttempts: 20, minAccuracy: 0.9, minIntervalDays: 21 },
];

const getLevelIndex = (groundStat) =>
  MASTERY_LEVELS.findLastIndex(
    (level) =>
      groundStat.attempts >= level.minAttempts &&
      (getAccuracy(groundStat) ?? 0) >= level.minAccuracy &&
      groundStat.intervalDays >= level.minIntervalDays,
  );

export const getMastery = (groundStat) => MASTERY_LEVELS[getLevelIndex(groundStat)].id;

/** Returns the next level with its minimums, or null at the top level. */
export const getNextMasteryLevel = (groundStat) =>
  MASTERY_LEVELS[getLevelIndex(groundStat) + 1] ?? null;

/** Lists the grounds that rose to proficient or mastered. Any answer reaches learning. */
export const listPromotions = (previousGroundStats, groundStats) =>
  [...groundStats]
    .filter(
      ([groundId, groundStat]) =>
        getLevelIndex(groundStat) > getLevelIndex(getGroundStat(previousGroundStats, groundId)),
    )
    .map(([groundId, groundStat]) => ({ groundId, mastery: getMastery(groundStat) }))
    .filter(({ mastery }) => mastery !== 'learning');
