import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { FocusedHeading } from '@/components/ui/FocusedHeading';
import { Screen } from '@/components/ui/Screen';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';
import { useSubscription } from '@/hooks/useSubscription';
import { goBack } from '@/utils/navigation';

import { PaywallHeader } from './PaywallHeader';
import { PlanStatusCard } from './PlanStatusCard';
import { TrialNotificationOffer } from './TrialNotificationOffer';

interface PaywallConfirmationProps {
  isRestored: boolean;
}

export function PaywallConfirmation({ isRestored }: PaywallConfirmationProps): ReactElement {
  const { phase } = useSubscription();
  const isShortScreen = useIsShortScreen();

  return (
    <Screen header={<PaywallHeader />} footer={<Button label="Continue" onPress={goBack} />}>
      <View>
        <FocusedHeading variant={isShortScreen ? 'title' : 'display'}>
          {isRestored ? 'Your plan is back' : 'Plus is yours'}
        </FocusedHeading>
        <AppText isMuted>Everything is open. Go at your own pace.</AppText>
      </View>
      {phase === 'trial' ? <TrialNotificationOffer /> : null}
      <PlanStatusCard />
    </Screen>
  );
}
