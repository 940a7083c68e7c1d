import { encodeSegment } from '../../domain/segmentCodec';
import { indexById } from '../../utils/collections';
import { SEGMENT_KEY_PREFIX } from './storageKeys';

// A segment's size is estimated in attempts. Round headers and free text add to it.
const SEGMENT_CAPACITY = 600;
const ROUND_HEADER_WEIGHT = 2;
const TEXT_LENGTH_PER_WEIGHT = 30;

const getRoundWeight = ({ attempts, itemIds, strayObjections }) =>
  attempts.reduce(
    (weight, { freeText }) => weight + (freeText?.length ?? 0) / TEXT_LENGTH_PER_WEIGHT,
    ROUND_HEADER_WEIGHT + itemIds.length + strayObjections.length,
  );

/** Assigns rounds to segments. A round stays in the segment that received its first attempt. */
export const createSegmentLog = (createKeySuffix) => {
  const segments = new Map();
  const keysByRoundId = new Map();
  let tail = null;

  const addSegment = (key, rounds) => {
    segments.set(key, indexById(rounds));
    // A round is in two segments only if the index was lost during an import.
    for (const { id } of rounds) keysByRoundId.set(id, [...(keysByRoundId.get(id) ?? []), key]);
    tail = { key, weight: rounds.reduce((weight, round) => weight + getRoundWeight(round), 0) };
  };

  const assignToTail = (round) => {
    if (!tail || tail.weight >= SEGMENT_CAPACITY)
      addSegment(SEGMENT_KEY_PREFIX + createKeySuffix(), []);
    tail.weight += getRoundWeight(round);
    keysByRoundId.set(round.id, [tail.key]);
  };

  return {
    addSegment,
    sealTail: () => {
      tail = null;
    },
    /** Returns the keys of the changed segments. */
    putRound: (round) => {
      if (!keysByRoundId.has(round.id)) assignToTail(round);
      const keys = keysByRoundId.get(round.id);
      for (const key of keys) segments.get(key).set(round.id, round);
      return keys;
    },
    /** Returns the keys of the changed segments. */
    removeRound: (roundId) => {
      const keys = keysByRoundId.get(roundId) ?? [];
      for (const key of keys) segments.get(key).delete(roundId);
      keysByRoundId.delete(roundId);
      return keys;
    },
    listKeys: () => [...segments.keys()].filter((key) => segments.get(key).size > 0),
    listRounds: () => [...keysByRoundId].map(([roundId, [key]]) => segments.get(key).get(roundId)),
    getSegmentValue: (key) =>
      segments.get(key).size === 0 ? null : encodeSegment([...segments.get(key).values()]),
  };
};
