import { I18nManager, StyleSheet, TextInput } from 'react-native';

import { useTheme } from '../theme/ThemeProvider';

export function AppTextInput({ style, ...inputProps }) {
  const { colors, isDark } = useTheme();
  return (
    <TextInput
      autoComplete="off"
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={2}
      placeholderTextColor={colors.placeholderText}
      cursorColor={colors.text}
      style={[styles.input, { color: colors.text }, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  // Unlike Text, a TextInput does not mirror 'left' in a right-to-left layout.
  input: {
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: 10,
    fontSize: 16,
    textAlign: I18nManager.isRTL ? 'right' : 'left',
  },
});
