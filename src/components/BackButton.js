import { useNavigation } from '@react-navigation/native';
import { I18nManager, StyleSheet } from 'react-native';

import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { useTheme } from '../theme/ThemeProvider';
import { MIN_TOUCH_SIZE, RADII } from '../theme/tokens';

export function BackButton() {
  const navigation = useNavigation();
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label="Back"
      onPress={() => navigation.goBack()}
      style={[styles.button, { backgroundColor: colors.surface }]}
    >
      <Icon name={I18nManager.isRTL ? 'chevron-forward' : 'chevron-back'} size={22} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
