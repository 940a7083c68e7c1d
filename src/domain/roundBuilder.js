import { MODES } from '../constants/modes';
import { groupBy, shuffleItems, sortBy } from '../utils/collections';
import { isObjectionable, isTrap } from './bank';
import { createRotation } from './rotation';

const TRAP_SHARE = 2 / 3;

export const getPairCount = (roundLength) => Math.ceil(roundLength / 2);

/** Picks by rotation, with both answers present wherever rotation allows. */
const pickMixedItems = (pool, count, rotation) => {
  const picks = rotation.pickScenarios(pool, count);
  const hasOtherAnswer = (scenario) => isObjectionable(scenario) !== isObjectionable(picks[0]);
  if (picks.length < 2 || picks.some(hasOtherAnswer)) return picks;
  const selected = picks.slice(0, -1);
  const [substitute] = rotation.pickScenarios(pool.filter(hasOtherAnswer), 1, { selected });
  const isPoolExhausted = rotation.isRecent(picks.at(-1));
  return substitute && (isPoolExhausted || !rotation.isRecent(substitute))
    ? [...selected, substitute]
    : picks;
};

const pickTrapItems = (pool, count, rotation) => {
  const traps = rotation.pickScenarios(pool.filter(isTrap), Math.round(count * TRAP_SHARE));
  const objections = rotation.pickScenarios(pool.filter(isObjectionable), count - traps.length, {
    selected: traps,
    isPreferred: (scenario) => traps.some((trap) => trap.targetGround === scenario.targetGround),
  });
  const selected = [...traps, ...objections];
  return [...selected, ...rotation.pickScenarios(pool, count - selected.length, { selected })];
};

/** A pair rotates as its more recently answered twin. */
const pickPairItems = (pool, count, rotation) => {
  const pairs = groupBy(pool, (scenario) => scenario.pairId);
  const latestTwins = [...pairs.values()].map((twins) =>
    sortBy(twins, rotation.getLastSortKey).at(-1),
  );
  return rotation
    .pickScenarios(latestTwins, getPairCount(count))
    .flatMap(({ pairId }) => pairs.get(pairId));
};

const POOLS = {
  all: { isMember: () => true, pickItems: pickMixedItems },
  pairs: { isMember: (scenario) => scenario.pairId !== null, pickItems: pickPairItems },
  traps: {
    isMember: (scenario) => isTrap(scenario) || isObjectionable(scenario),
    isRequired: isTrap,
    pickItems: pickTrapItems,
  },
  expert: {
    isMember: (scenario, bank) => bank.groundsById.get(scenario.targetGround).group === 'Expert',
    pickItems: pickMixedItems,
  },
  respond: {
    isMember: (scenario, bank) => scenario.id in bank.responseChoices,
    pickItems: pickMixedItems,
  },
};

/** Returns the scenarios that `mode` can serve. An empty `topics` or `groundIds` means all. */
export const getPool = (bank, { mode, topics = [], groundIds = [] }) => {
  const { isMember, isRequired } = POOLS[MODES[mode].pool];
  const pool = bank.scenarios.filter(
    (scenario) =>
      (topics.length === 0 || topics.includes(scenario.topic)) &&
      (groundIds.length === 0 || groundIds.includes(scenario.targetGround)) &&
      isMember(scenario, bank),
  );
  return !isRequired || pool.some(isRequired) ? pool : [];
};

/** Shuffles the items. In Pairs, twins stay adjacent, in random order. */
const arrangeItemIds = (mode, scenarios, random) => {
  const groups = groupBy(scenarios, (scenario) =>
    mode === 'pairs' ? scenario.pairId : scenario.id,
  );
  return shuffleItems([...groups.values()], random)
    .flatMap((group) => shuffleItems(group, random))
    .map((scenario) => scenario.id);
};

export const selectItemIds = ({ mode, pool, roundLength, attempts, today, random }) => {
  const rotation = createRotation({ attempts, today, random });
  return arrangeItemIds(
    mode,
    POOLS[MODES[mode].pool].pickItems(pool, roundLength, rotation),
    random,
  );
};

export const listMissedScenarios = (bank, round) =>
  round.attempts
    .filter((attempt) => !attempt.correct)
    .flatMap((attempt) => bank.scenariosById.get(attempt.scenarioId) ?? []);

/** Returns `{ mode, itemIds }` for the missed items of `round`, exempt from rotation. */
export const planRetry = (bank, round, random) => {
  const misses = listMissedScenarios(bank, round);
  const isInModePool = (scenario) => POOLS[MODES[round.mode].pool]?.isMember(scenario, bank);
  const mode = misses.every(isInModePool) ? round.mode : 'practice';
  const scenarios =
    mode === 'pairs' ? misses.flatMap(({ pairId }) => bank.scenariosByPair.get(pairId)) : misses;
  return { mode, itemIds: arrangeItemIds(mode, new Set(scenarios), random) };
};
