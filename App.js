import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ToastHost } from './src/components/Toast';
import { useStoreLifecycle } from './src/hooks/useStoreLifecycle';
import { RootNavigator } from './src/navigation/RootNavigator';
import { StorageGuard } from './src/navigation/StorageGuard';
import { RenderFailureScreen } from './src/screens/Recovery';
import { createAppStore } from './src/store/createAppStore';
import { selectAccentHex } from './src/store/selectors';
import { StoreContext, useAppSelector } from './src/store/StoreContext';
import { ThemeProvider } from './src/theme/ThemeProvider';

SplashScreen.preventAutoHideAsync();

function AppThemeProvider({ children }) {
  const isDark = useColorScheme() === 'dark';
  const accentHex = useAppSelector(selectAccentHex);
  return (
    <ThemeProvider isDark={isDark} accentHex={accentHex}>
      {children}
    </ThemeProvider>
  );
}

/** The phone app. An entry point passes in its services. */
export function App({ environment }) {
  const [store] = useState(() => createAppStore(environment));
  useStoreLifecycle(store);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StoreContext value={store}>
          <AppThemeProvider>
            <StatusBar style="auto" />
            <ErrorBoundary FallbackComponent={RenderFailureScreen}>
              <StorageGuard>
                <RootNavigator />
              </StorageGuard>
            </ErrorBoundary>
            <ToastHost />
          </AppThemeProvider>
        </StoreContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
