import { LISTEN_ONLY_RULES, MODES } from '../constants/modes';
import { replayAttempts } from './scheduling';

export const ROUND_STATUSES = ['active', 'paused', 'complete', 'abandoned'];

/** `attempts[index]` answers `itemIds[index]`, so the cursor is `attempts.length`. */
export const createRound = ({
  id,
  mode,
  itemIds,
  startedAtMs,
  voiceOn = false,
  docketDay = null,
  hearingId = null,
}) => ({
  id,
  mode,
  status: 'active',
  startedAtMs,
  endedAtMs: null,
  itemIds,
  voiceOn,
  docketDay,
  hearingId,
  strayObjections: [],
  attempts: [],
});

export const getRules = (round) =>
  round.isListenOnly ? { ...MODES[round.mode], ...LISTEN_ONLY_RULES } : MODES[round.mode];

export const isOpen = (round) => round.status === 'active' || round.status === 'paused';

export const hasAttempts = (round) => round.attempts.length > 0;

export const appendAttempt = (round, attempt) => {
  const attempts = [...round.attempts, attempt];
  return attempts.length === round.itemIds.length
    ? { ...round, attempts, status: 'complete', endedAtMs: attempt.answeredAtMs }
    : { ...round, attempts };
};

export const abandonRound = (round, endedAtMs) => ({ ...round, status: 'abandoned', endedAtMs });

export const reopenRound = (round) => ({ ...round, status: 'active', endedAtMs: null });

/** A stray objection, one on a hearing line that is not a decision line, counts as a wrong call. */
export const getScore = ({ attempts, strayObjections }) => {
  const correctCount = attempts.filter((attempt) => attempt.correct).length;
  const callCount = attempts.length + strayObjections.length;
  return { correctCount, callCount, ratio: callCount === 0 ? null : correctCount / callCount };
};

/** Returns the one or two attempts that share the ruling of `itemIndex`. */
export const getRulingAttempts = (round, itemIndex) => {
  const groupSize = getRules(round).ruling === 'pair' ? 2 : 1;
  const startIndex = itemIndex - (itemIndex % groupSize);
  return round.attempts.slice(startIndex, startIndex + groupSize);
};

/** Lists the item indexes whose rulings the player has already shown. */
export const listRuledIndexes = (round) => {
  const { ruling, timing } = getRules(round);
  return [...round.attempts.keys()].filter(
    (index) =>
      (ruling !== 'pair' || index % 2 === 1) &&
      (timing !== 'live' || round.attempts[index].answer === 'object'),
  );
};

/** Omits a first twin whose ruling is still withheld, since it would give away the second. */
export const getRuledHistory = ({ attempts, groundStats, openRound }) => {
  if (openRound?.mode !== 'pairs' || openRound.attempts.length % 2 === 0)
    return { attempts, groundStats };
  const ruledAttempts = attempts.filter((attempt) => attempt !== openRound.attempts.at(-1));
  return { attempts: ruledAttempts, groundStats: replayAttempts(ruledAttempts) };
};

/** Derives the ordered attempt log, the statistics and the open round from `rounds`. */
export const deriveHistory = (rounds) => {
  const attempts = [];
  for (const round of rounds) attempts.push(...round.attempts);
  attempts.sort((first, second) => first.sortKey - second.sortKey);
  return {
    rounds,
    attempts,
    groundStats: replayAttempts(attempts),
    openRound: rounds.findLast(isOpen) ?? null,
  };
};

/**
 * Reconciles the log with `savedRound`, the separately stored open round. The log wins, and at most
 * one round stays open. A `savedRound` with answers that the log lacks was deleted or is unreadable.
 */
export const reconcileRounds = (loggedRounds, savedRound) => {
  const isUnanswered =
    savedRound?.cursor === 0 && !loggedRounds.some(({ id }) => id === savedRound.round.id);
  const rounds = isUnanswered ? [...loggedRounds, savedRound.round] : loggedRounds;
  const openRounds = rounds.filter(isOpen);
  const openRound = openRounds.find(({ id }) => id === savedRound?.round.id) ?? openRounds.at(-1);
  return rounds.map((round) =>
    isOpen(round) && round !== openRound
      ? abandonRound(round, round.attempts.at(-1).answeredAtMs)
      : round,
  );
};
