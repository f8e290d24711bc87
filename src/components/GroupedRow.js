import { StyleSheet, View } from 'react-native';

import { useTheme } from '../theme/ThemeProvider';
import { RADII } from '../theme/tokens';

/** One row of a card whose rows are separate list items. */
export function GroupedRow({ isFirst = false, isLast = false, children }) {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.row,
        { backgroundColor: colors.surface, borderColor: colors.border },
        isFirst ? styles.first : styles.divided,
        isLast && styles.last,
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { overflow: 'hidden' },
  first: { borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  last: { borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
  divided: { borderTopWidth: StyleSheet.hairlineWidth },
});
