import { useEffect, useState } from 'react';
import { DevSettings, Platform, StyleSheet, useWindowDimensions, View } from 'react-native';

import { App } from '../App';
import { createDevMarket } from './createDevMarket';
import { createFakeLinkPair } from './fakeWatch';
import { DevPanel } from './panel/DevPanel';
import { deviceEnvironment } from '../src/services/deviceEnvironment';

// Wider than a tablet in portrait orientation.
const MIN_SIDE_PANEL_WINDOW_WIDTH = 1100;
const PANEL_FINGER_COUNT = 4;

const market = createDevMarket();
const linkPair = createFakeLinkPair();

export function DevApp() {
  const { width } = useWindowDimensions();
  const [isPanelOpen, setIsPanelOpen] = useState(false);
  const hasSidePanel = Platform.OS === 'web' && width >= MIN_SIDE_PANEL_WINDOW_WIDTH;

  useEffect(() => {
    if (Platform.OS === 'web') return;
    DevSettings.addMenuItem('Watch and market stand-ins', () => setIsPanelOpen(true));
  }, []);

  // Expo Go shows no custom menu items.
  function handleTouchStart({ nativeEvent }) {
    if (nativeEvent.touches.length === PANEL_FINGER_COUNT) setIsPanelOpen(true);
  }

  return (
    <View onTouchStart={handleTouchStart} style={styles.window}>
      <App
        environment={deviceEnvironment}
        marketClient={market.client}
        watchLink={linkPair.phoneEnd}
      />
      {(hasSidePanel || isPanelOpen) && (
        <View style={hasSidePanel ? styles.sidePanel : StyleSheet.absoluteFill}>
          <DevPanel
            linkPair={linkPair}
            marketSwitches={market.switches}
            onClose={isPanelOpen ? () => setIsPanelOpen(false) : undefined}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, flexDirection: 'row' },
  sidePanel: { width: 340 },
});
