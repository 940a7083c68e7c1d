import { useEffect } from 'react';
import { useActions, useBank } from './useAppStore';

/** Turns the day over, and pauses the round and retries writes when the app leaves the foreground. */
export const useAppLifecycle = () => {
  const isLoaded = useBank() !== null;
  const { device, refreshToday, pauseRound, flushWrites } = useActions();

  useEffect(() => {
    if (!isLoaded) return undefined;
    let timer;
    const scheduleRefresh = () => {
      clearTimeout(timer);
      timer = setTimeout(scheduleRefresh, refreshToday());
    };
    scheduleRefresh();
    const unsubscribe = device.subscribeToForeground((isForeground) => {
      if (isForeground) return scheduleRefresh();
      pauseRound();
      return flushWrites();
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [isLoaded, device, refreshToday, pauseRound, flushWrites]);
};
