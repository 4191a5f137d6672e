import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Disclaimer } from '@/components/profile/Disclaimer';
import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { ErrorNotice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { useAppStore } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';

export default function DisclaimerScreen(): ReactElement {
  const completion = useAsyncAction(useAppStore('profile', (state) => state.completeOnboarding));

  return (
    <Screen
      header={<Header title="Before you start" />}
      footer={
        <>
          {completion.hasFailed ? <ErrorNotice /> : null}
          <Button label="I understand" onPress={completion.run} isLoading={completion.isPending} />
        </>
      }
    >
      <Disclaimer />
      <Button
        label="See crisis lines"
        variant="secondary"
        icon="call-outline"
        onPress={() => router.navigate('/crisis')}
      />
    </Screen>
  );
}
