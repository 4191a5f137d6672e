import { router } from 'expo-router';
import { useEffect } from 'react';

import { useAppStore } from './useAppStore';

export function useNotificationTaps(): void {
  const subscribeToTaps = useAppStore('notification', (state) => state.subscribeToTaps);
  useEffect(() => subscribeToTaps((route) => router.navigate(route)), [subscribeToTaps]);
}
