import { useMemo } from 'react';
import { getRuledHistory } from '../domain/round';
import { useFocusedStore } from './useAppStore';

/** Returns the `{ attempts, groundStats }` that a screen may show. */
export const useRuledHistory = () => {
  const attempts = useFocusedStore((state) => state.attempts);
  const groundStats = useFocusedStore((state) => state.groundStats);
  const openRound = useFocusedStore((state) => state.openRound);
  return useMemo(
    () => getRuledHistory({ attempts, groundStats, openRound }),
    [attempts, groundStats, openRound],
  );
};
