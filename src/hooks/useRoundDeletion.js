import { useActions } from './useAppStore';

/** Returns a function that deletes the round of `roundId` once the user confirms. */
export const useRoundDeletion = () => {
  const { showDialog, deleteRound } = useActions();
  return async (roundId) => {
    const isConfirmed = await showDialog({
      title: 'Delete this round?',
      message: 'Its answers are removed and your statistics are recomputed. Your streak is kept.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) deleteRound(roundId);
  };
};
