import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { useTheme } from '../theme/ThemeProvider';

/** An icon tile, a title and an optional description. `children` is a trailing accessory. */
export function IconRow({ icon, title, description, color, style, children }) {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.row, style]}>
      {!isLargeText && (
        <View style={[styles.tile, { backgroundColor: colors.fill }]}>
          <Icon name={icon} color={color} />
        </View>
      )}
      <View style={styles.texts}>
        <AppText color={color}>{title}</AppText>
        {description && <AppText variant="secondary">{description}</AppText>}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 8 },
  tile: { width: 38, height: 38, borderRadius: 12, alignItems: 'center', justifyContent: 'center' },
  texts: { flex: 1 },
});
