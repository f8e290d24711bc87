import { StyleSheet } from 'react-native';

import { WheelSwitcherSheet } from './WheelSwitcherSheet';
import { AppText } from '../../../components/AppText';
import { CONFETTI_Z_INDEX } from '../../../components/effects/Celebration';
import { Icon } from '../../../components/Icon';
import { useSheet } from '../../../components/sheet/SheetContext';
import { TintedFill } from '../../../components/TintedFill';
import { Touchable } from '../../../components/Touchable';
import { showWheelError } from '../../../components/useWheelCommands';
import { WheelThumbnail } from '../../../components/wheel/WheelThumbnail';
import { useTheme } from '../../../theme/ThemeProvider';
import { LARGE_TEXT_MAX_SCALE, MIN_TOUCH_SIZE, RADII } from '../../../theme/tokens';

export function WheelNameButton({ wheel, isSpinning }) {
  const { colors } = useTheme();
  const { openSheet } = useSheet();

  function openSwitcher() {
    if (isSpinning) showWheelError('spinning');
    else openSheet(<WheelSwitcherSheet />);
  }

  return (
    <Touchable
      aria-label={`${wheel.name}, switch wheel`}
      onPress={openSwitcher}
      style={styles.button}
    >
      <TintedFill color={colors.surface} style={styles.fill} />
      <WheelThumbnail options={wheel.options} size={26} />
      <AppText numberOfLines={1} maxFontSizeMultiplier={LARGE_TEXT_MAX_SCALE} style={styles.name}>
        {wheel.name}
      </AppText>
      <Icon name="chevron-down" size={16} />
    </Touchable>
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
