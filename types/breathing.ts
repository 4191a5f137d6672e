import { z } from 'zod';

export const PACE_IDS = ['4-4', '4-6', '4-7-8'] as const;
export type PaceId = (typeof PACE_IDS)[number];

export const SESSION_MINUTES = [1, 3, 5] as const;

export const breathingSettingsSchema = z.object({
  paceId: z.enum(PACE_IDS),
  sessionMinutes: z.literal(SESSION_MINUTES),
});
export type BreathingSettings = z.infer<typeof breathingSettingsSchema>;
