import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { CONTENT_COLUMN, LARGE_TEXT_MAX_SCALE } from '../../../theme/tokens';

const FADE_TRANSITION = { transitionProperty: 'opacity', transitionDuration: 200 };

/** The prompt and the Spin button. Under the reveal card they fade out but keep their space. */
export function SpinControls({ phase, isLuckyColor, isCompact, onSpin }) {
  const isSpinning = phase === 'spinning';
  const isCovered = phase === 'revealing';
  return (
    <Animated.View style={[FADE_TRANSITION, { opacity: isCovered ? 0 : 1 }]}>
      <View
        aria-hidden={isCovered}
        style={[styles.controls, isCompact && styles.compact, isCovered && styles.covered]}
      >
        <View style={styles.prompt}>
          <AppText variant="heading" numberOfLines={1} adjustsFontSizeToFit>
            {isLuckyColor ? 'What’s your color today?' : 'Let the wheel decide'}
          </AppText>
          <AppText variant="secondary" maxFontSizeMultiplier={LARGE_TEXT_MAX_SCALE}>
            {isSpinning ? 'Take a slow breath…' : 'Tap Spin or flick the wheel'}
          </AppText>
        </View>
        <Button
          label={isSpinning ? 'Spinning…' : 'Spin'}
          testID="spin-button"
          aria-label="Spin"
          size="large"
          disabled={isSpinning}
          onPress={onSpin}
          style={styles.button}
        />
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  controls: { ...CONTENT_COLUMN, alignItems: 'center', gap: 32, paddingTop: 24, paddingBottom: 36 },
  compact: { gap: 12, paddingTop: 4, paddingBottom: 14 },
  covered: { pointerEvents: 'none' },
  prompt: { alignItems: 'center', gap: 4 },
  button: { width: '100%', maxWidth: 304 },
});
