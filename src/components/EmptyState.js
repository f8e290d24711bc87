import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';
import { LUCKY_COLOR_CONTENT } from '../domain/wheel';
import { useTheme } from '../theme/ThemeProvider';
import { RADII } from '../theme/tokens';
import { WheelThumbnail } from './wheel/WheelThumbnail';

/** A centered illustration and message. `action` is an optional `{ label, onPress }`. */
export function EmptyState({ icon, title, message, action }) {
  const { colors } = useTheme();
  const surface = { backgroundColor: colors.surface };
  return (
    <View style={styles.container}>
      <View style={[styles.illustration, surface, { boxShadow: `0 10px 28px ${colors.shadow}` }]}>
        <WheelThumbnail options={LUCKY_COLOR_CONTENT.options} size={116} />
        <View style={[styles.hub, surface]}>
          <Icon name={icon} size={30} />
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
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 6, padding: 24 },
  illustration: {
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: 18,
    padding: 7,
    borderRadius: RADII.pill,
  },
  hub: {
    position: 'absolute',
    width: 68,
    height: 68,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  text: { maxWidth: 300, textAlign: 'center' },
  button: { minWidth: 180, marginTop: 16 },
});
