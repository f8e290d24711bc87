import { View } from 'react-native';

import { getOutlineColor } from '../theme/createTheme';
import { useTheme } from '../theme/ThemeProvider';

/** A round sample of `colorHex` for use on a surface. */
export function Swatch({ colorHex, size, style, ...viewProps }) {
  const { colors } = useTheme();
  const swatchStyle = {
    width: size,
    height: size,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: size / 2,
    borderWidth: 1,
    borderColor: getOutlineColor(colorHex, colors.surface),
    backgroundColor: colorHex,
  };
  return <View style={[swatchStyle, style]} {...viewProps} />;
}
