import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { PERIOD_TEXTS } from '@/content/subscription';
import { useSubscription } from '@/hooks/useSubscription';

import { PlusIcon } from './PlusIcon';

export function SubscriptionCard(): ReactElement {
  const { entitlement, hasPlus, headline, isLoading } = useSubscription();
  const plan = hasPlus ? entitlement?.plan : null;

  return (
    <ListCard>
      <ListRow
        title={plan ? `Leeward Plus · ${PERIOD_TEXTS[plan].label}` : 'Leeward Plus'}
        subtitle={isLoading ? 'Checking your plan…' : headline}
        leading={<PlusIcon />}
        onPress={() => router.navigate('/settings/subscription')}
      />
    </ListCard>
  );
}
