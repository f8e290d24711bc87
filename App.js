import { QueryClientProvider } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ToastHost } from './src/components/Toast';
import { useLinkSync } from './src/hooks/useLinkSync';
import { useReduceMotionSync } from './src/hooks/useReduceMotionSync';
import { useStoreLifecycle } from './src/hooks/useStoreLifecycle';
import { RootNavigator } from './src/navigation/RootNavigator';
import { StorageGuard } from './src/navigation/StorageGuard';
import { RenderFailureScreen } from './src/screens/Recovery';
import { createAppStore } from './src/store/createAppStore';
import { createQueryClient } from './src/store/marketCache';
import { selectAccentHex } from './src/store/selectors';
import { StoreContext, useAppSelector } from './src/store/StoreContext';
import { syncWithWatch } from './src/store/syncWithWatch';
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
export function App({ environment, marketClient, watchLink }) {
  const [store] = useState(() => createAppStore(environment, marketClient));
  const [queryClient] = useState(createQueryClient);
  useStoreLifecycle(store);
  useReduceMotionSync(store);
  useLinkSync(syncWithWatch, { store, watchLink, environment });

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StoreContext value={store}>
          <AppThemeProvider>
            <StatusBar style="auto" />
            <ErrorBoundary FallbackComponent={RenderFailureScreen}>
              <StorageGuard>
                <QueryClientProvider client={queryClient}>
                  <RootNavigator />
                </QueryClientProvider>
              </StorageGuard>
            </ErrorBoundary>
            <ToastHost />
          </AppThemeProvider>
        </StoreContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
