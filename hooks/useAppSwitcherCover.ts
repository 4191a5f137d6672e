import { useEffect } from 'react';

import { ignoreRejection } from '@/utils/promises';

import { useAppStore } from './useAppStore';
import { useServices } from './useServices';

export function useAppSwitcherCover(): void {
  const { appSwitcherCover } = useServices();
  const isEnabled = useAppStore(
    'preferences',
    ({ preferences }) => preferences.isAppSwitcherCoverEnabled || preferences.isAppLockEnabled,
  );
  const isAppActive = useAppStore('runtime', (state) => state.appStatus === 'active');

  // Android rejects the call while it has no activity, so it repeats on each foreground.
  useEffect(() => {
    if (isAppActive) {
      ignoreRejection(appSwitcherCover.setEnabled(isEnabled));
    }
  }, [appSwitcherCover, isAppActive, isEnabled]);
}
