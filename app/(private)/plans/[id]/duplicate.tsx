import type { ReactElement } from 'react';

import { NewPlanForm } from '@/components/plans/NewPlanForm';
import { PlanLoader } from '@/components/plans/PlanLoader';

export default function DuplicatePlanScreen(): ReactElement {
  return (
    <PlanLoader>
      {({ plan }) => (
        <NewPlanForm
          title="Duplicate plan"
          triggerCategory={plan.triggerCategory}
          steps={plan.steps}
        />
      )}
    </PlanLoader>
  );
}
