import { createContext, useContext, useEffect, useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { useActions } from '../hooks/useAppStore';
import { useColors } from '../hooks/useTheme';
import { commonStyles } from '../styles/commonStyles';

export const DeferredScreensContext = createContext(null);

/** Once `isEnabled`, loads the bank, the history and the other screens. Returns those screens. */
export const useDeferredLoading = (isEnabled) => {
  const { loadContent, reportLoadError } = useActions();
  const [screens, setScreens] = useState(null);
  useEffect(() => {
    if (!isEnabled) return;
    Promise.all([import('./deferredScreens'), loadContent()]).then(
      ([module]) => setScreens(module.DEFERRED_SCREENS),
      reportLoadError,
    );
  }, [isEnabled, loadContent, reportLoadError]);
  return screens;
};

/** Renders the route's screen once it and the content have loaded. */
const DeferredScreen = (props) => {
  const colors = useColors();
  const Screen = useContext(DeferredScreensContext)?.[props.route.name];
  if (Screen) return <Screen {...props} />;
  return (
    <ActivityIndicator
      aria-label="Loading"
      size="large"
      color={colors.primary}
      style={commonStyles.fill}
    />
  );
};

export default DeferredScreen;
