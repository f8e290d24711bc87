import { memo, useMemo } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { getTextColorOn } from '../../domain/color';
import { layOutLabel, LINE_HEIGHT_EM } from '../../domain/labelLayout';
import { getSegmentDegrees } from '../../domain/spin';
import { LABEL_OUTER_RADIUS } from '../../domain/wheelGeometry';

/** A radial label. It is native text because the system's fallback fonts cover every script. */
export const WheelLabel = memo(function WheelLabel({
  label,
  colorHex,
  index,
  optionCount,
  radius,
  isFlipped,
}) {
  const layout = useMemo(() => layOutLabel(label, optionCount), [label, optionCount]);
  const fontSize = layout.fontSize * radius;
  const lineHeight = fontSize * LINE_HEIGHT_EM;
  const width = layout.width * radius;
  const boxStyle = {
    left: radius - width / 2,
    top: radius - (layout.lines.length * lineHeight) / 2,
    width,
    alignItems: isFlipped ? 'flex-start' : 'flex-end',
    transform: [
      { rotate: `${index * getSegmentDegrees(optionCount) - 90}deg` },
      { translateX: LABEL_OUTER_RADIUS * radius - width / 2 },
      { rotate: isFlipped ? '180deg' : '0deg' },
    ],
  };
  const lineStyle = {
    // Wider than the box: a font that exceeds the width estimate overflows inward, uncut.
    width: radius,
    maxWidth: radius,
    textAlign: isFlipped ? 'left' : 'right',
    fontSize,
    lineHeight,
    color: getTextColorOn(colorHex),
  };
  return (
    <View testID="wheel-label" style={[styles.box, boxStyle]}>
      {layout.lines.map((line, lineIndex) => (
        <Text
          key={lineIndex}
          allowFontScaling={false}
          numberOfLines={1}
          style={[styles.line, lineStyle]}
        >
          {line}
        </Text>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  box: { position: 'absolute' },
  line: { fontWeight: '700', includeFontPadding: false },
});
