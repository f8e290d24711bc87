import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { WatchText } from './WatchText';
import { Swatch } from '../../src/components/Swatch';
import { applyOpacity, blendColors } from '../../src/domain/color';
import { estimateWidthEm } from '../../src/domain/labelLayout';
import { RADII } from '../../src/theme/tokens';

// The delay leaves time to see the pointer on the result's segment.
const ENTRANCE_ANIMATION = {
  animationName: { from: { opacity: 0 }, to: { opacity: 1 } },
  animationDelay: 500,
  animationDuration: 250,
  animationFillMode: 'backwards',
};
const LABEL_WIDTH = 0.86;
const MAX_LABEL_FONT_SIZE = 22;
const MIN_LABEL_FONT_SIZE = 13;

export function WatchResult({ record, syncStatus, screenSize }) {
  const { optionLabel, colorHex } = record;
  const labelWidth = LABEL_WIDTH * screenSize;
  const fittingFontSize = Math.min(MAX_LABEL_FONT_SIZE, labelWidth / estimateWidthEm(optionLabel));
  const isWrapped = fittingFontSize < MIN_LABEL_FONT_SIZE;
  const ringStyle = [styles.ring, { backgroundColor: applyOpacity(colorHex, 0.2) }];

  return (
    <Animated.View
      testID="watch-result"
      style={[
        styles.result,
        { backgroundColor: blendColors('#000000', colorHex, 0.2) },
        ENTRANCE_ANIMATION,
      ]}
    >
      <View style={ringStyle}>
        <View style={ringStyle}>
          <Swatch colorHex={colorHex} size={(isWrapped ? 0.16 : 0.27) * screenSize} />
        </View>
      </View>
      <WatchText
        testID="watch-result-label"
        variant="heading"
        fontSize={Math.max(MIN_LABEL_FONT_SIZE, fittingFontSize)}
        allowFontScaling={false}
        style={[styles.label, { width: labelWidth }]}
      >
        {optionLabel}
      </WatchText>
      <WatchText variant="secondary" fontSize={13}>
        Tap to spin again
      </WatchText>
      {/* The line keeps its height when empty, so an acknowledgement moves nothing. */}
      <WatchText variant="caption" fontSize={11} style={styles.syncStatus}>
        {syncStatus}
      </WatchText>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  result: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  ring: { padding: 7, borderRadius: RADII.pill },
  label: { marginTop: 5, marginBottom: 2 },
  syncStatus: { minHeight: 13, marginTop: 5 },
});
