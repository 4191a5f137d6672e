import type { StoreApi } from 'zustand';

import { createFakeApi, type FakeApi } from './api';
import { createFakeAppLifecycle, type FakeAppLifecycle } from './appLifecycle';
import { createFakeBilling, type FakeBilling } from './billing';
import { createFakeClock, type FakeClock } from './clock';
import { createFakeDevice, type FakeDevice } from './device';
import { createFaultStore, type FaultStore } from './faults';
import { createFakeFileTransfer, type FakeFileTransfer } from './fileTransfer';
import { createFakeNotifier, type FakeNotifier } from './notifier';
import { createFakePhotoPicker, type FakePhotoPicker } from './photoPicker';
import { createFakePhotoStorage, type FakePhotoStorage } from './photoStorage';
import { createFakeQuickActions, type FakeQuickActions } from './quickActions';
import { createFakeTokenStorage, type FakeTokenStorage } from './tokenStorage';

export interface Fakes {
  faults: FaultStore;
  clock: FakeClock;
  notifier: FakeNotifier;
  billing: FakeBilling;
  api: FakeApi;
  appLifecycle: FakeAppLifecycle;
  device: FakeDevice;
  tokenStorage: FakeTokenStorage;
  photoStorage: FakePhotoStorage;
  photoPicker: FakePhotoPicker;
  fileTransfer: FakeFileTransfer;
  quickActions: FakeQuickActions;
}

export function createFakes(): Fakes {
  const faults = createFaultStore();
  const clock = createFakeClock();
  return {
    faults,
    clock,
    notifier: createFakeNotifier(clock),
    billing: createFakeBilling(clock, faults),
    api: createFakeApi(clock, faults),
    appLifecycle: createFakeAppLifecycle(),
    device: createFakeDevice(),
    tokenStorage: createFakeTokenStorage(),
    photoStorage: createFakePhotoStorage(),
    photoPicker: createFakePhotoPicker(),
    fileTransfer: createFakeFileTransfer(),
    quickActions: createFakeQuickActions(),
  };
}

/** Returns the state that a real phone keeps when the app restarts. */
export function getPersistentStates(fakes: Fakes): Record<string, StoreApi<object>> {
  return {
    clock: fakes.clock.state,
    notifier: fakes.notifier.state,
    billing: fakes.billing.state,
    tokenStorage: fakes.tokenStorage.state,
    photoStorage: fakes.photoStorage.state,
  };
}
