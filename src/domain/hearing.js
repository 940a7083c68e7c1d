import { getDecisionLineIndex, getGradedScenario, isObjectionable, isTrap } from './bank';
import { getOutcome } from './grading';
import { getScore } from './round';
import { getItemScenario, getRecordLines } from './transcript';

const findStrayObjection = (round, line) =>
  round.strayObjections.find(
    ({ itemIndex, lineIndex }) => itemIndex === line.itemIndex && lineIndex === line.lineIndex,
  );

/** A line takes one stray objection, even when a resumed hearing repeats it. */
export const addStrayObjection = (round, { itemIndex, lineIndex }, groundGiven) => {
  const strayObjection = { itemIndex, lineIndex, groundGiven };
  if (findStrayObjection(round, strayObjection)) return round;
  return { ...round, strayObjections: [...round.strayObjections, strayObjection] };
};

/** True when `line` follows an objectionable decision line of the same item. */
export const isUntimelyLine = (scenario, line) =>
  isObjectionable(scenario) && line.lineIndex > getDecisionLineIndex(scenario);

const getAnnotation = (bank, round, line) => {
  const strayObjection = findStrayObjection(round, line);
  const scenario = getItemScenario(bank, round, line.itemIndex);
  if (strayObjection) {
    return {
      outcome: isUntimelyLine(scenario, line) ? 'untimely' : 'needless',
      groundGiven: strayObjection.groundGiven,
    };
  }
  const attempt = round.attempts[line.itemIndex];
  if (!line.isDecisionLine || !attempt) return null;
  const outcome = getOutcome(attempt, getGradedScenario(bank, attempt));
  return {
    outcome: outcome === 'withheld' && isTrap(scenario) ? 'trapAvoided' : outcome,
    groundGiven: attempt.groundGiven,
  };
};

/** Returns the lines that were heard, each with an `annotation`, which is null if it had no call. */
export const annotateRecord = (bank, round) => {
  const lines = getRecordLines(bank, round, round.itemIds.length).map((line) => ({
    ...line,
    annotation: getAnnotation(bank, round, line),
  }));
  return round.status === 'complete'
    ? lines
    : lines.slice(0, lines.findLastIndex((line) => line.annotation) + 1);
};

/** Returns a Map of hearing id to the best score ratio among its complete rounds. */
export const getBestScores = (rounds) => {
  const bestScores = new Map();
  for (const round of rounds) {
    if (round.hearingId !== null && round.status === 'complete') {
      bestScores.set(
        round.hearingId,
        Math.max(getScore(round).ratio, bestScores.get(round.hearingId) ?? 0),
      );
    }
  }
  return bestScores;
};
