import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { useTheme } from '../../theme/ThemeProvider';
import { LARGE_TEXT_MAX_SCALE, RADII } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Icon } from '../Icon';

export const CONNECTION_MESSAGE = 'Market needs a connection';

export function ConnectionBanner({ isRetrying, onRetry }) {
  const { colors } = useTheme();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(CONNECTION_MESSAGE);
  }, []);

  return (
    <View style={[styles.banner, { backgroundColor: colors.surface }]}>
      <Icon name="cloud-offline-outline" size={22} />
      <AppText maxFontSizeMultiplier={LARGE_TEXT_MAX_SCALE} style={styles.message}>
        {CONNECTION_MESSAGE}
      </AppText>
      <Button label="Retry" size="compact" isBusy={isRetrying} onPress={() => onRetry()} />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    marginBottom: 12,
    padding: 10,
    paddingStart: 14,
    borderRadius: RADII.card,
  },
  message: { flex: 1, fontSize: 15 },
});
