import { createAttempt, createResponseCall } from '../../src/domain/grading';
import { listRulingNotes } from '../../src/domain/rulingNotes';
import { getVerdict } from '../../src/domain/verdict';
import { fixtureBank, getScenario } from '../fixtures/fixtureBank';

const createTestAttempt = (scenarioId, call) =>
  createAttempt({
    roundId: 'r',
    scenario: getScenario(scenarioId),
    call,
    responseMs: null,
    answeredAtMs: 0,
    localDay: 0,
  });

test.each([
  ['hearsay.0', 'object', 'hearsay', true, 'Sustained', 'Right moment, right ground'],
  ['hearsay_exception.0', 'object', 'hearsay', true, 'Sustained', 'Hearsay also works'],
  ['hearsay.0', 'object', 'leading', false, 'Overruled', 'Right moment, wrong ground'],
  ['hearsay.0', 'object', null, false, 'Overruled', 'Right moment, wrong ground'],
  ['hearsay.0', 'withhold', null, false, 'Should have objected', 'The objection is waived'],
  ['hearsay.0', 'timeout', null, false, 'Should have objected', 'The objection is waived'],
  ['hearsay.1', 'object', 'hearsay', false, 'Overruled', 'No objection applies here'],
  ['hearsay.1', 'object', null, false, 'Overruled', 'No objection applies here'],
  ['hearsay.1', 'withhold', null, true, 'Correctly withheld', 'No objection applies here'],
  ['hearsay.1', 'timeout', null, true, 'Correctly withheld', 'No objection applies here'],
])(
  'on %s, %s with ground %s has correct=%s',
  (scenarioId, answer, groundGiven, correct, title, detail) => {
    const attempt = createTestAttempt(scenarioId, { answer, groundGiven });
    expect(attempt.correct).toBe(correct);
    expect(getVerdict(fixtureBank, attempt)).toEqual({
      title,
      detail,
      tone: correct ? 'success' : 'error',
    });
  },
);

test.each([
  ['hearsay.1', 'hearsay.exception', true, 'Right response'],
  ['hearsay.1', 'hearsay.other', false, 'Wrong response'],
  ['hearsay.1', 'withdraw', false, 'Should have responded'],
  ['hearsay.3', 'withdraw', true, 'Rightly withdrawn'],
  ['hearsay.3', 'hearsay.other', false, 'Should have withdrawn'],
])('on %s, the response %s has correct=%s', (scenarioId, responseId, correct, title) => {
  const attempt = createTestAttempt(
    scenarioId,
    createResponseCall(getScenario(scenarioId), responseId),
  );
  expect([attempt.correct, getVerdict(fixtureBank, attempt).title]).toEqual([correct, title]);
});

test('an attempt on a revised or retired scenario keeps its stored grade', () => {
  const attempt = createTestAttempt('hearsay.0', { answer: 'object', groundGiven: 'hearsay' });
  expect(
    getVerdict(fixtureBank, { ...attempt, scenarioId: 'hearsay.1', scenarioVersion: 0 }).title,
  ).toBe('Sustained');
  expect(getVerdict(fixtureBank, { ...attempt, scenarioId: 'retired' }).title).toBe('Sustained');
});

test.each([
  ['hearsay.0', { groundGiven: 'leading' }, ['Why not Leading', 'Say', 'How they cure it']],
  [
    'hearsay.0',
    { groundGiven: 'hearsay', freeText: 'heresay' },
    ['You typed', 'Say', 'How they cure it'],
  ],
  [
    'relevance.1',
    { freeText: 'beyond the scope' },
    ['You typed', 'Not in Texas', 'The trap', 'Their response'],
  ],
])('an objection to %s with %j has the notes %j', (scenarioId, call, expectedTitles) => {
  const attempt = createTestAttempt(scenarioId, { answer: 'object', ...call });
  const notes = listRulingNotes(fixtureBank, getScenario(scenarioId), attempt, 'objector');
  expect(notes.map(({ title }) => title)).toEqual(expectedTitles);
});
