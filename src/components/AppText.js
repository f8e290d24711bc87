import { StyleSheet, Text } from 'react-native';

import { useTheme } from '../theme/ThemeProvider';
import { LARGE_TEXT_MAX_SCALE, TYPOGRAPHY } from '../theme/tokens';

const LARGE_VARIANTS = ['title', 'heading'];
const SECONDARY_VARIANTS = ['body', 'secondary', 'caption', 'section'];

/** Text in a `variant` of TYPOGRAPHY. `color` overrides the variant's theme color. */
export function AppText({ variant = 'row', color, isNumeric = false, style, ...textProps }) {
  const { colors } = useTheme();
  const variantColor = SECONDARY_VARIANTS.includes(variant) ? colors.secondaryText : colors.text;
  return (
    <Text
      maxFontSizeMultiplier={LARGE_VARIANTS.includes(variant) ? LARGE_TEXT_MAX_SCALE : 2}
      style={[
        styles.text,
        TYPOGRAPHY[variant],
        { color: color ?? variantColor },
        isNumeric && styles.numeric,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  // React Native mirrors 'left' in a right-to-left layout; the default follows the text's script.
  text: { minWidth: 0, textAlign: 'left' },
  numeric: { fontVariant: ['tabular-nums'] },
});
