import { ActivityIndicator, StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';

import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { useTheme } from '../theme/ThemeProvider';
import { LARGE_TEXT_MAX_SCALE, MIN_TOUCH_SIZE, RADII, TINT_TRANSITION } from '../theme/tokens';

const SIZES = {
  compact: { minHeight: MIN_TOUCH_SIZE, fontSize: 15 },
  regular: { minHeight: 52, fontSize: 16 },
  large: { minHeight: 64, fontSize: 20 },
};

// Each value is the name of a theme color.
const VARIANTS = {
  primary: { fill: 'accent', outline: 'accentOutline', content: 'onAccent' },
  secondary: { fill: 'fill', outline: 'fill', content: 'text' },
  surface: { fill: 'surface', outline: 'surface', content: 'text' },
  danger: { fill: 'danger', outline: 'danger', content: 'onDanger' },
};

/** A pill button. Use `secondary` on a surface, and `surface` on the background. */
export function Button({
  label,
  icon,
  variant = 'primary',
  size = 'regular',
  isBusy = false,
  disabled = false,
  ...touchableProps
}) {
  const { colors } = useTheme();
  const { minHeight, fontSize } = SIZES[size];
  const { fill, outline, content } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      {...touchableProps}
    >
      <Animated.View
        style={[
          styles.pill,
          { minHeight, backgroundColor: colors[fill], borderColor: colors[outline] },
          size === 'large' && { boxShadow: `0 10px 24px ${colors.accentShadow}` },
          variant === 'primary' && TINT_TRANSITION,
        ]}
      >
        {isBusy && <ActivityIndicator aria-hidden color={colors[content]} />}
        {icon && !isBusy && <Icon name={icon} size={fontSize + 3} color={colors[content]} />}
        <Animated.Text
          maxFontSizeMultiplier={LARGE_TEXT_MAX_SCALE}
          style={[
            styles.label,
            { fontSize, color: colors[content] },
            variant === 'primary' && TINT_TRANSITION,
          ]}
        >
          {label}
        </Animated.Text>
      </Animated.View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 16,
    paddingVertical: 6,
    borderRadius: RADII.pill,
    borderWidth: 1,
  },
  label: { flexShrink: 1, fontWeight: '700', textAlign: 'center' },
});
