import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { SafetyPlanLoader } from '@/components/safetyPlan/SafetyPlanLoader';
import { SafetyPlanView } from '@/components/safetyPlan/SafetyPlanView';
import { TalkToSomeoneButton } from '@/components/safetyPlan/TalkToSomeoneButton';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';

export default function SafetyPlanScreen(): ReactElement {
  return (
    <SafetyPlanLoader>
      {(items) => (
        <Screen header={<Header title="Safety plan" />} footer={<TalkToSomeoneButton />}>
          {items.length > 0 ? (
            <SafetyPlanView items={items} />
          ) : (
            <EmptyState
              icon="safety"
              title="For the hardest nights"
              message="Six short questions, all optional, for times when you don’t feel safe. A therapist or doctor can go through them with you."
              action={
                <Button
                  label="Make my plan"
                  onPress={() => router.navigate('/safety-plan/setup')}
                />
              }
            />
          )}
        </Screen>
      )}
    </SafetyPlanLoader>
  );
}
