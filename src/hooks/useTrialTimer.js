import { useEffect, useState } from 'react';
import { useActions } from './useAppStore';

const MS_PER_SECOND = 1000;

/** Returns the whole seconds left, and enforces the deadline while `isRunning`. */
export const useTrialTimer = (isRunning) => {
  const { getRemainingMs, enforceDeadline } = useActions();
  const [remainingMs, setRemainingMs] = useState(getRemainingMs);

  useEffect(() => {
    if (!isRunning) return undefined;
    let timer;
    const scheduleTick = () => {
      timer = setTimeout(
        () => {
          setRemainingMs(getRemainingMs());
          if (getRemainingMs() > 0) scheduleTick();
          else enforceDeadline();
        },
        Math.ceil(getRemainingMs() % MS_PER_SECOND) || Math.min(getRemainingMs(), MS_PER_SECOND),
      );
    };
    scheduleTick();
    return () => clearTimeout(timer);
  }, [isRunning, getRemainingMs, enforceDeadline]);

  return Math.ceil(remainingMs / MS_PER_SECOND);
};
