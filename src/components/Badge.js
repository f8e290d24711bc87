import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { useTheme } from '../theme/ThemeProvider';
import { LARGE_TEXT_MAX_SCALE, RADII } from '../theme/tokens';

export function Badge({ label, isProminent = false }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: isProminent ? colors.text : colors.fill }]}>
      <AppText
        variant="caption"
        color={isProminent ? colors.base : colors.secondaryText}
        isNumeric
        maxFontSizeMultiplier={LARGE_TEXT_MAX_SCALE}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    paddingHorizontal: 9,
    paddingVertical: 3,
    borderRadius: RADII.pill,
  },
});
