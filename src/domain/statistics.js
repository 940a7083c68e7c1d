import { groupBy, sortBy } from '../utils/collections';
import { getGradedScenario } from './bank';
import { getOutcome } from './grading';

const TREND_DAY_COUNT = 30;
const RECENT_ATTEMPT_COUNT = 10;

export const getCorrectRatio = (attempts) =>
  attempts.length === 0
    ? null
    : attempts.filter((attempt) => attempt.correct).length / attempts.length;

export const getMedian = (values) => {
  if (values.length === 0) return null;
  const sorted = Float64Array.from(values).sort();
  const middle = (sorted.length - 1) / 2;
  return (sorted[Math.floor(middle)] + sorted[Math.ceil(middle)]) / 2;
};

export const filterTrendAttempts = (attempts, today) =>
  attempts.filter(({ localDay }) => localDay > today - TREND_DAY_COUNT);

/** Returns one point for each of the last 30 days. `accuracy` is null on a day without attempts. */
export const getDailyTrend = (attempts, today) => {
  const attemptsByDay = groupBy(attempts, (attempt) => attempt.localDay);
  return Array.from({ length: TREND_DAY_COUNT }, (_, index) => {
    const day = today - TREND_DAY_COUNT + 1 + index;
    const dayAttempts = attemptsByDay.get(day) ?? [];
    return { day, attemptCount: dayAttempts.length, accuracy: getCorrectRatio(dayAttempts) };
  });
};

/** Measures the user as an objector, so Respond attempts are excluded. */
export const getObjectorFigures = (bank, attempts) => {
  const calls = attempts.filter((attempt) => attempt.responseId === null);
  const callsByOutcome = groupBy(calls, (call) => getOutcome(call, getGradedScenario(bank, call)));
  const getOutcomeRatio = (outcomes) =>
    getCorrectRatio(outcomes.flatMap((outcome) => callsByOutcome.get(outcome) ?? []));
  const timedObjections = calls.filter(
    ({ answer, responseMs }) => answer === 'object' && responseMs !== null,
  );
  return {
    caughtRatio: getOutcomeRatio(['caught', 'wrongGround', 'waived']),
    withheldRatio: getOutcomeRatio(['withheld', 'needless']),
    medianResponseMs: getMedian(timedObjections.map((call) => call.responseMs)),
  };
};

export const getGroundBreakdown = (bank, attempts, groundId) => {
  const groundAttempts = attempts.filter((attempt) => attempt.targetGround === groundId);
  const attemptsByConcept = groupBy(groundAttempts, ({ scenarioId }) =>
    bank.conceptsById.get(bank.scenariosById.get(scenarioId)?.conceptIds[0]),
  );
  const conceptFigures = [...attemptsByConcept]
    .filter(([concept]) => concept)
    .map(([concept, group]) => ({
      concept,
      attemptCount: group.length,
      accuracy: getCorrectRatio(group),
    }));
  const mistakesByGround = groupBy(
    groundAttempts.filter(
      ({ correct, groundGiven }) => !correct && groundGiven && groundGiven !== groundId,
    ),
    (attempt) => attempt.groundGiven,
  );
  const confusions = [...mistakesByGround].map(([id, group]) => ({
    groundId: id,
    count: group.length,
  }));
  return {
    conceptFigures: sortBy(conceptFigures, ({ accuracy }) => accuracy),
    topConfusion: sortBy(confusions, ({ count }) => -count)[0] ?? null,
    recentAttempts: groundAttempts.slice(-RECENT_ATTEMPT_COUNT).reverse(),
  };
};
