import type { TextStyle } from 'react-native';

/** Each weight is its own family, because Android ignores `fontWeight` on a loaded font. */
export const fontFamilies = {
  light: 'Inter_300Light',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

const { light, medium, semibold, bold } = fontFamilies;

export const typography = {
  display: {
    fontFamily: light,
    fontSize: 56,
    lineHeight: 64,
    letterSpacing: -1.5,
    fontVariant: ['tabular-nums'],
  },
  hero: { fontFamily: bold, fontSize: 34, lineHeight: 40, letterSpacing: -0.8 },
  title: { fontFamily: bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  heading: { fontFamily: bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  subheading: { fontFamily: semibold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  bodyStrong: { fontFamily: semibold, fontSize: 15, lineHeight: 20, letterSpacing: -0.1 },
  body: { fontFamily: medium, fontSize: 15, lineHeight: 22, letterSpacing: -0.1 },
  label: { fontFamily: semibold, fontSize: 14, lineHeight: 18, letterSpacing: -0.1 },
  captionStrong: { fontFamily: semibold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: medium, fontSize: 13, lineHeight: 18 },
  footnote: { fontFamily: medium, fontSize: 11, lineHeight: 14 },
  overline: {
    fontFamily: bold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 1.5,
    textTransform: 'uppercase',
  },
  tab: {
    fontFamily: bold,
    fontSize: 10,
    lineHeight: 14,
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** Reading text doubles; text that is already large, or has a fixed width, grows less. */
export const maxFontScales: Record<TextVariant, number> = {
  display: 1.15,
  hero: 1.3,
  title: 1.4,
  heading: 1.6,
  subheading: 1.8,
  bodyStrong: 2,
  body: 2,
  label: 1.8,
  captionStrong: 2,
  caption: 2,
  footnote: 1.6,
  overline: 1.6,
  tab: 1.2,
};
