/**
 * Serializes all writes. A key stays pending until its write succeeds, and is written once however
 * often it was enqueued. `onWrite(key)` follows each write, and `onFlush(hasFailure)` each pass.
 */
export const createWriteQueue = (storage, { onWrite, onFlush }) => {
  const pendingWrites = new Map();
  let lastTask = Promise.resolve();

  const runExclusive = (runTask) => {
    const result = lastTask.then(runTask);
    lastTask = result.catch(() => {});
    return result;
  };

  const writePendingKeys = async () => {
    let hasFailure = false;
    for (const [key, write] of [...pendingWrites]) {
      try {
        const value = write.getValue();
        await (value === null
          ? storage.removeItem(key)
          : storage.setItem(key, JSON.stringify(value)));
        if (pendingWrites.get(key) === write) pendingWrites.delete(key);
        onWrite(key);
      } catch {
        hasFailure = true;
      }
    }
    onFlush(hasFailure);
  };

  return {
    runExclusive,
    /** `getValue` runs at write time; a null result removes `key`. */
    enqueueWrite: (key, getValue) => {
      pendingWrites.delete(key);
      pendingWrites.set(key, { getValue });
    },
    discardWrites: () => pendingWrites.clear(),
    flushWrites: () => runExclusive(writePendingKeys),
  };
};
