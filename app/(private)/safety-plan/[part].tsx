import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { PartForm } from '@/components/safetyPlan/PartForm';
import { SafetyPlanLoader } from '@/components/safetyPlan/SafetyPlanLoader';
import { useSnackbar } from '@/hooks/useSnackbar';
import { SAFETY_PLAN_PARTS } from '@/types/safetyPlan';
import { goBack } from '@/utils/navigation';

export default function SafetyPlanPartScreen(): ReactElement {
  const parameters = useLocalSearchParams<{ part: string }>();
  const showSnackbar = useSnackbar();
  const part = SAFETY_PLAN_PARTS.find((knownPart) => knownPart === parameters.part);

  function handleSaved(): void {
    goBack();
    showSnackbar('Safety plan saved');
  }

  if (part === undefined) {
    return <Redirect href="/safety-plan" />;
  }
  return (
    <SafetyPlanLoader>
      {(items) => (
        <PartForm key={part} part={part} items={items} submitLabel="Save" onSaved={handleSaved} />
      )}
    </SafetyPlanLoader>
  );
}
