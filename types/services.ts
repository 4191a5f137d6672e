import type { ComponentType } from 'react';

import type { ApiClient, TokenStorage } from './account';
import type { AppSwitcherCover, Authenticator } from './appLock';
import type { BillingService } from './billing';
import type { SqlConnection } from './database';
import type {
  AppLifecycle,
  Clipboard,
  Clock,
  DateTimeInputProps,
  Haptics,
  KeepAwake,
  KeyValueStorage,
  LinkOpener,
  ScreenReader,
  SystemSettings,
} from './device';
import type { FileTransfer } from './fileTransfer';
import type { Notifier } from './notifications';
import type { PhotoPicker } from './photoPicker';
import type { PhotoStorage } from './photoStorage';
import type { QuickActions } from './quickActions';
import type { WebPageViewProps } from './webPage';

/** Everything that the app needs from outside. An entry point passes it to Root. */
export interface Services {
  clock: Clock;
  generateId: () => string;
  openDatabase: () => Promise<SqlConnection>;
  keyValueStorage: KeyValueStorage;
  tokenStorage: TokenStorage;
  photoStorage: PhotoStorage;
  notifier: Notifier;
  billing: BillingService;
  api: ApiClient;
  appLifecycle: AppLifecycle;
  getSystemSettings: () => SystemSettings;
  screenReader: ScreenReader;
  haptics: Haptics;
  keepAwake: KeepAwake;
  clipboard: Clipboard;
  linkOpener: LinkOpener;
  photoPicker: PhotoPicker;
  fileTransfer: FileTransfer;
  authenticator: Authenticator;
  appSwitcherCover: AppSwitcherCover;
  quickActions: QuickActions;
  DateTimeInput: ComponentType<DateTimeInputProps>;
  WebPageView: ComponentType<WebPageViewProps>;
}
