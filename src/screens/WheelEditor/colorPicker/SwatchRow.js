import { ScrollView, StyleSheet } from 'react-native';

import { SHEET_PADDING } from '../../../components/sheet/Sheet';
import { Swatch } from '../../../components/Swatch';
import { Touchable } from '../../../components/Touchable';
import { useTheme } from '../../../theme/ThemeProvider';
import { RADII } from '../../../theme/tokens';

const RING_INSET = 4;

/** `namedColors` is an array of [name, colorHex] pairs. */
export function SwatchRow({ testID, namedColors, selectedHex, onSelect }) {
  const { colors } = useTheme();
  return (
    <ScrollView
      testID={testID}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {namedColors.map(([name, colorHex]) => (
        <Touchable
          key={colorHex}
          aria-label={name}
          aria-selected={colorHex === selectedHex}
          onPress={() => onSelect(colorHex)}
          style={[styles.ring, colorHex === selectedHex && { borderColor: colors.text }]}
        >
          <Swatch colorHex={colorHex} size={39} />
        </Touchable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -SHEET_PADDING },
  content: { gap: 2, paddingHorizontal: SHEET_PADDING - RING_INSET },
  ring: {
    padding: RING_INSET - 2,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: RADII.pill,
  },
});
