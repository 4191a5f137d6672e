import { createContext, use } from 'react';

import { TEXT_VARIANTS, type TextVariant } from '@/constants/fonts';

const LARGE_TEXT_SCALE = 1.4;

/** The system font scale multiplied by the text size preference. */
export const TextScaleContext = createContext(1);

interface ScaledTextStyle {
  fontFamily: string;
  fontSize: number;
  lineHeight: number;
}

/** The result is already scaled, so its Text must set allowFontScaling to false. */
export function useTextStyle(variant: TextVariant, maxScale?: number): ScaledTextStyle {
  const { fontFamily, fontSize, lineHeight, maxScale: variantMaxScale } = TEXT_VARIANTS[variant];
  const scale = Math.min(use(TextScaleContext), maxScale ?? variantMaxScale);
  return { fontFamily, fontSize: fontSize * scale, lineHeight: Math.round(lineHeight * scale) };
}

/** Returns true when side-by-side content should stack. */
export function useIsLargeText(): boolean {
  return use(TextScaleContext) >= LARGE_TEXT_SCALE;
}
