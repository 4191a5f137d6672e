import { openSettings, openURL } from 'expo-linking';

import type { LinkOpener } from '@/types/device';

export const linkOpener: LinkOpener = {
  // canOpenURL is not consulted: it can report tel: as unsupported on a phone that can call.
  async openUrl(url) {
    await openURL(url);
  },
  openSystemSettings: openSettings,
};
