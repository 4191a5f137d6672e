import { useIsFocused } from 'expo-router';
import { createContext, use } from 'react';

import { useAppStore } from './useAppStore';

/** True for the screens that stay mounted behind the lock screen. */
export const ScreenHiddenContext = createContext(false);

export function useIsScreenVisible(): boolean {
  const isHidden = use(ScreenHiddenContext);
  return useIsFocused() && !isHidden;
}

/** Returns true while the screen is visible and the app is in the foreground. */
export function useIsScreenActive(): boolean {
  const isAppActive = useAppStore('runtime', (state) => state.appStatus === 'active');
  return useIsScreenVisible() && isAppActive;
}
