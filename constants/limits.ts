/** Maximum lengths in Unicode code points. */
export const TEXT_LIMITS = { line: 200, note: 2000, draft: 5000 } as const;

export const MAX_INTENSITY = 10;
export const MAX_PLAN_STEP_COUNT = 12;
export const PAGE_SIZE = 30;
