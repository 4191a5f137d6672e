import type { ReactElement } from 'react';

import { useLastReadyResource } from '@/hooks/useLastReadyResource';
import { useRecord } from '@/hooks/useRecord';
import { useRetainedRecords } from '@/hooks/useRetainedRecords';
import type { FeatureIconName } from '@/types/icons';
import { goBack } from '@/utils/navigation';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Header } from './Header';
import { ResourceView } from './ResourceView';
import { Screen } from './Screen';

interface RecordLoaderProps<Data> {
  id: string;
  /** Must keep its identity, as a store action does. */
  findRecord: (id: string) => Promise<Data | null>;
  /** The header's title while there is no record. */
  title: string;
  icon: FeatureIconName;
  missingTitle: string;
  children: (record: Data) => ReactElement;
}

/** Renders the screen that children returns, or a loading, error or not-found screen. */
export function RecordLoader<Data>({
  id,
  findRecord,
  title,
  icon,
  missingTitle,
  children,
}: RecordLoaderProps<Data>): ReactElement {
  const { resource, reload } = useRecord(useRetainedRecords(findRecord), id);
  const record = useLastReadyResource(resource);

  if (record.status === 'ready' && record.data !== null) {
    return children(record.data);
  }
  return (
    <Screen header={<Header title={title} />}>
      <ResourceView resource={record} onRetry={reload}>
        {() => (
          <EmptyState
            icon={icon}
            title={missingTitle}
            message="It may have been deleted."
            action={<Button label="Go back" variant="secondary" onPress={goBack} />}
          />
        )}
      </ResourceView>
    </Screen>
  );
}
