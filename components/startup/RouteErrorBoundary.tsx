import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';

import { FailureScreen } from './FailureScreen';

export function RouteErrorBoundary({ retry }: ErrorBoundaryProps): ReactElement {
  return <FailureScreen title="This screen didn’t open" onRetry={retry} />;
}
