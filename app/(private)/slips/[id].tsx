import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { SlipForm } from '@/components/slips/SlipForm';
import { RecordLoader } from '@/components/ui/RecordLoader';
import { useAppStore } from '@/hooks/useAppStore';

export default function SlipScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const findSlip = useAppStore('permissionSlip', (state) => state.findSlip);

  return (
    <RecordLoader
      id={id}
      findRecord={findSlip}
      title="Your slip"
      icon="slips"
      missingTitle="This slip isn’t here"
    >
      {(slip) => <SlipForm slip={slip} />}
    </RecordLoader>
  );
}
