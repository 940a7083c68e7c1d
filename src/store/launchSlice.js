import { DEFAULT_SETTINGS } from '../constants/settings';
import { indexBank } from '../domain/bank';
import { EMPTY_DOCKET_STATE } from '../domain/docket';
import { deriveHistory, reconcileRounds } from '../domain/round';

const memoizeTask = (runTask) => {
  let result;
  return () => (result ??= runTask());
};

/** Launch has two stages: the settings before the first screen, the bank and history after it. */
export const createLaunchSlice = ({ set, get, storageService, tabLock, loadBankContent }) => {
  const loadSettings = memoizeTask(async () => {
    await tabLock.acquireLock(() => set({ isTabBlocked: true }));
    const settings = await storageService.loadSettings();
    set({ isTabBlocked: false, settings: settings ?? DEFAULT_SETTINGS });
  });

  const loadHistory = async () => {
    const { loggedRounds, savedRound, docketState } = await storageService.loadHistory();
    const rounds = reconcileRounds(loggedRounds, savedRound);
    rounds
      .filter((round, index) => round !== loggedRounds[index])
      .forEach(storageService.enqueueRound);
    return { ...deriveHistory(rounds), docketState: docketState ?? EMPTY_DOCKET_STATE };
  };

  const loadContent = memoizeTask(async () => {
    await loadSettings();
    const [bank, history] = await Promise.all([
      loadBankContent()
        .then(indexBank)
        .catch(() => null),
      loadHistory(),
    ]);
    set({ ...history, bank, hasLoadError: get().hasLoadError || bank === null });
    get().repairProgress();
  });

  return {
    settings: null,
    // Set together with the history, so a non-null bank means that the app has fully loaded.
    bank: null,
    isTabBlocked: false,
    hasLoadError: false,
    loadSettings,
    loadContent,
    reportLoadError: () => set({ hasLoadError: true }),
  };
};
