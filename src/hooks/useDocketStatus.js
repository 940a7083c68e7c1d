import { getCompletedCount, getStreak } from '../domain/docket';
import { useFocusedStore } from './useAppStore';

/** Returns `{ completedCount, streak }` for today, or null until the history has loaded. */
export const useDocketStatus = () => {
  const today = useFocusedStore((state) => state.today);
  const rounds = useFocusedStore((state) => state.rounds);
  const docketState = useFocusedStore((state) => state.docketState);
  if (today === null) return null;
  return {
    completedCount: getCompletedCount(docketState, rounds, today),
    streak: getStreak(docketState.completedDays, today),
  };
};
