import type { ReactElement } from 'react';

import { NewPlanForm } from '@/components/plans/NewPlanForm';
import { useAppStore } from '@/hooks/useAppStore';
import { selectAnswers } from '@/stores/profileStore';
import { CATEGORIES } from '@/types/episode';

export default function NewPlanScreen(): ReactElement {
  const firstTrigger = useAppStore('profile', (state) => selectAnswers(state).triggers[0]);

  return (
    <NewPlanForm
      title="Write a plan"
      triggerCategory={firstTrigger ?? CATEGORIES[0]}
      steps={['']}
    />
  );
}
