import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { STANDARD_TRIAL_DAYS, STORES } from '@/content/subscription';
import { useServices } from '@/hooks/useServices';

export function NoPricesCard(): ReactElement {
  const storeName = STORES[useServices().billing.storeId].name;
  return (
    <Card tint="amber">
      <AppText variant="heading" role="heading">
        Prices didn’t load
      </AppText>
      <AppText variant="small">
        We couldn’t get them from {storeName}. Check your connection, then try again.
      </AppText>
      <AppText variant="smallStrong">
        First-time subscribers start with a {STANDARD_TRIAL_DAYS}-day free trial.
      </AppText>
    </Card>
  );
}
