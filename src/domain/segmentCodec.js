import { MODES } from '../constants/modes';
import { ANSWERS } from './grading';
import { ROUND_STATUSES } from './round';

// Storage format 1, described in docs/data.md. Tuple positions and codes are released: append only.
const NO_VALUE = -1;
const ATTEMPT_DEFAULTS = [undefined, undefined, undefined, NO_VALUE, NO_VALUE, 1, 0, 0, null, null];

const trimDefaults = (tuple) =>
  tuple.slice(0, tuple.findLastIndex((value, index) => value !== ATTEMPT_DEFAULTS[index]) + 1);

const encodeRound = (round, getGroundCode) => {
  const { startedAtMs, endedAtMs, docketDay, hearingId, strayObjections } = round;
  const baseDay = round.attempts[0].localDay;
  const attempts = round.attempts.map((attempt) =>
    trimDefaults([
      ANSWERS.indexOf(attempt.answer) * 2 + Number(attempt.correct),
      getGroundCode(attempt.targetGround),
      attempt.answeredAtMs - startedAtMs,
      attempt.groundGiven === null ? NO_VALUE : getGroundCode(attempt.groundGiven),
      attempt.responseMs ?? NO_VALUE,
      attempt.scenarioVersion,
      attempt.localDay - baseDay,
      attempt.sortKey - attempt.answeredAtMs,
      attempt.freeText,
      attempt.responseId,
    ]),
  );
  const extras = {
    ...(round.status !== 'complete' && { status: round.status }),
    ...(round.voiceOn && { voiceOn: true }),
    ...(docketDay !== null && { docketDay }),
    ...(hearingId !== null && { hearingId }),
    ...(strayObjections.length > 0 && {
      strays: strayObjections.map((stray) => [
        stray.itemIndex,
        stray.lineIndex,
        getGroundCode(stray.groundGiven),
      ]),
    }),
  };
  const durationMs = endedAtMs === null ? null : endedAtMs - startedAtMs;
  return [
    round.id,
    round.mode,
    startedAtMs,
    durationMs,
    baseDay,
    round.itemIds.join(' '),
    attempts,
    extras,
  ];
};

/** Encodes rounds, each with at least one attempt, as the JSON value of one segment. */
export const encodeSegment = (rounds) => {
  const grounds = [];
  const getGroundCode = (groundId) =>
    grounds.includes(groundId) ? grounds.indexOf(groundId) : grounds.push(groundId) - 1;
  return { grounds, rounds: rounds.map((round) => encodeRound(round, getGroundCode)) };
};

// Runs for every stored attempt at launch, so it indexes tuples directly and uses no schema library.
const decodeRound = (
  [id, mode, startedAtMs, durationMs, baseDay, itemText, tuples, extras],
  grounds,
) => {
  const itemIds = itemText.split(' ');
  const attempts = tuples.map((tuple, index) => {
    const answeredAtMs = startedAtMs + tuple[2];
    const attempt = {
      roundId: id,
      scenarioId: itemIds[index],
      targetGround: grounds[tuple[1]],
      scenarioVersion: tuple[5] ?? 1,
      answer: ANSWERS[tuple[0] >> 1],
      groundGiven: tuple[3] > NO_VALUE ? grounds[tuple[3]] : null,
      freeText: tuple[8] ?? null,
      responseId: tuple[9] ?? null,
      correct: tuple[0] % 2 === 1,
      responseMs: tuple[4] > NO_VALUE ? tuple[4] : null,
      answeredAtMs,
      localDay: baseDay + (tuple[6] ?? 0),
      sortKey: answeredAtMs + (tuple[7] ?? 0),
    };
    const hasIds =
      attempt.scenarioId &&
      attempt.targetGround &&
      attempt.answer &&
      attempt.groundGiven !== undefined;
    if (!hasIds || !Number.isInteger(attempt.sortKey + attempt.localDay)) {
      throw new Error(`Invalid attempt tuple: roundId=${id}, index=${index}`);
    }
    return attempt;
  });
  const {
    status = 'complete',
    voiceOn = false,
    docketDay = null,
    hearingId = null,
    strays = [],
  } = extras;
  if (
    typeof id !== 'string' ||
    !Object.hasOwn(MODES, mode) ||
    !ROUND_STATUSES.includes(status) ||
    attempts.length === 0
  ) {
    throw new Error(`Invalid round tuple: id=${id}, mode=${mode}, status=${status}`);
  }
  return {
    id,
    mode,
    status,
    startedAtMs,
    endedAtMs: durationMs === null ? null : startedAtMs + durationMs,
    itemIds,
    voiceOn,
    docketDay,
    hearingId,
    strayObjections: strays.map(([itemIndex, lineIndex, groundCode]) => ({
      itemIndex,
      lineIndex,
      groundGiven: grounds[groundCode],
    })),
    attempts,
  };
};

/** Returns the segment's rounds. Throws if `segment` is malformed. */
export const decodeSegment = (segment) =>
  segment.rounds.map((tuple) => decodeRound(tuple, segment.grounds));
