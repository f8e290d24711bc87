import { AppText } from '../../src/components/AppText';

// The largest font setting of Wear OS.
const MAX_FONT_SCALE = 1.24;

export function WatchText({ fontSize, style, ...textProps }) {
  return (
    <AppText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[{ fontSize, lineHeight: Math.round(fontSize * 1.2), textAlign: 'center' }, style]}
      {...textProps}
    />
  );
}
