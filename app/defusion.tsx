import type { ReactElement } from 'react';

import { DefusionFlow } from '@/components/defusion/DefusionFlow';
import { useAppStore } from '@/hooks/useAppStore';

export { RouteErrorBoundary as ErrorBoundary } from '@/components/startup/RouteErrorBoundary';

export default function DefusionScreen(): ReactElement {
  const isLocked = useAppStore('lock', (state) => state.lockState === 'locked');
  // The key discards the typed thought when the app locks.
  return <DefusionFlow key={String(isLocked)} />;
}
