/** PostScript names. The family selects the weight, so styles omit `fontWeight`. */
export const FONTS = {
  regular: 'Pretendard-Regular',
  medium: 'Pretendard-Medium',
  semiBold: 'Pretendard-SemiBold',
  bold: 'Pretendard-Bold',
} as const;

export type FontWeight = keyof typeof FONTS;

export const TEXT_VARIANTS = {
  distance: {
    fontFamily: FONTS.bold,
    fontSize: 60,
    lineHeight: 64,
    letterSpacing: -2,
  },
  largeTitle: {
    fontFamily: FONTS.bold,
    fontSize: 32,
    lineHeight: 38,
    letterSpacing: -0.6,
  },
  title: {
    fontFamily: FONTS.bold,
    fontSize: 22,
    lineHeight: 28,
    letterSpacing: -0.3,
  },
  headline: {fontFamily: FONTS.semiBold, fontSize: 17, lineHeight: 22},
  body: {fontFamily: FONTS.medium, fontSize: 16, lineHeight: 22},
  secondary: {fontFamily: FONTS.medium, fontSize: 15, lineHeight: 21},
  caption: {fontFamily: FONTS.medium, fontSize: 13, lineHeight: 18},
  badge: {fontFamily: FONTS.semiBold, fontSize: 12, lineHeight: 16},
} as const;

export type TextVariant = keyof typeof TEXT_VARIANTS;

/** Upper bound on the system text scale. */
export const MAX_FONT_SCALE = 1.6;
