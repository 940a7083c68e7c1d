import * as fc from 'fast-check';
import { createPlayedRound } from '../../dev/sampleHistory';
import { createSeededRandom } from '../../dev/seededRandom';
import { isObjectionable, isTrap } from '../../src/domain/bank';
import { getPool, planRetry, selectItemIds } from '../../src/domain/roundBuilder';
import { fixtureBank, getScenario } from '../fixtures/fixtureBank';
import { attemptLogArbitrary, createAttemptLog, TODAY } from '../support/arbitraries';

const buildRound = ({ attempts = [], roundLength = 10, seed = 1, ...setup }) =>
  selectItemIds({
    mode: setup.mode,
    pool: getPool(fixtureBank, setup),
    roundLength,
    attempts,
    today: TODAY,
    random: createSeededRandom(seed),
  }).map(getScenario);

const groundIdsArbitrary = fc.subarray(
  fixtureBank.grounds.map(({ id }) => id),
  { maxLength: 8 },
);

test('no scenario repeats within 14 days unless the pool is exhausted', () => {
  fc.assert(
    fc.property(
      attemptLogArbitrary,
      groundIdsArbitrary,
      fc.constantFrom(5, 10, 20),
      fc.nat(),
      (attempts, groundIds, roundLength, seed) => {
        const pool = getPool(fixtureBank, { mode: 'practice', groundIds });
        const isEligible = ({ id }) =>
          !attempts.some(({ scenarioId, localDay }) => scenarioId === id && TODAY - localDay < 14);
        const round = buildRound({ mode: 'practice', groundIds, attempts, roundLength, seed });
        expect(new Set(round).size).toBe(Math.min(roundLength, pool.length));
        expect(round.filter(isEligible)).toHaveLength(
          Math.min(roundLength, pool.filter(isEligible).length),
        );
      },
    ),
    { seed: 2 },
  );
});

test('an exhausted pool is reused from the least recent', () => {
  const attempts = createAttemptLog(
    [
      [0, 1],
      [1, 2],
      [2, 9],
      [3, 3],
      [4, 8],
    ].map(([index, ageDays]) => [getScenario(`leading.${index}`), true, ageDays]),
  );
  const round = buildRound({ mode: 'practice', groundIds: ['leading'], attempts, roundLength: 2 });
  expect(round.map(({ id }) => id).sort()).toEqual(['leading.2', 'leading.4']);
});

test('never-seen scenarios come before those seen long ago', () => {
  const attempts = createAttemptLog(
    [0, 1, 2].map((index) => [getScenario(`leading.${index}`), true, 20]),
  );
  const round = buildRound({ mode: 'practice', groundIds: ['leading'], attempts, roundLength: 2 });
  expect(round.map(({ id }) => id).sort()).toEqual(['leading.3', 'leading.4']);
});

test.each(['practice', 'trial', 'recall', 'pairs', 'expert', 'traps', 'respond'])(
  'one constant answer cannot win a %s round',
  (mode) => {
    fc.assert(
      fc.property(fc.nat(), (seed) => {
        expect(new Set(buildRound({ mode, roundLength: 5, seed }).map(isObjectionable)).size).toBe(
          2,
        );
      }),
      { seed: 3 },
    );
  },
);

test.each(['practice', 'traps'])('a %s round holds at most one twin of a pair', (mode) => {
  fc.assert(
    fc.property(fc.nat(), (seed) => {
      const pairIds = buildRound({ mode, roundLength: 20, seed }).flatMap(
        ({ pairId }) => pairId ?? [],
      );
      expect(new Set(pairIds).size).toBe(pairIds.length);
    }),
    { seed: 4 },
  );
});

test.each([
  [5, 6],
  [10, 10],
  [20, 20],
])('Pairs of length %i has %i items, with twins adjacent', (roundLength, expectedCount) => {
  const round = buildRound({ mode: 'pairs', roundLength });
  expect(new Set(round).size).toBe(expectedCount);
  round.forEach((scenario, index) => expect(scenario.pairId).toBe(round[index ^ 1].pairId));
});

test('either twin can come first', () => {
  const firstTwins = buildRound({ mode: 'pairs', roundLength: 20 }).filter(
    (_, index) => index % 2 === 0,
  );
  expect(new Set(firstTwins.map(isObjectionable)).size).toBe(2);
});

test('Traps is two thirds traps, and the rest are objections on the same grounds', () => {
  const round = buildRound({ mode: 'traps' });
  const trapGrounds = round.filter(isTrap).map(({ targetGround }) => targetGround);
  expect(trapGrounds).toHaveLength(7);
  expect(round.filter(({ correctGround }) => trapGrounds.includes(correctGround))).toHaveLength(3);
});

test('filters combine with the mode, and can leave no items', () => {
  const listIds = (setup) => getPool(fixtureBank, setup).map(({ id }) => id);
  expect(listIds({ mode: 'practice', groundIds: ['hearsay'], topics: ['custody'] })).toEqual([
    'hearsay.0',
    'hearsay.1',
  ]);
  expect(listIds({ mode: 'expert' })).toHaveLength(25);
  expect(listIds({ mode: 'expert', groundIds: ['hearsay'] })).toEqual([]);
  expect(listIds({ mode: 'traps', groundIds: ['hearsay'], topics: ['support'] })).toEqual([]);
});

test.each([
  ['trial', 'trial', ['vague.0']],
  ['docket', 'practice', ['vague.0']],
  ['pairs', 'pairs', ['vague.0', 'vague.1']],
])('retrying the misses of %s gives %s with %j', (mode, expectedMode, expectedIds) => {
  const scenarios = ['vague.0', 'vague.1'].map(getScenario);
  const round = createPlayedRound({
    id: 'r',
    mode,
    scenarios,
    calls: scenarios.map(() => ({ answer: 'withhold' })),
    startedAtMs: 0,
  });
  const retry = planRetry(fixtureBank, round, createSeededRandom(1));
  expect([retry.mode, retry.itemIds.sort()]).toEqual([expectedMode, expectedIds]);
});
