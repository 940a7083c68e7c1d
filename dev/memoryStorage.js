/** AsyncStorage's default limits on Android, in characters. */
export const ANDROID_LIMITS = { maxValueLength: 2e6, maxTotalLength: 6e6 };

/**
 * An in-memory AsyncStorage. A value over `maxValueLength` is written but cannot be read, and a
 * write beyond `maxTotalLength` fails. `storage.getFault({ method, key, callIndex })` may return
 * 'before' (throw with no effect), 'after' (take effect, then throw) or 'null' (return null).
 */
export const createMemoryStorage = ({
  entries = {},
  maxValueLength = Infinity,
  maxTotalLength = Infinity,
} = {}) => {
  const values = new Map(Object.entries(entries));

  const operations = {
    getAllKeys: () => [...values.keys()],
    getItem: (key) => {
      if (values.get(key)?.length > maxValueLength) throw new Error(`Row too big: key=${key}`);
      return values.get(key) ?? null;
    },
    setItem: (key, value) => {
      const totalLength = storage.getTotalLength() - (values.get(key)?.length ?? 0) + value.length;
      if (totalLength > storage.maxTotalLength) throw new Error(`Storage full: key=${key}`);
      values.set(key, value);
    },
    removeItem: (key) => {
      values.delete(key);
    },
  };

  const storage = {
    values,
    maxTotalLength,
    callCount: 0,
    getFault: () => null,
    getTotalLength: () => [...values.values()].reduce((sum, value) => sum + value.length, 0),
  };

  for (const [method, runOperation] of Object.entries(operations)) {
    storage[method] = async (key, value) => {
      const fault = storage.getFault({ method, key, callIndex: storage.callCount++ });
      if (fault === 'null') return null;
      const result = fault === 'before' ? undefined : runOperation(key, value);
      if (fault) throw new Error(`Injected fault: method=${method}, key=${key}`);
      return result;
    };
  }
  return storage;
};
