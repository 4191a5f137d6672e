import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { useServices } from '@/hooks/useServices';
import type { Plan } from '@/types/plan';

import { PlanForm } from './PlanForm';

interface NewPlanFormProps extends Pick<Plan, 'triggerCategory' | 'steps'> {
  title: string;
}

/** Stores nothing until Save, so an abandoned duplicate never replaces the plan in SOS. */
export function NewPlanForm({ title, triggerCategory, steps }: NewPlanFormProps): ReactElement {
  const { generateId } = useServices();
  const [id] = useState(generateId);

  return (
    <PlanForm
      title={title}
      plan={{ id, triggerCategory, steps, isStarter: false, updatedAt: null }}
      onSaved={() => router.dismissTo('/plans')}
    />
  );
}
