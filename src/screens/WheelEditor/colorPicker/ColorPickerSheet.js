import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { BrightnessSlider } from './BrightnessSlider';
import { convertHsvToColor } from './convertHsvToColor';
import { HueDisk } from './HueDisk';
import { SwatchRow } from './SwatchRow';
import { useColorSelection } from './useColorSelection';
import { useIsKeyboardVisible } from './useIsKeyboardVisible';
import { AppText } from '../../../components/AppText';
import { LeftToRightView } from '../../../components/LeftToRightView';
import { SectionLabel } from '../../../components/SectionLabel';
import { Sheet } from '../../../components/sheet/Sheet';
import { SheetActions } from '../../../components/sheet/SheetActions';
import { useSheet } from '../../../components/sheet/SheetContext';
import { TextField } from '../../../components/TextField';
import { QUICK_COLORS } from '../../../domain/color';
import { useIsCompactHeight } from '../../../hooks/useIsCompactHeight';
import { useAppActions, useAppSelector } from '../../../store/StoreContext';
import { useTheme } from '../../../theme/ThemeProvider';
import { RADII } from '../../../theme/tokens';

export function ColorPickerSheet({ initialHex, onConfirm }) {
  const { colorHex, hexInput, isInputValid, hsv, changeHexInput, selectHsv } =
    useColorSelection(initialHex);
  const recentColors = useAppSelector((state) => state.settings.recentColors);
  const { pushRecentColor } = useAppActions();
  const { closeSheet } = useSheet();
  const { colors } = useTheme();
  const diskRadius = useIsCompactHeight() ? 64 : 104;
  const isKeyboardVisible = useIsKeyboardVisible();
  const previewStyle = useAnimatedStyle(() => ({ backgroundColor: convertHsvToColor(hsv.get()) }));

  function handleConfirm() {
    closeSheet();
    pushRecentColor(colorHex);
    onConfirm(colorHex);
  }

  return (
    <Sheet
      title="Pick a color"
      footer={<SheetActions label="Confirm" disabled={!isInputValid} onPress={handleConfirm} />}
    >
      {/* Without the disk, the hex field and Confirm fit above the keyboard on any phone. */}
      {!isKeyboardVisible && (
        <LeftToRightView>
          <HueDisk radius={diskRadius} hsv={hsv} colorHex={colorHex} onSelect={selectHsv} />
          <BrightnessSlider hsv={hsv} colorHex={colorHex} onSelect={selectHsv} />
        </LeftToRightView>
      )}
      <View style={styles.hexRow}>
        <Animated.View style={[styles.preview, { borderColor: colors.border }, previewStyle]} />
        <TextField
          aria-label="Hex color"
          leading={<AppText variant="secondary">Hex</AppText>}
          value={hexInput}
          onChangeText={changeHexInput}
          error={isInputValid ? null : 'Use 6 digits, 0–9 or A–F, like #FF8800'}
          autoCapitalize="characters"
          autoCorrect={false}
          returnKeyType="done"
          selectTextOnFocus
          isOnSurface
          style={styles.hexField}
        />
      </View>
      <SectionLabel title="Quick colors" style={styles.section} />
      <SwatchRow
        namedColors={Object.entries(QUICK_COLORS)}
        selectedHex={colorHex}
        onSelect={changeHexInput}
      />
      <SectionLabel title="Recent" style={styles.section} />
      {recentColors.length === 0 ? (
        <AppText variant="secondary">Colors you confirm will show up here.</AppText>
      ) : (
        <SwatchRow
          testID="recent-colors"
          namedColors={recentColors.map((recentHex) => [recentHex, recentHex])}
          selectedHex={colorHex}
          onSelect={changeHexInput}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  hexRow: { flexDirection: 'row', gap: 12 },
  preview: { width: 48, height: 48, borderWidth: 1, borderRadius: RADII.pill },
  hexField: { flex: 1 },
  section: { paddingHorizontal: 0, paddingTop: 12, paddingBottom: 4 },
});
