import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  FadeOut,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { CONFETTI_Z_INDEX } from '../../../components/effects/Celebration';
import { Icon } from '../../../components/Icon';
import { Swatch } from '../../../components/Swatch';
import { applyOpacity, getTextColorOn } from '../../../domain/color';
import { countCodePoints } from '../../../domain/text';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useTheme } from '../../../theme/ThemeProvider';
import { CONTENT_COLUMN, GUTTER, RADII } from '../../../theme/tokens';

// The Effects setting has already accounted for reduce motion.
const reduceMotion = ReduceMotion.Never;
const CARD_DELAY_MS = 150;
const SWATCH_DELAY_MS = 240;
const FADE_TIMING = { duration: 160, reduceMotion };
const RISE_SPRING = { mass: 1, stiffness: 260, damping: 22, reduceMotion };
const SWATCH_SPRING = { mass: 1, stiffness: 320, damping: 17, reduceMotion };
const RISE_DISTANCE = 72;
const MAX_TITLE_SIZE_LENGTH = 12;

/** With effects, the card springs up and its swatch follows. Without, the card only fades in. */
function useEntranceStyles(hasEffects) {
  const opacity = useSharedValue(0);
  const offsetY = useSharedValue(hasEffects ? RISE_DISTANCE : 0);
  const swatchScale = useSharedValue(hasEffects ? 0.5 : 1);

  useEffect(() => {
    opacity.set(withDelay(CARD_DELAY_MS, withTiming(1, FADE_TIMING), reduceMotion));
    offsetY.set(withDelay(CARD_DELAY_MS, withSpring(0, RISE_SPRING), reduceMotion));
    swatchScale.set(withDelay(SWATCH_DELAY_MS, withSpring(1, SWATCH_SPRING), reduceMotion));
  }, [opacity, offsetY, swatchScale]);

  const cardStyle = useAnimatedStyle(() => ({
    opacity: opacity.get(),
    transform: [{ translateY: offsetY.get() }],
  }));
  const swatchStyle = useAnimatedStyle(() => ({ transform: [{ scale: swatchScale.get() }] }));
  return { cardStyle, swatchStyle };
}

export function RevealCard({ record, isLuckyColor, isCompact, hasEffects, onClose, onSpinAgain }) {
  const { colors } = useTheme();
  const { cardStyle, swatchStyle } = useEntranceStyles(hasEffects);
  const { optionLabel, colorHex } = record;
  const isLargeText = useIsLargeText();
  const isLongLabel = countCodePoints(optionLabel) > MAX_TITLE_SIZE_LENGTH;
  const swatchSize = isCompact ? 64 : 84;

  return (
    <Animated.View exiting={FadeOut.duration(140)} style={styles.position}>
      <Animated.View
        testID="reveal-card"
        style={[
          styles.card,
          isCompact && styles.compactCard,
          { backgroundColor: colors.surface, boxShadow: `0 12px 36px ${colors.shadow}` },
          cardStyle,
        ]}
      >
        <View accessible style={styles.result}>
          <Animated.View style={swatchStyle}>
            <Swatch
              colorHex={colorHex}
              size={swatchSize}
              style={{
                borderRadius: swatchSize * 0.28,
                boxShadow: `0 8px 20px ${applyOpacity(colorHex, 0.4)}`,
              }}
            >
              <Icon
                name="sparkles"
                size={swatchSize * 0.4}
                color={applyOpacity(getTextColorOn(colorHex), 0.8)}
              />
            </Swatch>
          </Animated.View>
          <View style={styles.texts}>
            <AppText variant="section" maxFontSizeMultiplier={1.2}>
              {isLuckyColor ? 'Your lucky color' : 'The wheel says'}
            </AppText>
            <AppText
              testID="reveal-label"
              variant={isLongLabel || isLargeText ? 'heading' : 'title'}
            >
              {optionLabel}
            </AppText>
            <Badge label={colorHex} />
          </View>
        </View>
        <View style={styles.actions}>
          <Button label="Close" variant="secondary" onPress={onClose} style={styles.button} />
          <Button
            label="Spin again"
            icon={isLargeText ? undefined : 'refresh'}
            onPress={onSpinAgain}
            style={styles.button}
          />
        </View>
      </Animated.View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  position: {
    ...CONTENT_COLUMN,
    position: 'absolute',
    bottom: GUTTER,
    zIndex: CONFETTI_Z_INDEX + 1,
  },
  card: { gap: 18, padding: 20, borderRadius: RADII.revealCard },
  compactCard: { gap: 10, padding: 14 },
  result: { flexDirection: 'row', alignItems: 'center', gap: 16 },
  texts: { flex: 1, gap: 3 },
  actions: { flexDirection: 'row', gap: 10 },
  button: { flexGrow: 1, flexShrink: 1 },
});
