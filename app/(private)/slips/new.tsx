import { useState, type ReactElement } from 'react';

import { SlipForm } from '@/components/slips/SlipForm';
import { useServices } from '@/hooks/useServices';
import type { PermissionSlip } from '@/types/permissionSlip';

export default function NewSlipScreen(): ReactElement {
  const { clock, generateId } = useServices();
  const [slip] = useState<PermissionSlip>(() => ({
    id: generateId(),
    text: '',
    usedCount: 0,
    createdAt: clock.getNow().toISOString(),
  }));

  return <SlipForm slip={slip} isNew />;
}
