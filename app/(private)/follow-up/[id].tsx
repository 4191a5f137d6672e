import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { FollowUpFlow } from '@/components/followUp/FollowUpFlow';
import { RecordLoader } from '@/components/journal/RecordLoader';
import { useAppStore } from '@/hooks/useAppStore';

export default function FollowUpScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const findFollowUp = useAppStore('followUp', (state) => state.findFollowUp);

  return (
    <RecordLoader title="Looking back" id={id} findRecord={findFollowUp}>
      {(followUp) => <FollowUpFlow followUp={followUp} />}
    </RecordLoader>
  );
}
