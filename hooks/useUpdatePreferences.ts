import type { Preferences } from '@/types/preferences';

import { useAppStore } from './useAppStore';
import { useSnackbar } from './useSnackbar';

/** Returns a function that changes preferences and reports a failed write in the snackbar. */
export function useUpdatePreferences(): (changes: Partial<Preferences>) => void {
  const updatePreferences = useAppStore('preferences', (state) => state.updatePreferences);
  const showSnackbar = useSnackbar();
  return (changes) => {
    updatePreferences(changes).catch(() => showSnackbar('That setting didn’t save. Try again.'));
  };
}
