import { Platform } from 'react-native';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 28 } as const;
export const SCREEN_MARGIN = spacing.xl;
export const CARD_GAP = spacing.md;

export const radii = { picture: 16, field: 18, card: 22, sheet: 32, pill: 999 } as const;

export const MIN_TOUCH_SIZE = Platform.OS === 'android' ? 48 : 44;
export const BUTTON_HEIGHT = 56;
export const FADE_DURATION_MS = 200;

/** The limit on text scaling in bars and buttons, which cannot scroll. */
export const COMPACT_FONT_SCALE = 1.3;

// One family for each weight, because Android misrenders `fontWeight` with a custom font.
export const fontFamilies = {
  serif: 'YoungSerif_400Regular',
  regular: 'Figtree_400Regular',
  semibold: 'Figtree_600SemiBold',
} as const;

// Figures use Figtree, because Young Serif's numerals are old-style.
export const typography = {
  title: { fontFamily: fontFamilies.serif, fontSize: 30, lineHeight: 36 },
  heading: { fontFamily: fontFamilies.serif, fontSize: 21, lineHeight: 28 },
  quote: { fontFamily: fontFamilies.serif, fontSize: 18, lineHeight: 25 },
  lead: { fontFamily: fontFamilies.regular, fontSize: 18, lineHeight: 27 },
  body: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 23 },
  bodyStrong: { fontFamily: fontFamilies.semibold, fontSize: 16, lineHeight: 23 },
  button: { fontFamily: fontFamilies.semibold, fontSize: 17, lineHeight: 23 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 19 },
  captionStrong: { fontFamily: fontFamilies.semibold, fontSize: 14, lineHeight: 19 },
  footnote: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: fontFamilies.semibold, fontSize: 13, lineHeight: 18 },
  figure: { fontFamily: fontFamilies.semibold, fontSize: 26, lineHeight: 32 },
  figureLarge: { fontFamily: fontFamilies.semibold, fontSize: 44, lineHeight: 52 },
} as const;

export type TextVariant = keyof typeof typography;
