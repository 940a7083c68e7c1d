import { NO_OBJECTION_LABEL, WITHDRAW_LABEL } from '../constants/labels';
import { WITHDRAW_RESPONSE_ID } from '../constants/modes';
import { quoteText } from '../utils/format';
import { getGradedScenario, getGroundName, isUnobjectionable } from './bank';
import { getOutcome, hasSecondaryGround } from './grading';
import { isUntimelyLine } from './hearing';

const OBJECTOR_VERDICTS = {
  caught: { title: 'Sustained', detail: 'Right moment, right ground' },
  wrongGround: { title: 'Overruled', detail: 'Right moment, wrong ground' },
  needless: { title: 'Overruled', detail: 'No objection applies here' },
  overruled: { title: 'Overruled', detail: 'The objection failed' },
  waived: { title: 'Should have objected', detail: 'The objection is waived' },
  withheld: { title: 'Correctly withheld', detail: 'No objection applies here' },
};

const PROPONENT_VERDICTS = {
  caught: { title: 'Rightly withdrawn', detail: 'The objection would be sustained' },
  needless: { title: 'Should have responded', detail: 'You gave up admissible evidence' },
  waived: { title: 'Should have withdrawn', detail: 'The objection is sustained' },
  withheld: { title: 'Right response', detail: 'The objection is overruled' },
  wrongResponse: { title: 'Wrong response', detail: 'It is admissible, but for another reason' },
};

const getProponentVerdict = (attempt, scenario) => {
  if (attempt.correct) return PROPONENT_VERDICTS[getOutcome(attempt, scenario)];
  if (attempt.responseId === WITHDRAW_RESPONSE_ID) return PROPONENT_VERDICTS.needless;
  return scenario && isUnobjectionable(scenario)
    ? PROPONENT_VERDICTS.wrongResponse
    : PROPONENT_VERDICTS.waived;
};

const getObjectorVerdict = (bank, attempt, scenario) => {
  const verdict = OBJECTOR_VERDICTS[getOutcome(attempt, scenario)];
  return scenario && hasSecondaryGround(attempt, scenario)
    ? { ...verdict, detail: `${getGroundName(bank, attempt.groundGiven)} also works` }
    : verdict;
};

/** Returns `{ title, detail, tone }` for a stored attempt. */
export const getVerdict = (bank, attempt) => {
  const scenario = getGradedScenario(bank, attempt);
  const verdict = attempt.responseId
    ? getProponentVerdict(attempt, scenario)
    : getObjectorVerdict(bank, attempt, scenario);
  return { ...verdict, tone: attempt.correct ? 'success' : 'error' };
};

export const describeCall = (bank, { answer, groundGiven, freeText, responseId }) => {
  if (responseId === WITHDRAW_RESPONSE_ID) return WITHDRAW_LABEL;
  if (responseId) return bank.conceptsById.get(responseId)?.name ?? 'Retired response';
  if (answer === 'timeout') return 'Time ran out';
  if (answer === 'withhold') return NO_OBJECTION_LABEL;
  return groundGiven ? getGroundName(bank, groundGiven) : quoteText(freeText ?? '');
};

/** `side` is objector or proponent. */
export const describeCorrectCall = (bank, scenario, side) => {
  if (side === 'proponent') {
    return isUnobjectionable(scenario)
      ? bank.conceptsById.get(scenario.conceptIds[0]).name
      : WITHDRAW_LABEL;
  }
  return isUnobjectionable(scenario)
    ? NO_OBJECTION_LABEL
    : getGroundName(bank, scenario.correctGround);
};

export const getAttemptSide = (attempt) => (attempt.responseId ? 'proponent' : 'objector');

/** Returns the verdict for Listen only, which has no attempt. */
export const getUngradedVerdict = (scenario) => ({
  title: isUnobjectionable(scenario) ? 'It comes in' : 'Objection sustained',
  detail: 'Listen only: nothing is recorded',
  tone: 'info',
});

/** Returns the verdict, with its `explanation`, for a stray objection on a hearing's `line`. */
export const getStrayVerdict = (scenario, line) => ({
  title: 'Overruled',
  tone: 'error',
  ...(isUntimelyLine(scenario, line)
    ? {
        detail: 'Too late',
        explanation:
          'The problem was apparent before this line. Tex. R. Evid. 103(a)(1) requires a timely objection, so rise with the right ground as soon as the question or offer shows it.',
      }
    : {
        detail: 'No objection applies here',
        explanation:
          'This line is ordinary examination. A needless objection costs credibility with the court, and it counts against your score.',
      }),
});
