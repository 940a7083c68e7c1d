const FAST_RESPONSE_MS = 4000;
const MIN_PASSING_GRADE = 3;
const MIN_EASE = 1.3;
const MAX_INTERVAL_DAYS = 30;
const FIRST_INTERVALS_DAYS = [1, 3];
const ACCURACY_WINDOW_SIZE = 30;
const ACCURACY_WINDOW_MASK = 2 ** ACCURACY_WINDOW_SIZE - 1;

export const EMPTY_GROUND_STAT = {
  attempts: 0,
  correctCount: 0,
  ease: 2.5,
  intervalDays: 0,
  repetitions: 0,
  dueDay: null,
  lastSeenDay: null,
  lastSeenAtMs: null,
  // One bit for each attempt in the accuracy window, the newest in bit 0.
  recentResultBits: 0,
  recentCorrectCount: 0,
};

export const getGrade = ({ correct, answer, responseMs }) => {
  if (!correct) return 1;
  return answer === 'timeout' || (responseMs ?? 0) >= FAST_RESPONSE_MS ? 4 : 5;
};

const getNextIntervalDays = ({ repetitions, intervalDays, ease }) =>
  FIRST_INTERVALS_DAYS[repetitions] ?? Math.min(MAX_INTERVAL_DAYS, Math.round(intervalDays * ease));

const getNextEase = (ease, grade) => {
  const nextEase = ease + 0.1 - (5 - grade) * (0.08 + (5 - grade) * 0.02);
  // Every step is a whole number of hundredths; rounding removes floating-point drift.
  return Math.max(MIN_EASE, Math.round(nextEase * 100) / 100);
};

export const applyAttempt = (groundStat, attempt) => {
  const grade = getGrade(attempt);
  const isPassing = grade >= MIN_PASSING_GRADE;
  const intervalDays = isPassing ? getNextIntervalDays(groundStat) : 1;
  const resultBit = Number(attempt.correct);
  const expiredBit = groundStat.recentResultBits >> (ACCURACY_WINDOW_SIZE - 1);
  return {
    attempts: groundStat.attempts + 1,
    correctCount: groundStat.correctCount + resultBit,
    ease: getNextEase(groundStat.ease, grade),
    intervalDays,
    repetitions: isPassing ? groundStat.repetitions + 1 : 0,
    dueDay: attempt.localDay + intervalDays,
    lastSeenDay: attempt.localDay,
    lastSeenAtMs: attempt.answeredAtMs,
    recentResultBits: ((groundStat.recentResultBits << 1) | resultBit) & ACCURACY_WINDOW_MASK,
    recentCorrectCount: groundStat.recentCorrectCount + resultBit - expiredBit,
  };
};

export const getGroundStat = (groundStats, groundId) =>
  groundStats.get(groundId) ?? EMPTY_GROUND_STAT;

/** Returns a new Map of ground id to statistics, with `attempts` applied in order. */
export const replayAttempts = (attempts, initialGroundStats = []) => {
  const groundStats = new Map(initialGroundStats);
  for (const attempt of attempts) {
    const groundStat = getGroundStat(groundStats, attempt.targetGround);
    groundStats.set(attempt.targetGround, applyAttempt(groundStat, attempt));
  }
  return groundStats;
};

/** Returns the share correct in the accuracy window, or null with no attempts. */
export const getAccuracy = ({ attempts, recentCorrectCount }) =>
  attempts === 0 ? null : recentCorrectCount / Math.min(attempts, ACCURACY_WINDOW_SIZE);
