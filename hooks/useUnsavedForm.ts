import { useEffect, useRef, useState } from 'react';

import type { UnsavedForm } from '@/types/unsavedForm';
import { ignoreRejection } from '@/utils/promises';

import { useAppStore } from './useAppStore';
import { useIsUnlocked } from './useIsUnlocked';

interface UnsavedFormResult<Values> {
  values: Values;
  updateValues: (changes: Partial<Values>) => void;
  /** Removes the stored copy after the real save or a discard. */
  deleteStoredValues: () => void;
}

/**
 * Holds a form's values and mirrors each change to the database. The mirror is best effort: the
 * values stay on screen when it fails, and the real save reports its own error. form must keep
 * its identity between renders.
 */
export function useUnsavedForm<Values extends object>(
  form: UnsavedForm<Values>,
): UnsavedFormResult<Values> {
  const { readValues, writeValues, deleteValues } = useAppStore('unsavedForm', (state) => state);
  const isUnlocked = useIsUnlocked();
  const [values, setValues] = useState(form.initialValues);
  const hasEditsRef = useRef(false);

  useEffect(() => {
    async function restoreValues(): Promise<void> {
      const storedValues = await readValues(form);
      if (storedValues !== null && !hasEditsRef.current) {
        setValues(storedValues);
      }
    }
    if (isUnlocked) {
      ignoreRejection(restoreValues());
    }
  }, [form, isUnlocked, readValues]);

  return {
    values,
    updateValues(changes) {
      const nextValues = { ...values, ...changes };
      hasEditsRef.current = true;
      setValues(nextValues);
      ignoreRejection(writeValues(form.id, nextValues));
    },
    deleteStoredValues: () => ignoreRejection(deleteValues(form.id)),
  };
}
