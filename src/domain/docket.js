import { DOCKET_SIZE } from '../constants/modes';

// Travel or a corrected clock can bring a date back, so the latest few dockets are retained.
const RETAINED_DOCKET_COUNT = 7;

/** `dockets` holds `{ day, scenarioIds }`, the most recently built last. */
export const EMPTY_DOCKET_STATE = { dockets: [], completedDays: [] };

export const findDocket = ({ dockets }, day) =>
  dockets.find((docket) => docket.day === day) ?? null;

/** A docket is rebuilt if an update retires one of its items, so the items must match as well. */
export const findDocketRound = (docketState, rounds, day) => {
  const itemText = findDocket(docketState, day)?.scenarioIds.join();
  return (
    rounds.findLast((round) => round.docketDay === day && round.itemIds.join() === itemText) ?? null
  );
};

export const addDocket = (docketState, docket) => ({
  ...docketState,
  dockets: [...docketState.dockets.filter(({ day }) => day !== docket.day), docket].slice(
    -RETAINED_DOCKET_COUNT,
  ),
});

/** Adds the days of the complete docket rounds. Returns `docketState` itself if none is new. */
export const addCompletedDays = (docketState, rounds) => {
  const days = new Set(docketState.completedDays);
  const knownDayCount = days.size;
  for (const { docketDay, status } of rounds) {
    if (docketDay !== null && status === 'complete') days.add(docketDay);
  }
  if (days.size === knownDayCount) return docketState;
  return { ...docketState, completedDays: [...days].sort((first, second) => first - second) };
};

export const getCompletedCount = (docketState, rounds, day) =>
  docketState.completedDays.includes(day)
    ? DOCKET_SIZE
    : (findDocketRound(docketState, rounds, day)?.attempts.length ?? 0);

/** Counts the run of consecutive completed days that includes `today` or the day before. */
export const getStreak = (completedDays, today) => {
  const days = new Set(completedDays);
  let startDay = today;
  let endDay = today;
  while (days.has(startDay - 1)) startDay -= 1;
  while (days.has(endDay)) endDay += 1;
  return endDay - startDay;
};
