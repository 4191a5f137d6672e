import type { Unsubscribe } from './device';

/** The SOS item in the menu of the app icon. */
export interface QuickActions {
  registerSosAction(): Promise<void>;
  /** Calls listener once per selection, including the selection that launched the app. */
  subscribeToSosAction(listener: () => void): Unsubscribe;
}
