import { appLifecycle } from '@/services/device/appLifecycle';
import { clipboard } from '@/services/device/clipboard';
import { linkOpener } from '@/services/device/linkOpener';
import { openDatabase } from '@/services/device/openDatabase';
import type { Services } from '@/types/services';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

import { createDevApiClient } from './devApiClient';
import type { Fakes } from './fakes/createFakes';
import { FakeDateTimeInput } from './fakes/FakeDateTimeInput';
import { FakeWebPageView } from './fakes/FakeWebPageView';
import { injectDatabaseFaults, injectKeyValueFaults } from './fakes/faults';
import { createPreviewFileTransfer } from './preview/fileTransfer';
import { createPreviewPhotoPicker } from './preview/photoPicker';
import { shareConnection } from './preview/sharedConnection';

/** The services that the dev panel controls on every platform. */
type ControlledServices = Pick<
  Services,
  'api' | 'billing' | 'clock' | 'keyValueStorage' | 'notifier' | 'openDatabase'
>;
type PlatformServices = Omit<Services, keyof ControlledServices>;

function createBrowserServices(fakes: Fakes): PlatformServices {
  const unsubscribe = appLifecycle.subscribeToStatus(fakes.appLifecycle.setStatus);
  // An unloading page reports "background" and ends at once, which would interrupt the vacuum.
  window.addEventListener('beforeunload', unsubscribe);
  return {
    ...fakes.device.adapters,
    generateId: randomUUID,
    clipboard,
    linkOpener: { ...fakes.device.adapters.linkOpener, openUrl: linkOpener.openUrl },
    appLifecycle: fakes.appLifecycle,
    tokenStorage: fakes.tokenStorage,
    photoStorage: fakes.photoStorage,
    photoPicker: createPreviewPhotoPicker(fakes.photoPicker),
    fileTransfer: createPreviewFileTransfer(fakes.fileTransfer),
    quickActions: fakes.quickActions,
    DateTimeInput: FakeDateTimeInput,
    WebPageView: FakeWebPageView,
  };
}

// Imported on demand: several native packages throw or warn when a browser evaluates them.
async function createPhoneServices(): Promise<PlatformServices> {
  const { createDeviceServices } = await import('@/services/deviceServices');
  const { NativeDateTimeInput } = await import('@/components/native/NativeDateTimeInput');
  const { NativeWebPageView } = await import('@/components/native/NativeWebPageView');
  return {
    ...createDeviceServices(),
    DateTimeInput: NativeDateTimeInput,
    WebPageView: NativeWebPageView,
  };
}

export async function createDevServices(fakes: Fakes): Promise<Services> {
  const isBrowser = Platform.OS === 'web';
  const controlledServices: ControlledServices = {
    api: createDevApiClient(fakes.faults),
    billing: fakes.billing,
    clock: fakes.clock,
    keyValueStorage: injectKeyValueFaults(AsyncStorage, fakes.faults),
    notifier: fakes.notifier,
    openDatabase: injectDatabaseFaults(
      isBrowser ? shareConnection(openDatabase) : openDatabase,
      fakes.faults,
    ),
  };
  const platformServices = isBrowser ? createBrowserServices(fakes) : await createPhoneServices();
  return { ...platformServices, ...controlledServices };
}
