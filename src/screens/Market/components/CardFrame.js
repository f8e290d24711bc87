import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../../theme/ThemeProvider';
import { RADII } from '../../../theme/tokens';

export const CARD_THUMBNAIL_SIZE = 92;

const CARD_GAP = 12;

/** The style of a row of two cells. */
export const CARD_ROW = { flexDirection: 'row', marginHorizontal: -CARD_GAP / 2 };

/** The style of the view around a CardFrame. */
export const CARD_CELL = { width: '50%', paddingHorizontal: CARD_GAP / 2, paddingBottom: CARD_GAP };

/** The layout that a wheel's card and its skeleton share. `children` are the text rows. */
export function CardFrame({ coverColor, thumbnail, strip, badge, children }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.card, { backgroundColor: colors.surface }]}>
      <View style={[styles.cover, { backgroundColor: coverColor }]}>
        <View style={[styles.bezel, { backgroundColor: colors.surface }]}>{thumbnail}</View>
        {badge && <View style={styles.badge}>{badge}</View>}
      </View>
      <View style={[styles.strip, { backgroundColor: coverColor }]}>{strip}</View>
      <View style={styles.texts}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, borderRadius: RADII.card, overflow: 'hidden' },
  cover: { alignItems: 'center', paddingVertical: 14 },
  bezel: { padding: 4, borderRadius: RADII.pill, boxShadow: '0 4px 12px rgba(0, 0, 0, 0.1)' },
  badge: { position: 'absolute', top: 8, start: 8 },
  strip: { height: 5 },
  texts: { flexGrow: 1, justifyContent: 'space-between', gap: 4, padding: 12, paddingTop: 10 },
});
