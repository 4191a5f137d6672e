import { z } from 'zod';

export const preferencesSchema = z.object({
  textSize: z.enum(['small', 'medium', 'large']).default('medium'),
  appearance: z.enum(['system', 'light', 'dark']).default('system'),
  /** Null until the user chooses; the default then depends on the accessibility settings. */
  isAutoAdvanceEnabled: z.boolean().nullable().default(null),
  areHapticsEnabled: z.boolean().default(true),
  areNotificationsEnabled: z.boolean().default(true),
  isNotificationOfferDismissed: z.boolean().default(false),
  isAppLockEnabled: z.boolean().default(false),
  isAppSwitcherCoverEnabled: z.boolean().default(true),
});
export type Preferences = z.infer<typeof preferencesSchema>;
