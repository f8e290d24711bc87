import Ionicons from '@expo/vector-icons/Ionicons';

import { useTheme } from '../theme/ThemeProvider';

/** A decorative Ionicons glyph. The enclosing control carries the accessibility label. */
export function Icon({ name, size = 20, color, ...textProps }) {
  const { colors } = useTheme();
  return (
    <Ionicons aria-hidden name={name} size={size} color={color ?? colors.text} {...textProps} />
  );
}
