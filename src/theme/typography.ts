// Each weight is its own family: with fontWeight set, Android falls back to the
// system font.
export const fonts = {
  regular: 'Nunito-Regular',
  bold: 'Nunito-Bold',
  extraBold: 'Nunito-ExtraBold',
  black: 'Nunito-Black',
} as const;

export const typography = {
  display: {fontFamily: fonts.black, fontSize: 28, lineHeight: 36},
  title: {fontFamily: fonts.extraBold, fontSize: 22, lineHeight: 28},
  heading: {fontFamily: fonts.extraBold, fontSize: 17, lineHeight: 23},
  input: {fontFamily: fonts.regular, fontSize: 17},
  strong: {fontFamily: fonts.extraBold, fontSize: 15, lineHeight: 21},
  body: {fontFamily: fonts.regular, fontSize: 15, lineHeight: 21},
  label: {fontFamily: fonts.bold, fontSize: 13, lineHeight: 18},
  caption: {fontFamily: fonts.regular, fontSize: 13, lineHeight: 18},
  overline: {
    fontFamily: fonts.extraBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
} as const;

export type TextVariant = keyof typeof typography;

export const MAX_FONT_SCALE = 2;
