import type { ReactElement } from 'react';

import { RestoreFlow } from '@/components/backup/RestoreFlow';
import { goBack } from '@/utils/navigation';

export default function RestoreScreen(): ReactElement {
  return <RestoreFlow finishLabel="Done" onFinish={async () => goBack()} />;
}
