import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { RecordLoader } from '@/components/ui/RecordLoader';
import type { PlanDetail } from '@/domain/plan';
import { useAppStore } from '@/hooks/useAppStore';

interface PlanLoaderProps {
  children: (detail: PlanDetail) => ReactElement;
}

/** Loads the plan that the route's id parameter names. */
export function PlanLoader({ children }: PlanLoaderProps): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const findPlanDetail = useAppStore('plan', (state) => state.findPlanDetail);

  return (
    <RecordLoader
      id={id}
      findRecord={findPlanDetail}
      title="Your plan"
      icon="plans"
      missingTitle="This plan isn’t here"
    >
      {children}
    </RecordLoader>
  );
}
