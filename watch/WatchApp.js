import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { WatchNotice } from './components/WatchNotice';
import { WatchSpinScreen } from './components/WatchSpinScreen';
import { createWatchStore } from './createWatchStore';
import { syncWithPhone } from './syncWithPhone';
import { DEFAULT_ACCENT_HEX } from '../src/domain/color';
import { useLinkSync } from '../src/hooks/useLinkSync';
import { useStoreLifecycle } from '../src/hooks/useStoreLifecycle';
import { StoreContext, useAppActions, useAppSelector } from '../src/store/StoreContext';
import { ThemeProvider } from '../src/theme/ThemeProvider';

function WatchContent({ crown, screenSize }) {
  const storageStatus = useAppSelector((state) => state.storageStatus);
  const hasCorruptData = useAppSelector((state) => state.corruptKeys.length > 0);
  const isPaired = useAppSelector((state) => state.wheel !== null);
  const { clearCorruptKeys, loadState } = useAppActions();

  if (storageStatus === 'failed') {
    const action = { label: 'Retry', onPress: loadState };
    return <WatchNotice message="Couldn’t open your wheel" action={action} />;
  }
  if (storageStatus !== 'ready') return null;
  if (hasCorruptData) {
    const action = { label: 'Continue', onPress: clearCorruptKeys };
    return <WatchNotice message="Some data couldn’t be read" action={action} />;
  }
  if (!isPaired) {
    return (
      <WatchNotice icon="phone-portrait-outline" message="Open the app on your phone to pair" />
    );
  }
  return <WatchSpinScreen crown={crown} screenSize={screenSize} />;
}

/** The watch app. Its content stays inside a circle of diameter `screenSize`, in dp. */
export function WatchApp({ environment, watchLink, crown, screenSize }) {
  const [store] = useState(() => createWatchStore(environment));
  useStoreLifecycle(store);
  useLinkSync(syncWithPhone, { store, watchLink, environment });

  return (
    <StoreContext value={store}>
      <ThemeProvider isDark accentHex={DEFAULT_ACCENT_HEX}>
        <View style={styles.screen}>
          <WatchContent crown={crown} screenSize={screenSize} />
        </View>
      </ThemeProvider>
    </StoreContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: '#000000' },
});
