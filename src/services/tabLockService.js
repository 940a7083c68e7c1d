import { Platform } from 'react-native';

const LOCK_NAME = 'running-objection';

const waitForWebLock = (onBlocked) =>
  new Promise((resolve) => {
    const holdLock = () => {
      resolve();
      return new Promise(() => {});
    };
    navigator.locks.request(LOCK_NAME, { ifAvailable: true }, (lock) => {
      if (lock) return holdLock();
      onBlocked();
      return navigator.locks.request(LOCK_NAME, holdLock);
    });
  });

// A page served over plain HTTP has no Web Locks. There, the newest tab blocks the others.
const blockOtherTabs = (onBlocked) => {
  const channel = new BroadcastChannel(LOCK_NAME);
  channel.onmessage = onBlocked;
  channel.postMessage(null);
};

/** Resolves when this tab may use storage. Calls `onBlocked` when another tab has that right. */
const acquireLock = async (onBlocked) => {
  if (Platform.OS !== 'web') return;
  await (window.isSecureContext ? waitForWebLock(onBlocked) : blockOtherTabs(onBlocked));
};

export const tabLockService = { acquireLock };
