/** The episode count at which each Patterns card unlocks. */
export const PATTERN_UNLOCKS = {
  fingerprint: { title: 'Trigger fingerprint', episodeCount: 3 },
  timePattern: { title: 'Time pattern', episodeCount: 5 },
  resilience: { title: 'Resilience', episodeCount: 10 },
} as const;

/** A line needs two points. */
export const MOOD_LINE_UNLOCK = { title: 'Mood', checkInCount: 2 } as const;
