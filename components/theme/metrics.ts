import type { TextStyle } from 'react-native';

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const RADIUS = { small: 11, control: 14, button: 16, card: 18, sheet: 24, pill: 99 } as const;

export const MIN_TOUCH_SIZE = 44;
export const CONTROL_HEIGHT = 52;
export const MAX_CONTENT_WIDTH = 680;

/** Lets the last row of a list scroll clear of a snackbar or a floating toolbar. */
export const LIST_BOTTOM_PADDING = 88;

/** Caps the text size in bars, buttons and table cells whose text must stay on one line. */
export const MAX_CHROME_FONT_SCALE = 1.35;

export const TEXT_STYLES = {
  display: { fontSize: 44, lineHeight: 50, fontWeight: '700', letterSpacing: -1.2 },
  largeTitle: { fontSize: 32, lineHeight: 40, fontWeight: '700', letterSpacing: -0.8 },
  title: { fontSize: 21, lineHeight: 27, fontWeight: '700', letterSpacing: -0.4 },
  headline: { fontSize: 17, lineHeight: 22, fontWeight: '600', letterSpacing: -0.2 },
  button: { fontSize: 16, lineHeight: 22, fontWeight: '600', letterSpacing: 0 },
  bodyStrong: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 20 },
  captionStrong: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18 },
  tileLabel: { fontSize: 12.5, lineHeight: 14, fontWeight: '600', letterSpacing: -0.15 },
  tileFigure: { fontSize: 13, lineHeight: 15, fontWeight: '700', letterSpacing: -0.2 },
  footnote: { fontSize: 11, lineHeight: 14, fontWeight: '500' },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;
