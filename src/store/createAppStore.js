import { createStore } from 'zustand/vanilla';
import { createStorageService } from '../services/storageService';
import { createBackupSlice } from './backupSlice';
import { createDocketSlice } from './docketSlice';
import { createFeedbackSlice } from './feedbackSlice';
import { createLaunchSlice } from './launchSlice';
import { createPlayerSlice } from './playerSlice';
import { createProgressSlice } from './progressSlice';
import { createRoundStartSlice } from './roundStartSlice';
import { createSpeechSlice } from './speechSlice';

const READ_FAILURE_MESSAGE = 'Some saved data could not be read. Nothing was erased.';

const SLICE_CREATORS = [
  createFeedbackSlice,
  createLaunchSlice,
  createProgressSlice,
  createDocketSlice,
  createRoundStartSlice,
  createPlayerSlice,
  createSpeechSlice,
  createBackupSlice,
];

/** Creates the store and starts the first stage of the launch. */
export const createAppStore = (services) => {
  const store = createStore((set, get) => {
    const storageService = createStorageService(services, {
      onReadFailure: () => get().showToast(READ_FAILURE_MESSAGE),
      onFlush: (hasUnsavedData) => set({ hasUnsavedData }),
    });
    const slices = SLICE_CREATORS.map((createSlice) =>
      createSlice({ set, get, storageService, ...services }),
    );
    return Object.assign({ device: services.device }, ...slices);
  });
  store.getState().loadSettings();
  return store;
};
