import { useMemo } from 'react';
import { filterTrendAttempts } from '../domain/statistics';
import { useFocusedStore } from './useAppStore';

/** Returns the attempts of the last 30 days. */
export const useTrendAttempts = () => {
  const attempts = useFocusedStore((state) => state.attempts);
  const today = useFocusedStore((state) => state.today);
  return useMemo(
    () => (today === null ? [] : filterTrendAttempts(attempts, today)),
    [attempts, today],
  );
};
