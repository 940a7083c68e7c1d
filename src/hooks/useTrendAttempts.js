import { useMemo } from 'react';
import { filterTrendAttempts } from '../domain/statistics';
import { useFocusedStore } from './useAppStore';
import { useRuledHistory } from './useRuledHistory';

/** Returns the attempts of the last 30 days. */
export const useTrendAttempts = () => {
  const { attempts } = useRuledHistory();
  const today = useFocusedStore((state) => state.today);
  return useMemo(
    () => (today === null ? [] : filterTrendAttempts(attempts, today)),
    [attempts, today],
  );
};
