import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { PLUS_BENEFITS } from '@/content/subscription';
import type { BillingPeriod } from '@/contract/entitlement';
import { getPurchaseLabel } from '@/domain/planOffer';
import { useAppStore } from '@/hooks/useAppStore';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { useSubscription } from '@/hooks/useSubscription';
import type { BillingOutcome } from '@/types/billing';

import { BenefitList } from './BenefitList';
import { BillingLinks } from './BillingLinks';
import { NoPricesCard } from './NoPricesCard';
import { OutcomeNotice } from './OutcomeNotice';
import { PaywallHeader } from './PaywallHeader';
import { PlanPicker } from './PlanPicker';

interface PaywallOfferProps {
  outcome: BillingOutcome | null;
}

export function PaywallOffer({ outcome }: PaywallOfferProps): ReactElement {
  const { plans, pendingAction, loadPlans, purchasePlan } = useAppStore(
    'paywall',
    (state) => state,
  );
  const { entitlement, phase } = useSubscription();
  const [selectedPeriod, setSelectedPeriod] = useState<BillingPeriod | null>(null);

  const availablePlans = plans.status === 'ready' ? plans.data : [];
  const selectedPlan =
    availablePlans.find(({ period }) => period === selectedPeriod) ?? availablePlans[0];
  const isLoading = plans.status === 'loading';
  // Where both do not fit, the price comes before the benefits, so that it shows with the button.
  const isCompact = useIsCompactLayout();

  useEffect(() => {
    void loadPlans();
  }, [loadPlans]);

  return (
    <Screen
      header={<PaywallHeader />}
      footer={
        <>
          {outcome ? <OutcomeNotice outcome={outcome} /> : null}
          {selectedPlan ? (
            <Button
              label={getPurchaseLabel(selectedPlan)}
              isLoading={pendingAction === 'purchase'}
              isDisabled={pendingAction === 'restore'}
              onPress={() => purchasePlan(selectedPlan.period)}
            />
          ) : (
            <Button
              label={isLoading ? 'Loading prices' : 'Retry'}
              icon="refresh"
              isLoading={isLoading}
              onPress={loadPlans}
            />
          )}
          <BillingLinks />
        </>
      }
    >
      <View>
        <AppText variant={isCompact ? 'title' : 'display'} role="heading">
          Leeward Plus
        </AppText>
        <AppText variant={isCompact ? 'small' : 'body'} isMuted>
          SOS, Breathing and the Drawer are always free.
        </AppText>
      </View>
      {phase === 'unverified' && entitlement !== null ? (
        <Notice
          icon="cloud-offline-outline"
          message="Couldn’t check your plan. If you’re still subscribed, Plus returns once you’re online."
        />
      ) : null}
      {isCompact ? null : <BenefitList benefits={PLUS_BENEFITS} />}
      {isLoading ? <Skeleton /> : null}
      {selectedPlan ? (
        <PlanPicker
          plans={availablePlans}
          selectedPlan={selectedPlan}
          onSelect={setSelectedPeriod}
        />
      ) : null}
      {!isLoading && !selectedPlan ? <NoPricesCard /> : null}
      {isCompact ? <BenefitList benefits={PLUS_BENEFITS} /> : null}
    </Screen>
  );
}
