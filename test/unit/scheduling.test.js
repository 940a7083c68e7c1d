import * as fc from 'fast-check';
import { getMastery, listPromotions } from '../../src/domain/mastery';
import {
  applyAttempt,
  EMPTY_GROUND_STAT,
  getAccuracy,
  getGrade,
} from '../../src/domain/scheduling';

const TODAY = 20000;

const createResult = (correct, fields) => ({
  correct,
  answer: 'object',
  responseMs: null,
  localDay: TODAY,
  answeredAtMs: 0,
  ...fields,
});

/** `pattern` has one character for each attempt: 1 is correct and 0 is wrong. */
const replayPattern = (pattern) =>
  [...pattern].map((digit) => createResult(digit === '1')).reduce(applyAttempt, EMPTY_GROUND_STAT);

test.each([
  [true, {}, 5],
  [true, { responseMs: 3999 }, 5],
  [true, { responseMs: 4000 }, 4],
  [true, { answer: 'timeout' }, 4],
  [false, { responseMs: 100 }, 1],
])('correct=%s with %j has grade %i', (correct, fields, expected) => {
  expect(getGrade(createResult(correct, fields))).toBe(expected);
});

test('intervals use the ease before its update, and are capped at 30 days', () => {
  const intervals = [1, 2, 3, 4, 5, 40].map(
    (count) => replayPattern('1'.repeat(count)).intervalDays,
  );
  expect(intervals).toEqual([1, 3, 8, 22, 30, 30]);
});

test('a miss resets the repetitions, lowers the ease and is due the next day', () => {
  expect(replayPattern('1110')).toMatchObject({
    repetitions: 0,
    intervalDays: 1,
    dueDay: TODAY + 1,
    ease: 2.26,
  });
  expect(replayPattern('0000').ease).toBe(1.3);
});

test('a slow correct answer leaves the ease unchanged', () => {
  expect(applyAttempt(EMPTY_GROUND_STAT, createResult(true, { responseMs: 5000 })).ease).toBe(2.5);
});

test('accuracy is the share correct among the last 30 attempts', () => {
  fc.assert(
    fc.property(
      fc.array(fc.constantFrom('0', '1'), { minLength: 1, maxLength: 100, size: 'max' }),
      (digits) => {
        const lastDigits = digits.slice(-30);
        expect(getAccuracy(replayPattern(digits))).toBe(
          lastDigits.filter((digit) => digit === '1').length / lastDigits.length,
        );
      },
    ),
    { seed: 1 },
  );
});

test.each([
  ['', 'new'],
  ['111111111', 'learning'],
  ['0000111111', 'learning'],
  ['0001111111', 'proficient'],
  ['1111111111111111111', 'proficient'],
  ['00111111111111111111', 'mastered'],
  ['11111111111111111101', 'proficient'],
  ['00011111111111111111', 'proficient'],
])('the results "%s" give the mastery %s', (pattern, expected) => {
  expect(getMastery(replayPattern(pattern))).toBe(expected);
});

test('only a rise to proficient or mastered is a promotion', () => {
  const previous = new Map([['leading', replayPattern('111111111')]]);
  const current = new Map([
    ['leading', replayPattern('1111111111')],
    ['vague', replayPattern('1')],
  ]);
  expect(listPromotions(previous, current)).toEqual([
    { groundId: 'leading', mastery: 'proficient' },
  ]);
});
