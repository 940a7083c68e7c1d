import { parseDocketRecord, parseRoundRecord, parseSettingsRecord } from '../domain/records';
import { hasAttempts } from '../domain/round';
import { decodeSegment } from '../domain/segmentCodec';
import { createKeyReader } from './storage/keyReader';
import { RECORD_VALUES } from './storage/recordValues';
import { createSegmentLog } from './storage/segmentLog';
import { isRecoveryKey, isSegmentKey, STORAGE_KEYS } from './storage/storageKeys';
import { createWriteQueue } from './storage/writeQueue';

const parseIndex = ({ segmentKeys, journal }) => ({
  segmentKeys: segmentKeys.filter(isSegmentKey),
  journal: new Map(Object.entries(journal)),
});

const createIndexValue = (segmentKeys, journal) => ({
  segmentKeys,
  journal: Object.fromEntries(journal),
});

const createRemovals = (keys) => keys.map((key) => [key, null]);

/**
 * Persists progress in `storage`, which has AsyncStorage's interface. docs/data.md has the format.
 *
 * The index carries a journal of writes that are committed but perhaps not yet applied: each key
 * maps to its value, or to null for a removal. Reads honor it, which makes replacement atomic.
 */
export const createStorageService = ({ storage, clock, random }, { onReadFailure, onFlush }) => {
  const protectedKeys = new Set();
  let journal = new Map();
  let indexedKeys = [];
  let reader = null;
  let hasUnsavedSettings = false;
  let lastSuffixMs = 0;

  // Sorts by creation time. The random part keeps an unlisted key from being overwritten.
  const createKeySuffix = () => {
    lastSuffixMs = Math.max(clock.getNowMs(), lastSuffixMs + 1);
    return lastSuffixMs.toString(36) + random().toString(36).slice(2, 6);
  };

  let log = createSegmentLog(createKeySuffix);
  const queue = createWriteQueue(storage, {
    onWrite: (key) => journal.delete(key),
    onFlush: (hasFailure) => onFlush(hasFailure || hasUnsavedSettings),
  });

  const enqueueWrite = (key, getValue) => {
    if (!protectedKeys.has(key)) queue.enqueueWrite(key, getValue);
    // Every other protected key is restored from the log at the next launch.
    else if (key === STORAGE_KEYS.settings) hasUnsavedSettings = true;
  };

  const enqueueIndex = () => {
    indexedKeys = log.listKeys();
    enqueueWrite(STORAGE_KEYS.index, () => createIndexValue(indexedKeys, journal));
  };

  const enqueueSegments = (keys) => {
    for (const key of keys) enqueueWrite(key, () => log.getSegmentValue(key));
    if (log.listKeys().join() !== indexedKeys.join()) enqueueIndex();
  };

  const applyJournal = () => {
    for (const [key, value] of journal) enqueueWrite(key, () => value);
    enqueueIndex();
    return queue.flushWrites();
  };

  const readKey = async (key, parseValue) =>
    journal.has(key)
      ? journal.get(key) && parseValue(journal.get(key))
      : reader.readKey(key, parseValue);

  /** The first read of a launch: only what the first screen needs. Returns null if none is stored. */
  const loadSettings = async () => {
    reader = await createKeyReader({
      storage,
      protectedKeys,
      createKeySuffix,
      onFailure: onReadFailure,
    });
    const index = await reader.readKey(STORAGE_KEYS.index, parseIndex);
    if (index) ({ journal, segmentKeys: indexedKeys } = index);
    return readKey(STORAGE_KEYS.settings, parseSettingsRecord);
  };

  const loadHistory = async () => {
    // A segment is written before the index lists it, so unlisted segment keys count too.
    const keys = [...new Set([...indexedKeys, ...reader.storedKeys.filter(isSegmentKey).sort()])];
    const [savedRound, docketState, ...segments] = await Promise.all([
      readKey(STORAGE_KEYS.openRound, parseRoundRecord),
      readKey(STORAGE_KEYS.docket, parseDocketRecord),
      ...keys.map((key) => readKey(key, decodeSegment)),
    ]);
    segments.forEach((rounds, index) => rounds && log.addSegment(keys[index], rounds));
    // An unread journal may be about to remove the last segment.
    if (protectedKeys.has(STORAGE_KEYS.index)) log.sealTail();
    if (journal.size > 0) await applyJournal();
    return { loggedRounds: log.listRounds(), savedRound, docketState };
  };

  const writeIndex = (segmentKeys, entries) =>
    storage.setItem(STORAGE_KEYS.index, JSON.stringify(createIndexValue(segmentKeys, entries)));

  const commitReplacement = async (state, { isReset, onProgress }) => {
    const isObsolete = (key) => isSegmentKey(key) || (isReset && isRecoveryKey(key));
    const obsoleteKeys = (await storage.getAllKeys()).filter(isObsolete);
    const nextLog = createSegmentLog(createKeySuffix);
    state.rounds.filter(hasAttempts).forEach(nextLog.putRound);
    const nextKeys = nextLog.listKeys();

    // Removing the cache leaves room for the journal on a full disk.
    await storage.removeItem(STORAGE_KEYS.groundStats);
    // Until the commit, the journal marks the new segments for removal.
    journal = new Map([...journal, ...createRemovals(nextKeys)]);
    await writeIndex(indexedKeys, journal);
    for (const [index, key] of nextKeys.entries()) {
      await onProgress?.(index / nextKeys.length);
      await storage.setItem(key, JSON.stringify(nextLog.getSegmentValue(key)));
    }

    const records = Object.values(RECORD_VALUES).map(({ key, getValue }) => [
      key,
      isReset ? null : getValue(state),
    ]);
    const nextJournal = new Map([...createRemovals(obsoleteKeys), ...records]);
    await writeIndex(nextKeys, nextJournal);
    [log, journal] = [nextLog, nextJournal];
    queue.discardWrites();
    protectedKeys.clear();
    hasUnsavedSettings = false;
  };

  /**
   * Replaces everything stored with `state`, or throws and keeps what was stored. `onCommit` runs
   * before any later write, so that the caller can replace its memory in the same step.
   */
  const replaceAll = async (state, { onCommit, ...options }) => {
    try {
      await queue.runExclusive(() => commitReplacement(state, options).then(onCommit));
    } catch (error) {
      // A write can apply and still report failure, so restore the index before removing segments.
      enqueueIndex();
      await queue.flushWrites();
      throw error;
    } finally {
      await applyJournal();
    }
  };

  return {
    loadSettings,
    loadHistory,
    replaceAll,
    enqueueRound: (round) => enqueueSegments(hasAttempts(round) ? log.putRound(round) : []),
    enqueueRoundRemoval: (roundId) => enqueueSegments(log.removeRound(roundId)),
    /** Enqueues each small key whose field differs between `state` and `previousState`. */
    enqueueRecords: (state, previousState) => {
      for (const [field, { key, getValue }] of Object.entries(RECORD_VALUES)) {
        if (state[field] !== previousState[field]) enqueueWrite(key, () => getValue(state));
      }
    },
    flushWrites: queue.flushWrites,
  };
};
