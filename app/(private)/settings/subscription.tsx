import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { BenefitList } from '@/components/subscription/BenefitList';
import { BillingLinks } from '@/components/subscription/BillingLinks';
import { OutcomeNotice } from '@/components/subscription/OutcomeNotice';
import { PlanStatusCard } from '@/components/subscription/PlanStatusCard';
import { SubscriptionNotices } from '@/components/subscription/SubscriptionNotices';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Skeleton } from '@/components/ui/Skeleton';
import { FREE_BENEFITS, PLUS_BENEFITS } from '@/content/subscription';
import { useAppStore } from '@/hooks/useAppStore';
import { useBillingOutcome } from '@/hooks/useBillingOutcome';
import { useManageSubscription } from '@/hooks/useManageSubscription';
import { useSubscription } from '@/hooks/useSubscription';

function PrimaryAction(): ReactElement {
  const { hasPlus, phase } = useSubscription();
  const { pendingAction, checkSubscription } = useAppStore('paywall', (state) => state);
  const manageSubscription = useManageSubscription();

  if (hasPlus) {
    return (
      <Button
        label="Manage subscription"
        trailingIcon="open-outline"
        onPress={manageSubscription}
      />
    );
  }
  if (phase === 'unverified') {
    return (
      <Button
        label="Check again"
        icon="refresh"
        isLoading={pendingAction === 'check'}
        onPress={checkSubscription}
      />
    );
  }
  return <Button label="See Leeward Plus" onPress={() => router.navigate('/paywall')} />;
}

export default function SubscriptionScreen(): ReactElement {
  const { hasPlus, isLoading, phase } = useSubscription();
  const outcome = useBillingOutcome();
  const header = <Header title="Subscription" />;

  if (isLoading) {
    return (
      <Screen header={header}>
        <Skeleton />
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={
        <>
          {outcome && !hasPlus ? <OutcomeNotice outcome={outcome} /> : null}
          <PrimaryAction />
          <BillingLinks />
        </>
      }
    >
      <PlanStatusCard />
      {phase === 'trial' || phase === 'active' ? (
        <AppText variant="small" isMuted>
          To cancel, tap Manage subscription. Deleting the app doesn’t cancel your plan.
        </AppText>
      ) : null}
      <SubscriptionNotices />
      <SectionHeading title={hasPlus ? 'Included in your plan' : 'What Plus adds'} />
      <Card>
        <BenefitList benefits={PLUS_BENEFITS} />
      </Card>
      {hasPlus ? null : (
        <>
          <SectionHeading title="Always free" />
          <Card>
            <BenefitList benefits={FREE_BENEFITS} />
          </Card>
        </>
      )}
    </Screen>
  );
}
