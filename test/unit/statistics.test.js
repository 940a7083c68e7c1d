import { createPlayedRound } from '../../dev/sampleHistory';
import {
  filterTrendAttempts,
  getDailyTrend,
  getGroundBreakdown,
  getObjectorFigures,
} from '../../src/domain/statistics';
import { fixtureBank, getScenario } from '../fixtures/fixtureBank';

const ANSWERS = [
  ['hearsay.0', { answer: 'object', groundGiven: 'hearsay', responseMs: 1000 }],
  ['hearsay.2', { answer: 'object', groundGiven: 'leading', responseMs: 4000 }],
  ['hearsay.3', { answer: 'timeout', responseMs: 8000 }],
  ['hearsay.3', { answer: 'object', groundGiven: 'leading' }],
  ['hearsay.1', { answer: 'object', groundGiven: 'vague' }],
  ['hearsay.4', { answer: 'withhold', responseMs: 7000 }],
  ['hearsay.4', { answer: 'withhold', responseId: 'hearsay.exception' }],
];

const { attempts } = createPlayedRound({
  id: 'r',
  scenarios: ANSWERS.map(([id]) => getScenario(id)),
  calls: ANSWERS.map(([, call]) => call),
  startedAtMs: 0,
});

test('the figures separate missed objections from needless ones, and exclude Respond', () => {
  expect(getObjectorFigures(fixtureBank, attempts)).toEqual({
    caughtRatio: 1 / 4,
    withheldRatio: 1 / 2,
    medianResponseMs: 2500,
  });
  expect(getObjectorFigures(fixtureBank, [])).toEqual({
    caughtRatio: null,
    withheldRatio: null,
    medianResponseMs: null,
  });
});

test('a ground breaks down by concept, and names its most frequent confusion', () => {
  const { conceptFigures, topConfusion } = getGroundBreakdown(fixtureBank, attempts, 'hearsay');
  expect(conceptFigures.map(({ concept, accuracy }) => [concept.id, accuracy])).toEqual([
    ['hearsay.other', 0],
    ['hearsay.rule', 1 / 2],
    ['hearsay.exception', 2 / 3],
  ]);
  expect(topConfusion).toEqual({ groundId: 'leading', count: 2 });
});

test('the trend covers 30 days, and a day without attempts is a gap', () => {
  const results = [
    [70, true],
    [71, false],
    [100, true],
    [100, false],
  ].map(([localDay, correct]) => ({ localDay, correct }));
  const trend = getDailyTrend(filterTrendAttempts(results, 100), 100);
  expect(trend.map(({ accuracy }) => accuracy)).toEqual([0, ...Array(28).fill(null), 0.5]);
});
