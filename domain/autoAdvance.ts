const LARGE_FONT_SCALE = 1.5;

interface AutoAdvanceInput {
  preference: boolean | null;
  isScreenReaderEnabled: boolean;
  fontScale: number;
}

/** An explicit preference wins. The default is off where reading a step takes longer. */
export function shouldAutoAdvance({
  preference,
  isScreenReaderEnabled,
  fontScale,
}: AutoAdvanceInput): boolean {
  return preference ?? (!isScreenReaderEnabled && fontScale < LARGE_FONT_SCALE);
}
