import { DEFAULT_SETTINGS } from '../constants/settings';
import { assertBackupSize, BackupError, readBackup } from '../domain/backupReader';
import { BACKUP_APP_ID, writeBackup } from '../domain/backupWriter';
import { formatIsoDate } from '../domain/calendar';
import { EMPTY_DOCKET_STATE } from '../domain/docket';
import { deriveHistory } from '../domain/round';
import { formatCount } from '../utils/format';
import { DEFAULT_SETUP } from './roundStartSlice';

const PROGRESS_STEP = 0.1;

const yieldToRenderer = () => new Promise((resolve) => setTimeout(resolve));

export const createBackupSlice = ({ set, get, storageService, files, clock }) => {
  /** Runs `runTask(onProgress)` behind the blocking progress dialog. */
  const runWithProgress = async (title, runTask) => {
    const showFraction = (fraction) => {
      set({ transfer: { title, fraction } });
      return yieldToRenderer();
    };
    try {
      await showFraction(0);
      return await runTask(
        (fraction) => fraction - get().transfer.fraction >= PROGRESS_STEP && showFraction(fraction),
      );
    } finally {
      set({ transfer: null });
    }
  };

  const replaceProgress = async (title, state, isReset) => {
    const onCommit = () => set({ ...state, setup: DEFAULT_SETUP, celebration: null });
    await runWithProgress(title, (onProgress) =>
      storageService.replaceAll(state, { isReset, onProgress, onCommit }),
    );
    get().repairProgress();
  };

  const importFile = async (file) => {
    assertBackupSize(file.byteCount);
    const backup = await runWithProgress('Checking the backup', async (onProgress) =>
      readBackup(await file.readText(), onProgress),
    );
    const history = deriveHistory(backup.rounds);
    const countText = formatCount(history.attempts.length, 'attempt');
    const isConfirmed = await get().showDialog({
      title: 'Replace your progress?',
      message: `The backup holds ${countText}. This device holds ${formatCount(get().attempts.length, 'attempt')}, which the backup will replace.`,
      confirmLabel: 'Replace',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    // Voices and the accepted disclaimer belong to this device.
    const { voiceBySpeaker, disclaimerAcceptedAt } = get().settings;
    const settings = {
      ...backup.settings,
      voiceBySpeaker,
      disclaimerAcceptedAt: backup.settings.disclaimerAcceptedAt ?? disclaimerAcceptedAt,
    };
    await replaceProgress(
      'Importing progress',
      { ...history, docketState: backup.docketState, settings },
      false,
    ).catch(() => {
      throw new BackupError(
        'This backup does not fit in storage, or storage could not be written.',
      );
    });
    get().showToast(`Imported ${countText}.`);
  };

  return {
    // `{ title, fraction }` while an export, import or reset runs.
    transfer: null,

    /** Reads from memory, so the file also holds answers that storage refused. */
    exportProgress: async () => {
      get().pauseRound();
      try {
        await get().loadContent();
        const text = await runWithProgress('Exporting progress', (onProgress) =>
          writeBackup(get(), clock.getNowMs(), onProgress),
        );
        await files.exportFile(`${BACKUP_APP_ID}-${formatIsoDate(get().today)}.json`, text);
      } catch {
        get().showDialog({
          title: 'Export failed',
          message:
            'The backup file could not be written or shared. Free some space and try again. Your progress is unchanged.',
        });
      }
    },

    importProgress: async () => {
      try {
        const file = await files.pickFile();
        if (file) await importFile(file);
      } catch (error) {
        const cause = error instanceof BackupError ? error.message : 'The file could not be read.';
        get().showDialog({
          title: 'Import refused',
          message: `${cause} Your progress is unchanged.`,
        });
      }
    },

    resetProgress: async () => {
      try {
        await replaceProgress(
          'Resetting',
          { ...deriveHistory([]), docketState: EMPTY_DOCKET_STATE, settings: DEFAULT_SETTINGS },
          true,
        );
      } catch {
        get().showDialog({
          title: 'Reset failed',
          message: 'Storage could not be written. Your progress is unchanged.',
        });
      }
    },
  };
};
