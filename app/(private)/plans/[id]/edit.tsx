import type { ReactElement } from 'react';

import { PlanForm } from '@/components/plans/PlanForm';
import { PlanLoader } from '@/components/plans/PlanLoader';
import { goBack } from '@/utils/navigation';

export default function EditPlanScreen(): ReactElement {
  return (
    <PlanLoader>
      {({ plan }) => <PlanForm title="Edit plan" plan={plan} onSaved={goBack} />}
    </PlanLoader>
  );
}
