import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { useAppLifecycle } from '../hooks/useAppLifecycle';
import { useActions, useAppStore } from '../hooks/useAppStore';
import DisclaimerScreen from '../screens/DisclaimerScreen';
import LoadErrorScreen from '../screens/LoadErrorScreen';
import OtherTabScreen from '../screens/OtherTabScreen';
import { FONT_FILES } from '../styles/typography';
import DeferredNavigator from './DeferredNavigator';

/** Chooses the first screen, and then loads the bank, the history and the navigator. */
const LaunchGate = () => {
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const hasSettings = useAppStore((state) => state.settings !== null);
  const hasAcceptedDisclaimer = useAppStore((state) =>
    Boolean(state.settings?.disclaimerAcceptedAt),
  );
  const isTabBlocked = useAppStore((state) => state.isTabBlocked);
  const hasLoadError = useAppStore((state) => state.hasLoadError);
  const { loadContent, reportLoadError } = useActions();
  const [navigatorModule, setNavigatorModule] = useState(null);
  const isReady = hasSettings && (areFontsLoaded || fontError !== null);

  useAppLifecycle();
  useEffect(() => {
    if (!isReady) return;
    Promise.all([import('./RootNavigator'), loadContent()]).then(
      ([module]) => setNavigatorModule(module),
      reportLoadError,
    );
  }, [isReady, loadContent, reportLoadError]);

  if (isTabBlocked) return <OtherTabScreen />;
  if (hasLoadError) return <LoadErrorScreen />;
  if (!isReady) return null;
  return hasAcceptedDisclaimer ? (
    <DeferredNavigator Navigator={navigatorModule?.default} />
  ) : (
    <DisclaimerScreen />
  );
};

export default LaunchGate;
