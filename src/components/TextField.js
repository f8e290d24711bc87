import { StyleSheet, View } from 'react-native';

import { AppTextInput } from './AppTextInput';
import { FieldMessage } from './FieldMessage';
import { useTheme } from '../theme/ThemeProvider';
import { RADII } from '../theme/tokens';

/** A boxed input between optional `leading` and `trailing` elements, with its `error` inside. */
export function TextField({ leading, trailing, error, isOnSurface = false, style, ...inputProps }) {
  const { colors } = useTheme();
  const restingBorderColor = isOnSurface ? colors.border : colors.surface;
  const borderColor = error ? colors.error : restingBorderColor;
  return (
    <View style={[styles.box, { backgroundColor: colors.surface, borderColor }, style]}>
      <View style={styles.row}>
        {leading}
        <AppTextInput accessibilityHint={error ?? undefined} style={styles.input} {...inputProps} />
        {trailing}
      </View>
      {error && <FieldMessage message={error} color={colors.error} />}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { paddingHorizontal: 14, borderWidth: 1, borderRadius: RADII.field },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  input: { flex: 1, minHeight: 46 },
});
