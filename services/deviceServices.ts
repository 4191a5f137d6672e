import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import type { Services } from '@/types/services';

import { appLifecycle } from './device/appLifecycle';
import { appSwitcherCover } from './device/appSwitcherCover';
import { authenticator } from './device/authenticator';
import { createBillingService } from './device/billing';
import { clipboard } from './device/clipboard';
import { clock } from './device/clock';
import { fileTransfer } from './device/fileTransfer';
import { haptics } from './device/haptics';
import { keepAwake } from './device/keepAwake';
import { linkOpener } from './device/linkOpener';
import { createNotifier } from './device/notifier';
import { openDatabase } from './device/openDatabase';
import { photoPicker } from './device/photoPicker';
import { photoStorage } from './device/photoStorage';
import { quickActions } from './device/quickActions';
import { screenReader } from './device/screenReader';
import { getSystemSettings } from './device/systemSettings';
import { tokenStorage } from './device/tokenStorage';

type DeviceServices = Omit<Services, 'api' | 'DateTimeInput' | 'WebPageView'>;

export function createDeviceServices(): DeviceServices {
  return {
    clock,
    generateId: randomUUID,
    openDatabase,
    keyValueStorage: AsyncStorage,
    tokenStorage,
    photoStorage,
    notifier: createNotifier(),
    billing: createBillingService({ clock, keyValueStorage: AsyncStorage }),
    appLifecycle,
    getSystemSettings,
    screenReader,
    haptics,
    keepAwake,
    clipboard,
    linkOpener,
    photoPicker,
    fileTransfer,
    authenticator,
    appSwitcherCover,
    quickActions,
  };
}
