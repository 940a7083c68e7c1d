import { WITHDRAW_RESPONSE_ID } from '../constants/modes';
import { isObjectionable, isUnobjectionable } from './bank';

// Stored segments refer to these by index: append only.
export const ANSWERS = ['object', 'withhold', 'timeout'];

export const isSustainedGround = (scenario, groundId) =>
  isObjectionable(scenario) &&
  [scenario.correctGround, ...scenario.acceptableGrounds].includes(groundId);

/** A call is `{ answer, groundGiven, freeText, responseId }`; only `answer` is required. */
const gradeCall = (scenario, { answer, groundGiven, responseId }) => {
  if (answer === 'object') return isSustainedGround(scenario, groundGiven);
  return isUnobjectionable(scenario) && (!responseId || scenario.conceptIds.includes(responseId));
};

/** True when `attempt` was sustained on an acceptable ground other than the best one. */
export const hasSecondaryGround = (attempt, scenario) =>
  attempt.correct && attempt.groundGiven !== scenario.correctGround;

/** In Respond, withdrawing concedes the objection, and a response claims that none applies. */
export const createResponseCall = (scenario, responseId) =>
  responseId === WITHDRAW_RESPONSE_ID
    ? { answer: 'object', groundGiven: scenario.targetGround, responseId }
    : { answer: 'withhold', responseId };

/** Orders the log. It is `answeredAtMs` unless the device's clock was set back. */
export const getSortKey = (answeredAtMs, previousAttempt) =>
  previousAttempt ? Math.max(answeredAtMs, previousAttempt.sortKey + 1) : answeredAtMs;

export const createAttempt = ({
  roundId,
  scenario,
  call,
  responseMs,
  answeredAtMs,
  localDay,
  previousAttempt,
}) => ({
  roundId,
  scenarioId: scenario.id,
  targetGround: scenario.targetGround,
  scenarioVersion: scenario.version,
  answer: call.answer,
  groundGiven: call.groundGiven ?? null,
  freeText: call.freeText ?? null,
  responseId: call.responseId ?? null,
  correct: gradeCall(scenario, call),
  responseMs,
  answeredAtMs,
  localDay,
  sortKey: getSortKey(answeredAtMs, previousAttempt),
});

/**
 * Classifies a stored attempt without regrading it. `scenario` is needed only to tell a wrong
 * ground from a needless objection; when it is null, the outcome is `overruled`.
 */
export const getOutcome = (attempt, scenario) => {
  if (attempt.answer !== 'object') return attempt.correct ? 'withheld' : 'waived';
  if (attempt.correct) return 'caught';
  if (!scenario) return 'overruled';
  return isUnobjectionable(scenario) ? 'needless' : 'wrongGround';
};
