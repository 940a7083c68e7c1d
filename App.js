import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import AppShell from './src/components/shell/AppShell';
import ErrorBoundary from './src/components/shell/ErrorBoundary';
import ThemeProvider from './src/components/shell/ThemeProvider';
import { StoreContext } from './src/hooks/useAppStore';
import LaunchGate from './src/navigation/LaunchGate';
import { createAppStore } from './src/store/createAppStore';

const App = ({ services }) => {
  const [store] = useState(() => createAppStore(services));
  return (
    <StoreContext value={store}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ThemeProvider>
          <StatusBar style="light" />
          <ErrorBoundary>
            <AppShell>
              <LaunchGate />
            </AppShell>
          </ErrorBoundary>
        </ThemeProvider>
      </SafeAreaProvider>
    </StoreContext>
  );
};

export default App;
