import { useAppStore } from './useAppStore';

export function useSnackbar(): (text: string) => void {
  return useAppStore('snackbar', (state) => state.showSnackbar);
}
