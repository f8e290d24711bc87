import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TintedFill } from './TintedFill';
import { applyOpacity } from '../domain/color';
import { useTheme } from '../theme/ThemeProvider';

/** The tinted background and the safe area. A screen without the tab bar adds the bottom inset. */
export function Screen({ children }) {
  const { colors, isDark } = useTheme();
  const insets = useSafeAreaInsets();
  const insetPadding = {
    paddingTop: insets.top,
    paddingHorizontal: Math.max(insets.left, insets.right),
  };
  return (
    <View style={[styles.screen, insetPadding]}>
      <TintedFill testID="screen-tint" color={colors.background} />
      {!isDark && (
        <LinearGradient
          // Thins the tint from 20% at the top to 4% at the bottom.
          colors={[applyOpacity(colors.base, 0), applyOpacity(colors.base, 0.8)]}
          style={StyleSheet.absoluteFill}
        />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
});
