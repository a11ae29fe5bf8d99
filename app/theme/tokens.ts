export const SPACING = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32};

export const RADII = {tight: 4, tile: 10, field: 14, card: 18, composer: 24, sheet: 26, round: 999};

export const MIN_TOUCH_SIZE = 44;
export const MAX_CONTENT_WIDTH = 720;
export const ANIMATION_DURATION_MS = 200;

/** Each name is both a file name and a PostScript name, so it resolves on Android and on iOS. */
export const FONTS = {
  regular: 'Inter-Regular',
  italic: 'Inter-Italic',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  semiboldItalic: 'Inter-SemiBoldItalic',
  bold: 'Inter-Bold',
  monospace: 'JetBrainsMono-Regular',
};

export const TYPOGRAPHY = {
  display: {fontFamily: FONTS.bold, fontSize: 30, lineHeight: 36, letterSpacing: -0.6},
  title: {fontFamily: FONTS.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.3},
  heading: {fontFamily: FONTS.semibold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2},
  body: {fontFamily: FONTS.regular, fontSize: 16, lineHeight: 24},
  bodyStrong: {fontFamily: FONTS.semibold, fontSize: 16, lineHeight: 22},
  label: {fontFamily: FONTS.semibold, fontSize: 15, lineHeight: 20},
  small: {fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20},
  smallStrong: {fontFamily: FONTS.semibold, fontSize: 14, lineHeight: 20},
  footnote: {fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18},
  caption: {fontFamily: FONTS.medium, fontSize: 12, lineHeight: 16},
};

export type TextVariant = keyof typeof TYPOGRAPHY;

/** The largest system font scale that text follows. */
export const MAX_FONT_SCALE = 2;
/** The limit for titles, and for text in bars that take space from the scrolling content. */
export const MAX_COMPACT_FONT_SCALE = 1.4;
