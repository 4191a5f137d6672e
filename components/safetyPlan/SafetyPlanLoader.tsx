import type { ReactElement } from 'react';

import { Header } from '@/components/ui/Header';
import { ResourceView } from '@/components/ui/ResourceView';
import { Screen } from '@/components/ui/Screen';
import { useAppStore } from '@/hooks/useAppStore';
import { useLastReadyResource } from '@/hooks/useLastReadyResource';
import { useReload } from '@/hooks/useReload';
import type { SafetyPlanItem } from '@/types/safetyPlan';

import { TalkToSomeoneButton } from './TalkToSomeoneButton';

interface SafetyPlanLoaderProps {
  children: (items: SafetyPlanItem[]) => ReactElement;
}

/** Renders the screen that children returns. Until then, the crisis lines stay one tap away. */
export function SafetyPlanLoader({ children }: SafetyPlanLoaderProps): ReactElement {
  const loadItems = useAppStore('safetyPlan', (state) => state.loadItems);
  const items = useLastReadyResource(useAppStore('safetyPlan', (state) => state.items));
  useReload(loadItems);

  if (items.status === 'ready') {
    return children(items.data);
  }
  return (
    <Screen header={<Header title="Safety plan" />} footer={<TalkToSomeoneButton />}>
      <ResourceView resource={items} onRetry={loadItems}>
        {() => null}
      </ResourceView>
    </Screen>
  );
}
