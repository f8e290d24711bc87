import { useNavigation } from '@react-navigation/native';
import { I18nManager, StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { useTheme } from '../theme/ThemeProvider';
import { CONTENT_COLUMN, MIN_TOUCH_SIZE, RADII } from '../theme/tokens';

/** The Back button and title of a screen above the tabs. `children` is a trailing action. */
export function StackHeader({ title, children }) {
  const navigation = useNavigation();
  const { colors } = useTheme();
  return (
    <View style={styles.header}>
      <View style={styles.leading}>
        <Touchable
          aria-label="Back"
          onPress={() => navigation.goBack()}
          style={[styles.backButton, { backgroundColor: colors.surface }]}
        >
          <Icon name={I18nManager.isRTL ? 'chevron-forward' : 'chevron-back'} size={22} />
        </Touchable>
      </View>
      <AppText role="heading" variant="heading" maxFontSizeMultiplier={1.2} style={styles.title}>
        {title}
      </AppText>
      <View style={styles.trailing}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { ...CONTENT_COLUMN, flexDirection: 'row', alignItems: 'center', paddingVertical: 8 },
  leading: { flex: 1 },
  backButton: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  title: { fontSize: 17 },
  trailing: { flex: 1, alignItems: 'flex-end' },
});
