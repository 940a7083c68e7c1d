import { RECOVERY_KEY_PREFIX } from './storageKeys';

/**
 * Reads keys without ever destroying a value. Unparseable text moves to a recovery key. A key that
 * cannot be read or moved is added to `protectedKeys`, and must not be written until the next launch.
 */
export const createKeyReader = async ({ storage, protectedKeys, createKeySuffix, onFailure }) => {
  const storedKeys = await storage.getAllKeys().catch(() => {
    onFailure();
    return [];
  });

  const moveToRecoveryKey = async (key, text) => {
    await storage.setItem(`${RECOVERY_KEY_PREFIX}${key}.${createKeySuffix()}`, text);
    await storage.removeItem(key);
  };

  /** Returns `parseValue` of the stored JSON, or null if `key` is absent or unusable. */
  const readKey = async (key, parseValue) => {
    try {
      const text = await storage.getItem(key);
      // iOS reports a failed read as null.
      if (text === null && storedKeys.includes(key)) throw new Error(`Unreadable key=${key}`);
      try {
        return text === null ? null : parseValue(JSON.parse(text));
      } catch {
        await moveToRecoveryKey(key, text);
      }
    } catch {
      protectedKeys.add(key);
    }
    onFailure();
    return null;
  };

  return { storedKeys, readKey };
};
