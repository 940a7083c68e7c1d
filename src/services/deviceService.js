import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AccessibilityInfo, AppState, Platform } from 'react-native';

// A device can refuse a haptic or a wake lock, and a round works without either.
const ignoreRefusal = () => {};

/** Calls `listener(isForeground)` on each change, and returns the function that unsubscribes. */
const subscribeToForeground = (listener) => {
  const subscriptions = [
    AppState.addEventListener('change', (state) => listener(state === 'active')),
  ];
  // Android reports the notification shade only as blur, an event that other platforms reject.
  if (Platform.OS === 'android')
    subscriptions.push(AppState.addEventListener('blur', () => listener(false)));
  return () => subscriptions.forEach((subscription) => subscription.remove());
};

/** Returns the function that releases the wake lock. */
const keepScreenAwake = () => {
  const activation = activateKeepAwakeAsync().catch(ignoreRefusal);
  return () => {
    activation.then(() => deactivateKeepAwake()).catch(ignoreRefusal);
  };
};

const playHaptic = () => {
  if (Platform.OS !== 'web') impactAsync(ImpactFeedbackStyle.Light).catch(ignoreRefusal);
};

// A browser cannot tell, and react-native-web always answers true.
const detectScreenReader = async () =>
  Platform.OS !== 'web' && AccessibilityInfo.isScreenReaderEnabled();

export const deviceService = {
  detectScreenReader,
  subscribeToForeground,
  keepScreenAwake,
  playHaptic,
};
