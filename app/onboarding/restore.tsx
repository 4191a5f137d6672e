import type { ReactElement } from 'react';

import { RestoreFlow } from '@/components/backup/RestoreFlow';
import { useAppStore } from '@/hooks/useAppStore';
import type { Profile } from '@/types/profile';
import { ignoreRejection } from '@/utils/promises';

export default function OnboardingRestoreScreen(): ReactElement {
  const saveProfile = useAppStore('profile', (state) => state.saveProfile);
  const snoozeOffer = useAppStore('backup', (state) => state.snoozeOffer);

  // The layout opens Home as soon as a profile exists, so it is saved only after the report.
  function handleFinish(profile: Profile): Promise<void> {
    ignoreRejection(snoozeOffer());
    return saveProfile(profile);
  }

  return <RestoreFlow finishLabel="Continue" onFinish={handleFinish} />;
}
