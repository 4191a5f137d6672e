import type { ReactElement } from 'react';

import { DefusionFlow } from '@/components/defusion/DefusionFlow';
import { useAppStore } from '@/hooks/useAppStore';

export { RouteErrorBoundary as ErrorBoundary } from '@/components/startup/RouteErrorBoundary';

export default function DefusionScreen(): ReactElement {
  const lockCount = useAppStore('lock', (state) => state.lockCount);
  // The key discards the typed thought when the app locks.
  return <DefusionFlow key={lockCount} />;
}
