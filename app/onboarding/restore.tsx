import type { ReactElement } from 'react';

import { RestoreFlow } from '@/components/backup/RestoreFlow';
import { useAppStore } from '@/hooks/useAppStore';

export default function OnboardingRestoreScreen(): ReactElement {
  const saveProfile = useAppStore('profile', (state) => state.saveProfile);

  // The layout opens Home as soon as a profile exists, so it is saved only after the report.
  return <RestoreFlow finishLabel="Continue" onFinish={saveProfile} />;
}
