import { useCallback, useEffect, useState } from 'react';

import { useIsScreenVisible } from './useScreenVisibility';

type FindRecord<Data> = (id: string) => Promise<Data | null>;

/**
 * Wraps findRecord to keep returning a deleted record while the screen stays visible. A screen
 * that deletes its own record would otherwise show "not found" just before it closes.
 */
export function useRetainedRecords<Data>(findRecord: FindRecord<Data>): FindRecord<Data> {
  const isVisible = useIsScreenVisible();
  const [recordsById] = useState(() => new Map<string, Data | null>());

  useEffect(() => recordsById.clear(), [isVisible, recordsById]);

  return useCallback(
    async (id) => {
      const record = (await findRecord(id)) ?? recordsById.get(id) ?? null;
      recordsById.set(id, record);
      return record;
    },
    [findRecord, recordsById],
  );
}
