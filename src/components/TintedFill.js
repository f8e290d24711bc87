import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';

import { useTheme } from '../theme/ThemeProvider';
import { TINT_TRANSITION } from '../theme/tokens';

/** Fills its parent with a theme color, and blends when the accent changes. */
export function TintedFill({ color, style, testID }) {
  const { isDark } = useTheme();
  return (
    <Animated.View
      // Text colors change at once with dark mode, so the key skips the blend in that case.
      key={isDark ? 'dark' : 'light'}
      testID={testID}
      style={[StyleSheet.absoluteFill, TINT_TRANSITION, { backgroundColor: color }, style]}
    />
  );
}
