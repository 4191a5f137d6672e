import { useMemo, useState } from 'react';

import { createResourceLoader, LOADING } from '@/stores/resource';
import type { Resource } from '@/types/resource';

import { useReload } from './useReload';

interface RecordResult<Data> {
  resource: Resource<Data>;
  reload: () => Promise<void>;
}

/** Loads the record of a detail screen. findRecord must keep its identity, as a store action does. */
export function useRecord<Id, Data>(
  findRecord: (id: Id) => Promise<Data>,
  id: Id,
): RecordResult<Data> {
  const [result, setResult] = useState<{ id: Id; resource: Resource<Data> }>({
    id,
    resource: LOADING,
  });
  const reload = useMemo(
    () =>
      createResourceLoader(
        () => findRecord(id),
        (resource) => setResult({ id, resource }),
      ),
    [findRecord, id],
  );
  useReload(reload);
  return { resource: result.id === id ? result.resource : LOADING, reload };
}
