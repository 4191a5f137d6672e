import { z } from 'zod';

export const TEXT_SIZES = ['small', 'medium', 'large'] as const;
export const APPEARANCES = ['system', 'light', 'dark'] as const;

export const preferencesSchema = z.object({
  textSize: z.enum(TEXT_SIZES).default('medium'),
  appearance: z.enum(APPEARANCES).default('system'),
  /** Null until the user chooses; the default then depends on the accessibility settings. */
  isAutoAdvanceEnabled: z.boolean().nullable().default(null),
  areHapticsEnabled: z.boolean().default(true),
  areNotificationsEnabled: z.boolean().default(true),
  isNotificationOfferDismissed: z.boolean().default(false),
  isAppLockEnabled: z.boolean().default(false),
  isAppSwitcherCoverEnabled: z.boolean().default(true),
});
export type Preferences = z.infer<typeof preferencesSchema>;
