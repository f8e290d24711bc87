import { ScrollView, StyleSheet } from 'react-native';

import { MarketSwitches } from './MarketSwitches';
import { WatchSimulator } from './WatchSimulator';
import { Button } from '../../src/components/Button';
import { DEFAULT_ACCENT_HEX } from '../../src/domain/color';
import { ThemeProvider } from '../../src/theme/ThemeProvider';

/** Controls for the stand-ins. With `onClose`, it fills a phone's screen. */
export function DevPanel({ linkPair, marketSwitches, onClose }) {
  return (
    <ThemeProvider isDark accentHex={DEFAULT_ACCENT_HEX}>
      <ScrollView
        style={styles.panel}
        contentContainerStyle={[styles.content, onClose && styles.fullScreenContent]}
      >
        {onClose && <Button label="Back to the app" onPress={onClose} />}
        <WatchSimulator linkPair={linkPair} />
        {marketSwitches && <MarketSwitches switches={marketSwitches} />}
      </ScrollView>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  panel: { backgroundColor: '#1C1F27' },
  content: { paddingHorizontal: 20, paddingBottom: 20 },
  fullScreenContent: { paddingTop: 64, paddingBottom: 64 },
});
