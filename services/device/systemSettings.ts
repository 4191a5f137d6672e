import type { Day } from 'date-fns';
import { getCalendars, getLocales } from 'expo-localization';
import { PixelRatio } from 'react-native';

import type { SystemSettings } from '@/types/device';

export function getSystemSettings(): SystemSettings {
  const [locale] = getLocales();
  const [calendar] = getCalendars();
  return {
    fontScale: PixelRatio.getFontScale(),
    regionCode: locale.regionCode,
    // expo-localization numbers Sunday as 1, and date-fns as 0.
    weekStartsOn: ((calendar.firstWeekday ?? 1) - 1) as Day,
    uses24HourClock: calendar.uses24hourClock ?? false,
  };
}
