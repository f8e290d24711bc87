import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { CONFETTI_Z_INDEX } from '../../../components/effects/Celebration';
import { TintedFill } from '../../../components/TintedFill';
import { WheelThumbnail } from '../../../components/wheel/WheelThumbnail';
import { useTheme } from '../../../theme/ThemeProvider';
import { LARGE_TEXT_MAX_SCALE, MIN_TOUCH_SIZE, RADII } from '../../../theme/tokens';

export function WheelNameButton({ wheel }) {
  const { colors } = useTheme();
  return (
    <View style={styles.button}>
      <TintedFill color={colors.surface} style={styles.fill} />
      <WheelThumbnail options={wheel.options} size={26} />
      <AppText numberOfLines={1} maxFontSizeMultiplier={LARGE_TEXT_MAX_SCALE} style={styles.name}>
        {wheel.name}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    zIndex: CONFETTI_Z_INDEX + 1,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    maxWidth: '88%',
    minHeight: MIN_TOUCH_SIZE,
    marginTop: 12,
    paddingStart: 10,
    paddingEnd: 14,
  },
  fill: { borderRadius: RADII.pill },
  name: { flexShrink: 1, fontSize: 17, fontWeight: '700' },
});
