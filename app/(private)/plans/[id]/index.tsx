import type { ReactElement } from 'react';

import { PlanDetailView } from '@/components/plans/PlanDetailView';
import { PlanLoader } from '@/components/plans/PlanLoader';

export default function PlanScreen(): ReactElement {
  return <PlanLoader>{(detail) => <PlanDetailView {...detail} />}</PlanLoader>;
}
