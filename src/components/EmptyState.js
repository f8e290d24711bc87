import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';
import { LUCKY_COLOR_CONTENT } from '../domain/wheel';
import { useIsCompactHeight } from '../hooks/useIsCompactHeight';
import { useTheme } from '../theme/ThemeProvider';
import { RADII } from '../theme/tokens';
import { WheelThumbnail } from './wheel/WheelThumbnail';

/** A centered illustration and message. `action` is an optional `{ label, onPress }`. */
export function EmptyState({ icon, title, message, action }) {
  const { colors } = useTheme();
  const wheelSize = useIsCompactHeight() ? 76 : 116;
  const hubSize = Math.round(wheelSize * 0.58);
  const surface = { backgroundColor: colors.surface };
  return (
    <View style={styles.container}>
      <View style={[styles.illustration, surface, { boxShadow: `0 10px 28px ${colors.shadow}` }]}>
        <WheelThumbnail options={LUCKY_COLOR_CONTENT.options} size={wheelSize} />
        <View style={[styles.hub, surface, { width: hubSize, height: hubSize }]}>
          <Icon name={icon} size={Math.round(hubSize * 0.46)} />
        </View>
      </View>
      <AppText role="heading" variant="heading" style={styles.text}>
        {title}
      </AppText>
      <AppText variant="body" style={styles.text}>
        {message}
      </AppText>
      {action && <Button label={action.label} onPress={action.onPress} style={styles.button} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 24,
    paddingVertical: 12,
  },
  illustration: {
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: 18,
    padding: 7,
    borderRadius: RADII.pill,
  },
  hub: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  text: { maxWidth: 300, textAlign: 'center' },
  button: { minWidth: 180, marginTop: 16 },
});
