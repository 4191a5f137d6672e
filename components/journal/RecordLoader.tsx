import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { ResourceView } from '@/components/ui/ResourceView';
import { Screen } from '@/components/ui/Screen';
import { useRecord } from '@/hooks/useRecord';
import { goBack } from '@/utils/navigation';

interface RecordLoaderProps<Data> {
  /** The header's title until the record has loaded. */
  title: string;
  id: string;
  findRecord: (id: string) => Promise<Data | null>;
  children: (record: Data) => ReactElement;
}

/** Renders the loading, error and not-found screens of a route, and otherwise children. */
export function RecordLoader<Data>({
  title,
  id,
  findRecord,
  children,
}: RecordLoaderProps<Data>): ReactElement {
  const { resource, reload } = useRecord(findRecord, id);
  // A failed reload keeps the previous record, so that it cannot unmount a form and its input.
  const [retainedResource, setRetainedResource] = useState(resource);
  if (resource.status !== 'error' && resource !== retainedResource) {
    setRetainedResource(resource);
  }

  if (retainedResource.status === 'ready' && retainedResource.data !== null) {
    return children(retainedResource.data);
  }
  return (
    <Screen header={<Header title={title} />}>
      <ResourceView resource={resource} onRetry={reload}>
        {() => (
          <EmptyState
            icon="log"
            title="This is no longer here"
            message="It was removed from your journal."
            action={<Button label="Go back" onPress={goBack} />}
          />
        )}
      </ResourceView>
    </Screen>
  );
}
