import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { TRIAL_WINDOW_MS } from '../../constants/modes';
import { useActions } from '../../hooks/useAppStore';
import { useColors } from '../../hooks/useTheme';
import { useTrialTimer } from '../../hooks/useTrialTimer';
import { formatCount } from '../../utils/format';
import AppText from '../common/AppText';

const SIZE = 62;
const CIRCLE = { cx: SIZE / 2, cy: SIZE / 2, r: 28, strokeWidth: 6, fill: 'none' };
const CIRCUMFERENCE = 2 * Math.PI * CIRCLE.r;

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

/** Draws the store's deadline. The animation never decides when the time is up. */
const TrialRing = ({ isRunning }) => {
  const colors = useColors();
  const { getRemainingMs } = useActions();
  const remainingSeconds = useTrialTimer(isRunning);
  const remainingRatio = useSharedValue(getRemainingMs() / TRIAL_WINDOW_MS);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - remainingRatio.get()),
  }));

  useEffect(() => {
    const duration = getRemainingMs();
    remainingRatio.set(
      isRunning
        ? withTiming(0, { duration, easing: Easing.linear, reduceMotion: ReduceMotion.Never })
        : duration / TRIAL_WINDOW_MS,
    );
  }, [isRunning, getRemainingMs, remainingRatio]);

  return (
    <View
      accessible
      role="timer"
      aria-label={`${formatCount(remainingSeconds, 'second')} left`}
      style={styles.ring}
    >
      <View style={styles.drawing}>
        <Svg width={SIZE} height={SIZE} aria-hidden>
          <Circle {...CIRCLE} stroke={colors.surfaceMuted} />
          <AnimatedCircle
            {...CIRCLE}
            stroke={isRunning ? colors.primary : colors.border}
            strokeDasharray={CIRCUMFERENCE}
            strokeLinecap="round"
            animatedProps={animatedProps}
          />
        </Svg>
      </View>
      <AppText variant="title">{remainingSeconds}</AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});

export default TrialRing;
