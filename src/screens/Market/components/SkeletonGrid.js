import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { CARD_CELL, CARD_ROW, CARD_THUMBNAIL_SIZE, CardFrame } from './CardFrame';
import { useAppSelector } from '../../../store/StoreContext';
import { useTheme } from '../../../theme/ThemeProvider';
import { RADII } from '../../../theme/tokens';

const PULSE_ANIMATION = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.7 } },
  animationDuration: 800,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
};

export function SkeletonGrid({ cardCount }) {
  const { colors } = useTheme();
  const isReduceMotionOn = useAppSelector((state) => state.isReduceMotionOn);
  const shapeStyle = { backgroundColor: colors.border, borderRadius: RADII.pill };
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading wheels"
      style={[styles.grid, !isReduceMotionOn && PULSE_ANIMATION]}
    >
      {Array.from({ length: cardCount }, (_, index) => (
        <View key={index} style={CARD_CELL}>
          <CardFrame
            coverColor={colors.fill}
            thumbnail={<View style={[shapeStyle, styles.thumbnail]} />}
          >
            <View style={[shapeStyle, styles.name]} />
            <View style={[shapeStyle, styles.detail]} />
          </CardFrame>
        </View>
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  grid: { ...CARD_ROW, flexWrap: 'wrap' },
  thumbnail: { width: CARD_THUMBNAIL_SIZE, height: CARD_THUMBNAIL_SIZE },
  name: { width: '75%', height: 12, marginVertical: 3 },
  detail: { width: '45%', height: 10, marginVertical: 5 },
});
