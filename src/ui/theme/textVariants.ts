import type { TextStyle } from 'react-native';

/** Android ignores `fontWeight` for a font loaded at run time, so each weight is its own family. */
export const fontFamilies = {
  regular: 'Outfit_400Regular',
  medium: 'Outfit_500Medium',
  semibold: 'Outfit_600SemiBold',
  bold: 'Outfit_700Bold',
} as const;

export type FontWeight = keyof typeof fontFamilies;

const { regular, medium, semibold, bold } = fontFamilies;

export const textVariants = {
  largeTitle: { fontFamily: bold, fontSize: 34, lineHeight: 42, letterSpacing: -0.6 },
  title: { fontFamily: bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.3 },
  heading: { fontFamily: semibold, fontSize: 20, lineHeight: 27 },
  subheading: { fontFamily: semibold, fontSize: 18, lineHeight: 24 },
  bodyStrong: { fontFamily: semibold, fontSize: 16, lineHeight: 22 },
  bodyMedium: { fontFamily: medium, fontSize: 16, lineHeight: 22, letterSpacing: -0.1 },
  body: { fontFamily: regular, fontSize: 16, lineHeight: 23 },
  label: { fontFamily: medium, fontSize: 14, lineHeight: 19 },
  bodySmall: { fontFamily: regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  footnote: { fontFamily: regular, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textVariants;

export const MAX_FONT_SCALE = 2;

/** Header titles share a row with buttons and scale less, as in the system's own navigation bars. */
export const MAX_HEADER_FONT_SCALE = 1.35;
