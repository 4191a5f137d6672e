import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { SosFlow } from '@/components/sos/SosFlow';

export { RouteErrorBoundary as ErrorBoundary } from '@/components/startup/RouteErrorBoundary';

export default function SosScreen(): ReactElement {
  const { launchId } = useLocalSearchParams<{ launchId?: string }>();
  return <SosFlow key={launchId} />;
}
