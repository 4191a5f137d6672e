export const SPACING = { tiny: 4, small: 8, gap: 12, card: 16, page: 20, section: 24 } as const;

export const RADIUS = { control: 14, card: 16, sheet: 24, full: 999 } as const;

export const BUTTON_HEIGHT = 56;
export const MIN_TARGET_SIZE = 44;
const MAX_CONTENT_WIDTH = 600;

/** Centers content in a column that stays readable on a tablet. */
export const CONTENT_COLUMN = {
  width: '100%',
  maxWidth: MAX_CONTENT_WIDTH,
  alignSelf: 'center',
  paddingHorizontal: SPACING.page,
} as const;

export const TRANSITION_MS = 220;
