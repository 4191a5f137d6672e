import { AppState, BackHandler } from 'react-native';

import type { AppLifecycle } from '@/types/device';

export const appLifecycle: AppLifecycle = {
  subscribeToStatus(listener) {
    const subscription = AppState.addEventListener('change', (status) => {
      listener(status === 'active' || status === 'background' ? status : 'inactive');
    });
    return () => subscription.remove();
  },
  subscribeToBackPress(listener) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      listener();
      return true;
    });
    return () => subscription.remove();
  },
};
