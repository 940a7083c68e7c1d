import { DOCKET_SIZE } from '../constants/modes';
import { shuffleItems, sortBy } from '../utils/collections';
import { isObjectionable, isTrap } from './bank';
import { createRotation } from './rotation';
import { getAccuracy, getGroundStat } from './scheduling';

const DAILY_ACCURACY_DECAY = 0.02;

/** Orders the grounds: due ones by accuracy and then due day, then the others by weakness. */
const rankGrounds = ({ bank, groundStats, today, random }) => {
  const grounds = shuffleItems(bank.grounds, random);
  if (groundStats.size === 0) {
    return sortBy(
      grounds,
      (ground) => grounds.find(({ group }) => group === ground.group) !== ground,
    );
  }
  const entries = grounds.map(({ id }) => {
    const groundStat = getGroundStat(groundStats, id);
    return {
      id,
      accuracy: getAccuracy(groundStat) ?? 0,
      dueDay: groundStat.dueDay ?? today,
      idleDays: Math.max(0, today - groundStat.lastSeenDay),
    };
  });
  return [
    ...sortBy(
      entries.filter(({ dueDay }) => dueDay <= today),
      ({ accuracy }) => accuracy,
      ({ dueDay }) => dueDay,
    ),
    ...sortBy(
      entries.filter(({ dueDay }) => dueDay > today),
      ({ accuracy, idleDays }) => accuracy - idleDays * DAILY_ACCURACY_DECAY,
    ),
  ];
};

/** Returns the ids of the main concepts whose latest attempt was wrong. */
const findMissedConceptIds = (bank, attempts) => {
  const conceptIds = new Set();
  for (const { scenarioId, correct } of attempts) {
    const conceptId = bank.scenariosById.get(scenarioId)?.conceptIds[0];
    if (correct) conceptIds.delete(conceptId);
    else conceptIds.add(conceptId);
  }
  return conceptIds;
};

/** Returns seven scenario ids, with at least one trap and one valid objection. */
export const selectDocketItemIds = ({ bank, attempts, groundStats, today, random }) => {
  const rotation = createRotation({ attempts, today, random });
  const missedConceptIds = findMissedConceptIds(bank, attempts);
  const isPreferred = (scenario) =>
    !rotation.isSeen(scenario) && missedConceptIds.has(scenario.conceptIds[0]);
  const pickScenario = (pool, selected) =>
    rotation.pickScenarios(pool, 1, { selected, isPreferred });
  const pools = rankGrounds({ bank, groundStats, today, random }).map(
    ({ id }) => bank.scenariosByGround.get(id) ?? [],
  );

  const picks = [];
  const size = Math.min(DOCKET_SIZE, bank.scenarios.length);
  for (let index = 0; picks.length < size; index += 1) {
    picks.push(...pickScenario(pools[index % pools.length], picks));
  }

  // Swaps one pick, within its own ground if possible. The only trap is never swapped out.
  const ensureKind = (isKind) => {
    if (picks.some(isKind)) return;
    const kindPool = bank.scenarios.filter(isKind);
    const swaps = picks
      .filter((pick) => pick !== picks.find(isTrap))
      .reverse()
      .flatMap((pick) => {
        const groundPool = kindPool.filter(
          ({ targetGround }) => targetGround === pick.targetGround,
        );
        const others = picks.filter((other) => other !== pick);
        return [...pickScenario(groundPool, others), ...pickScenario(kindPool, others)].map(
          (substitute) => ({
            pick,
            substitute,
          }),
        );
      });
    const [swap] = sortBy(
      swaps,
      ({ substitute }) => rotation.isRecent(substitute),
      ({ pick, substitute }) => pick.targetGround !== substitute.targetGround,
      ({ pick, substitute }) => isPreferred(pick) && !isPreferred(substitute),
    );
    if (swap) picks[picks.indexOf(swap.pick)] = swap.substitute;
  };
  ensureKind(isTrap);
  ensureKind(isObjectionable);

  return shuffleItems(picks, random).map((scenario) => scenario.id);
};
