import { createStore, type StoreApi } from 'zustand';

export interface SnackbarState {
  /** An object, so that showing the same text again restarts the timeout. */
  message: { text: string } | null;
  showSnackbar: (text: string) => void;
  hideSnackbar: () => void;
}

export function createSnackbarStore(): StoreApi<SnackbarState> {
  return createStore<SnackbarState>()((set) => ({
    message: null,
    showSnackbar: (text) => set({ message: { text } }),
    hideSnackbar: () => set({ message: null }),
  }));
}
