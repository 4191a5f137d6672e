import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { FollowUpFlow } from '@/components/followUp/FollowUpFlow';
import { RecordLoader } from '@/components/ui/RecordLoader';
import { useAppStore } from '@/hooks/useAppStore';

export default function FollowUpScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const findFollowUp = useAppStore('followUp', (state) => state.findFollowUp);

  return (
    <RecordLoader
      title="Looking back"
      id={id}
      findRecord={findFollowUp}
      icon="evidence"
      missingTitle="Nothing to answer here"
    >
      {(followUp) => <FollowUpFlow followUp={followUp} />}
    </RecordLoader>
  );
}
