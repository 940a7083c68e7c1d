import { shuffleItems, sortBy } from '../utils/collections';

const ROTATION_DAYS = 14;

/** Returns the scenario picker for one history. A scenario is "recent" for 14 days after an answer. */
export const createRotation = ({ attempts, today, random }) => {
  const lastAttempts = new Map();
  for (const attempt of attempts) lastAttempts.set(attempt.scenarioId, attempt);

  const isSeen = (scenario) => lastAttempts.has(scenario.id);
  const isRecent = (scenario) =>
    isSeen(scenario) && today - lastAttempts.get(scenario.id).localDay < ROTATION_DAYS;
  const getLastSortKey = (scenario) => lastAttempts.get(scenario.id)?.sortKey ?? 0;

  /**
   * Picks up to `count` of `pool` that are not in `selected`: never-seen ones, then others that
   * are not recent, then the least recent. Within each of the last two tiers, a twin of a
   * selected scenario comes last. `isPreferred` ranks the scenarios that are not recent.
   */
  const pickScenarios = (pool, count, { selected = [], isPreferred = () => false } = {}) => {
    const eligible = shuffleItems(
      pool.filter((scenario) => !isRecent(scenario)),
      random,
    );
    const tiers = [
      sortBy(eligible, (scenario) => !isPreferred(scenario), isSeen),
      sortBy(pool.filter(isRecent), getLastSortKey),
    ];
    const picks = [...selected];
    const hasTwinPicked = ({ pairId }) => pairId && picks.some((pick) => pick.pairId === pairId);
    for (const tier of tiers) {
      for (const isTwinAllowed of [false, true]) {
        for (const scenario of tier) {
          if (picks.length >= selected.length + count) break;
          if (!picks.includes(scenario) && (isTwinAllowed || !hasTwinPicked(scenario)))
            picks.push(scenario);
        }
      }
    }
    return picks.slice(selected.length);
  };

  return { isSeen, isRecent, getLastSortKey, pickScenarios };
};
