import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { useAsyncAction } from '@/hooks/useAsyncAction';

import { BlockingScreen } from './BlockingScreen';

interface FailureScreenProps {
  title: string;
  onRetry: () => Promise<void>;
}

export function FailureScreen({ title, onRetry }: FailureScreenProps): ReactElement {
  const retry = useAsyncAction(onRetry);
  return (
    <BlockingScreen
      title={title}
      message="Nothing has been changed or erased. SOS still works."
      actions={<Button label="Retry" onPress={retry.run} isLoading={retry.isPending} />}
    />
  );
}
