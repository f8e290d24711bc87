import { I18nManager, StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';

import { SettingRow } from './SettingRow';
import { areColorsClose, WHITE } from '../../../theme/createTheme';
import { useTheme } from '../../../theme/ThemeProvider';
import { RADII } from '../../../theme/tokens';

const THUMB_TRAVEL = I18nManager.isRTL ? -20 : 20;
const SWITCH_TRANSITION = {
  transitionProperty: ['backgroundColor', 'borderColor', 'transform'],
  transitionDuration: 180,
};

function getThumbColor({ accent, onAccent }) {
  return areColorsClose(WHITE, accent) ? onAccent : WHITE;
}

/** The native Switch cannot be outlined, so it would disappear under a white or black accent. */
export function SwitchRow({ isOn, onChange, ...rowProps }) {
  const { colors } = useTheme();
  const trackStyle = {
    backgroundColor: isOn ? colors.accent : colors.fill,
    borderColor: isOn ? colors.accentOutline : colors.placeholderText,
  };
  const thumbStyle = {
    backgroundColor: isOn ? getThumbColor(colors) : colors.placeholderText,
    transform: [{ translateX: isOn ? THUMB_TRAVEL : 0 }, { scale: isOn ? 1 : 0.7 }],
  };
  return (
    <SettingRow role="switch" aria-checked={isOn} onPress={() => onChange(!isOn)} {...rowProps}>
      <Animated.View style={[styles.track, SWITCH_TRANSITION, trackStyle]}>
        <Animated.View style={[styles.thumb, SWITCH_TRANSITION, thumbStyle]} />
      </Animated.View>
    </SettingRow>
  );
}

const styles = StyleSheet.create({
  track: { width: 52, padding: 2, borderWidth: 1, borderRadius: RADII.pill },
  thumb: {
    width: 26,
    height: 26,
    borderRadius: RADII.pill,
    boxShadow: '0 1px 3px rgba(0, 0, 0, 0.4)',
  },
});
