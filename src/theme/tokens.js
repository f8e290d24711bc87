export const GUTTER = 16;
export const MAX_CONTENT_WIDTH = 520;
export const MIN_TOUCH_SIZE = 44;

export const RADII = { field: 14, card: 18, sheet: 24, revealCard: 28, pill: 999 };

export const TYPOGRAPHY = {
  title: { fontSize: 28, fontWeight: '800', letterSpacing: -0.5 },
  heading: { fontSize: 20, fontWeight: '700', letterSpacing: -0.2 },
  row: { fontSize: 16, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 22 },
  secondary: { fontSize: 14, lineHeight: 20 },
  caption: { fontSize: 12, fontWeight: '600' },
  section: { fontSize: 12, fontWeight: '600', letterSpacing: 0.8, textTransform: 'uppercase' },
};

/** Caps the system font scale for text that is already large, or that sits in a fixed bar. */
export const LARGE_TEXT_MAX_SCALE = 1.4;

/** A centered column with gutters, for the content of a screen or a list. */
export const CONTENT_COLUMN = {
  width: '100%',
  maxWidth: MAX_CONTENT_WIDTH + 2 * GUTTER,
  alignSelf: 'center',
  paddingHorizontal: GUTTER,
};

/** Added to the style of a Reanimated component, blends its colors when the accent changes. */
export const TINT_TRANSITION = {
  transitionProperty: ['backgroundColor', 'borderColor', 'boxShadow', 'color'],
  transitionDuration: 600,
  transitionTimingFunction: 'ease-out',
};
