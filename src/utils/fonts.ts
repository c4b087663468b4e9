/** Each name is that of a file in assets/fonts, and its PostScript name. */
export const fonts = {
  regular: 'Poppins-Regular',
  medium: 'Poppins-Medium',
  semiBold: 'Poppins-SemiBold',
  bold: 'Poppins-Bold',
  // The digits of Poppins differ in width, so a running time would jitter.
  figure: 'NunitoSans-SemiBold',
  figureBold: 'NunitoSans-ExtraBold',
} as const;

export const typography = {
  display: {fontFamily: fonts.bold, fontSize: 24, lineHeight: 34},
  title: {fontFamily: fonts.bold, fontSize: 18, lineHeight: 26},
  heading: {fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 24},
  action: {fontFamily: fonts.bold, fontSize: 14, lineHeight: 20},
  strong: {fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 20},
  value: {fontFamily: fonts.medium, fontSize: 14, lineHeight: 20},
  body: {fontFamily: fonts.regular, fontSize: 14, lineHeight: 21},
  label: {fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 18},
  small: {fontFamily: fonts.medium, fontSize: 12, lineHeight: 18},
  caption: {fontFamily: fonts.regular, fontSize: 12, lineHeight: 18},
} as const;

export type TextVariant = keyof typeof typography;
