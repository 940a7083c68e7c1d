import * as fc from 'fast-check';
import { createSeededRandom } from '../../dev/seededRandom';
import { isObjectionable, isTrap } from '../../src/domain/bank';
import { selectDocketItemIds } from '../../src/domain/docketBuilder';
import { EMPTY_GROUND_STAT, replayAttempts } from '../../src/domain/scheduling';
import { fixtureBank, getScenario } from '../fixtures/fixtureBank';
import { attemptLogArbitrary, createAttemptLog, TODAY } from '../support/arbitraries';

const GROUND_IDS = fixtureBank.grounds.map(({ id }) => id);

const buildDocket = ({ attempts = [], groundStats = replayAttempts(attempts), seed = 1 }) =>
  selectDocketItemIds({
    bank: fixtureBank,
    attempts,
    groundStats,
    today: TODAY,
    random: createSeededRandom(seed),
  }).map(getScenario);

/** Every ground is at 80% and not due, except for the fields that `getFields(groundIndex)` gives. */
const createGroundStats = (getFields) =>
  new Map(
    GROUND_IDS.map((id, index) => [
      id,
      {
        ...EMPTY_GROUND_STAT,
        attempts: 10,
        recentCorrectCount: 8,
        dueDay: TODAY + 3,
        lastSeenDay: TODAY,
        ...getFields(index),
      },
    ]),
  );

const listGroundIndexes = (docket) =>
  docket
    .map(({ targetGround }) => GROUND_IDS.indexOf(targetGround))
    .sort((first, second) => first - second);

test('a docket has seven distinct items, a trap and a valid objection', () => {
  fc.assert(
    fc.property(attemptLogArbitrary, fc.nat(), (attempts, seed) => {
      const docket = buildDocket({ attempts, seed });
      expect([
        docket.length,
        new Set(docket).size,
        docket.some(isTrap),
        docket.some(isObjectionable),
      ]).toEqual([7, 7, true, true]);
    }),
    { seed: 5, numRuns: 300 },
  );
});

test('the first docket takes seven grounds from seven groups', () => {
  fc.assert(
    fc.property(fc.nat(), (seed) => {
      const groups = buildDocket({ seed }).map(
        ({ targetGround }) => fixtureBank.groundsById.get(targetGround).group,
      );
      expect(new Set(groups).size).toBe(7);
    }),
    { seed: 6 },
  );
});

test('due grounds are taken by lowest accuracy, then by earliest due day', () => {
  const groundStats = createGroundStats((index) => ({
    dueDay: TODAY - index,
    recentCorrectCount: index < 4 ? 2 : 8,
  }));
  expect(listGroundIndexes(buildDocket({ groundStats }))).toEqual([0, 1, 2, 3, 25, 26, 27]);
});

test('the rest are the weakest, where each idle day costs two points', () => {
  const fieldsByIndex = {
    10: { recentCorrectCount: 7 },
    11: { recentCorrectCount: 6 },
    12: { recentCorrectCount: 10, lastSeenDay: TODAY - 16 },
  };
  const groundStats = createGroundStats((index) =>
    index < 5 ? { dueDay: TODAY, recentCorrectCount: 10 } : fieldsByIndex[index],
  );
  expect(listGroundIndexes(buildDocket({ groundStats }))).toEqual([0, 1, 2, 3, 4, 11, 12]);
});

test('a missed concept returns as an unseen scenario', () => {
  const attempts = createAttemptLog([[getScenario('hearsay.0'), false, 1]]);
  const groundStats = createGroundStats((index) => index === 0 && { dueDay: TODAY });
  fc.assert(
    fc.property(fc.nat(), (seed) => {
      expect(buildDocket({ attempts, groundStats, seed })).toContain(getScenario('hearsay.2'));
    }),
    { seed: 7 },
  );
});
