export const FONTS = {
  regular: 'Figtree_400Regular',
  semiBold: 'Figtree_600SemiBold',
  bold: 'Figtree_700Bold',
  serif: 'Fraunces_500Medium',
  serifSemiBold: 'Fraunces_600SemiBold',
} as const;

/** maxScale limits large variants, as both platforms do for their own titles. */
export const TEXT_VARIANTS = {
  hero: { fontFamily: FONTS.serifSemiBold, fontSize: 44, lineHeight: 52, maxScale: 1.1 },
  display: { fontFamily: FONTS.serifSemiBold, fontSize: 32, lineHeight: 39, maxScale: 1.25 },
  title: { fontFamily: FONTS.serifSemiBold, fontSize: 25, lineHeight: 31, maxScale: 1.5 },
  quote: { fontFamily: FONTS.serif, fontSize: 19, lineHeight: 26, maxScale: 1.8 },
  heading: { fontFamily: FONTS.bold, fontSize: 17, lineHeight: 23, maxScale: 2 },
  article: { fontFamily: FONTS.regular, fontSize: 18, lineHeight: 28, maxScale: 2 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 23, maxScale: 2 },
  bodyStrong: { fontFamily: FONTS.semiBold, fontSize: 16, lineHeight: 23, maxScale: 2 },
  small: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20, maxScale: 2 },
  smallStrong: { fontFamily: FONTS.semiBold, fontSize: 14, lineHeight: 20, maxScale: 2 },
  caption: { fontFamily: FONTS.semiBold, fontSize: 13, lineHeight: 17, maxScale: 2 },
} as const;

export type TextVariant = keyof typeof TEXT_VARIANTS;

export const TEXT_SIZE_SCALES = { small: 0.92, medium: 1, large: 1.18 } as const;

/** The scale limit for text in fixed bars, which must leave room for the scrolling content. */
export const FIXED_BAR_MAX_SCALE = 1.25;
