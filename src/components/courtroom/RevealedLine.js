import { memo, useEffect } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import TranscriptLine from './TranscriptLine';

const REVEAL_MS = 180;

const RevealedLine = (lineProps) => {
  const opacity = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    opacity.set(withTiming(1, { duration: REVEAL_MS }));
  }, [opacity]);
  return (
    <Animated.View style={animatedStyle}>
      <TranscriptLine {...lineProps} />
    </Animated.View>
  );
};

export default memo(RevealedLine);
