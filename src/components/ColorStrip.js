import { StyleSheet, View } from 'react-native';

/** A decorative bar with one equal band for each of `colors`. */
export function ColorStrip({ colors, style }) {
  return (
    <View aria-hidden style={[styles.strip, style]}>
      {colors.map((colorHex, index) => (
        <View key={index} style={[styles.band, { backgroundColor: colorHex }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', overflow: 'hidden' },
  band: { flex: 1 },
});
