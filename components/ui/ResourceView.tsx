import type { ReactNode } from 'react';

import type { Resource } from '@/types/resource';

import { ErrorState } from './ErrorState';
import { Skeleton } from './Skeleton';

interface ResourceViewProps<Data> {
  resource: Resource<Data>;
  onRetry: () => void;
  children: (data: Data) => ReactNode;
}

export function ResourceView<Data>({
  resource,
  onRetry,
  children,
}: ResourceViewProps<Data>): ReactNode {
  if (resource.status === 'loading') {
    return <Skeleton />;
  }
  if (resource.status === 'error') {
    return <ErrorState onRetry={onRetry} />;
  }
  return children(resource.data);
}
