import type { AppLifecycle, AppStatus } from '@/types/device';

import { createEmitter } from './emitter';

export interface FakeAppLifecycle extends AppLifecycle {
  setStatus(status: AppStatus): void;
  pressBack(): void;
}

export function createFakeAppLifecycle(): FakeAppLifecycle {
  const statusChanges = createEmitter<AppStatus>();
  const backPresses = createEmitter();
  return {
    subscribeToStatus: statusChanges.subscribe,
    subscribeToBackPress: backPresses.subscribe,
    setStatus: statusChanges.emit,
    pressBack: backPresses.emit,
  };
}
