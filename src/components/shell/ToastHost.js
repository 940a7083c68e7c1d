import { useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useActions, useAppStore } from '../../hooks/useAppStore';
import { createStylesHook } from '../../hooks/useTheme';
import AppText from '../common/AppText';

const TOAST_DURATION_MS = 4500;
// Clears the tab bar and a screen's footer.
const BOTTOM_OFFSET = 132;

const Toast = ({ message }) => {
  const styles = useStyles();
  const { dismissToast } = useActions();
  useAnnouncement(message);
  useEffect(() => {
    const timer = setTimeout(() => dismissToast(message), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [message, dismissToast]);
  return (
    <View style={styles.toast}>
      <AppText variant="small" color="onHeader">
        {message}
      </AppText>
    </View>
  );
};

const ToastHost = () => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const messages = useAppStore((state) => state.toastMessages);
  return (
    <View role="status" style={[styles.host, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
      {messages.map((message) => (
        <Toast key={message} message={message} />
      ))}
    </View>
  );
};

const useStyles = createStylesHook((colors) => ({
  host: {
    position: 'absolute',
    left: 28,
    right: 28,
    alignItems: 'center',
    gap: 8,
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: '100%',
    paddingHorizontal: 16,
    paddingVertical: 10,
    borderRadius: 10,
    borderWidth: 1,
    borderColor: colors.gold,
    backgroundColor: colors.tabBar,
  },
}));

export default ToastHost;
