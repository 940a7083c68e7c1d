import { useFonts } from 'expo-font';
import { useEffect } from 'react';
import { useAppLifecycle } from '../hooks/useAppLifecycle';
import { useActions, useAppStore } from '../hooks/useAppStore';
import DisclaimerScreen from '../screens/DisclaimerScreen';
import LoadErrorScreen from '../screens/LoadErrorScreen';
import OtherTabScreen from '../screens/OtherTabScreen';
import { FONT_FILES } from '../styles/typography';
import { DeferredScreensContext, useDeferredLoading } from './DeferredScreen';
import RootNavigator from './RootNavigator';

/** Chooses between the blocking screens and the navigator. */
const LaunchGate = () => {
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const hasSettings = useAppStore((state) => state.settings !== null);
  const hasAcceptedDisclaimer = useAppStore((state) =>
    Boolean(state.settings?.disclaimerAcceptedAt),
  );
  const isTabBlocked = useAppStore((state) => state.isTabBlocked);
  const hasLoadError = useAppStore((state) => state.hasLoadError);
  const { loadSettings } = useActions();
  const isReady = hasSettings && (areFontsLoaded || fontError !== null);
  const deferredScreens = useDeferredLoading(isReady);

  useAppLifecycle();
  useEffect(() => {
    loadSettings();
  }, [loadSettings]);

  if (isTabBlocked) return <OtherTabScreen />;
  if (hasLoadError) return <LoadErrorScreen />;
  if (!isReady) return null;
  if (!hasAcceptedDisclaimer) return <DisclaimerScreen />;
  return (
    <DeferredScreensContext value={deferredScreens}>
      <RootNavigator />
    </DeferredScreensContext>
  );
};

export default LaunchGate;
