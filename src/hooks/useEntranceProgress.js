import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Easing, Platform } from 'react-native';

/** Returns an Animated value that eases from 0 to 1 on mount, or jumps under reduced motion. */
export const useEntranceProgress = (durationMs) => {
  const [progress] = useState(() => new Animated.Value(0));
  useEffect(() => {
    const startAnimation = async () => {
      const isMotionReduced = await AccessibilityInfo.isReduceMotionEnabled();
      Animated.timing(progress, {
        toValue: 1,
        duration: isMotionReduced ? 0 : durationMs,
        easing: Easing.out(Easing.cubic),
        useNativeDriver: Platform.OS !== 'web',
      }).start();
    };
    startAnimation();
    return () => progress.stopAnimation();
  }, [progress, durationMs]);
  return progress;
};
