import type { AuthenticationResult } from '@/types/appLock';
import type { HapticIntent, SystemSettings } from '@/types/device';
import type { Services } from '@/types/services';
import { createStore } from 'zustand';

import type { Fake } from './fake';

interface FakeDeviceState extends SystemSettings {
  isScreenReaderEnabled: boolean;
  canOpenUrls: boolean;
  authenticationResult: AuthenticationResult;
  announcements: string[];
  playedHaptics: HapticIntent[];
  keepAwakeTags: string[];
  openedUrls: string[];
  clipboardText: string | null;
  isAppSwitcherCovered: boolean;
}

type DeviceAdapters = Pick<
  Services,
  | 'appSwitcherCover'
  | 'authenticator'
  | 'clipboard'
  | 'getSystemSettings'
  | 'haptics'
  | 'keepAwake'
  | 'linkOpener'
  | 'screenReader'
>;

export type FakeDevice = Fake<{ adapters: DeviceAdapters }, FakeDeviceState>;

/** The adapters that only report a setting or record a call. */
export function createFakeDevice(): FakeDevice {
  const state = createStore<FakeDeviceState>()(() => ({
    fontScale: 1,
    regionCode: 'US',
    weekStartsOn: 1,
    uses24HourClock: false,
    isScreenReaderEnabled: false,
    canOpenUrls: true,
    authenticationResult: 'success',
    announcements: [],
    playedHaptics: [],
    keepAwakeTags: [],
    openedUrls: [],
    clipboardText: null,
    isAppSwitcherCovered: false,
  }));
  const { getState, setState } = state;

  async function openUrl(url: string): Promise<void> {
    if (!getState().canOpenUrls) {
      throw new Error(`Simulated failure: no handler for url ${url}`);
    }
    setState({ openedUrls: [...getState().openedUrls, url] });
  }

  const adapters: DeviceAdapters = {
    getSystemSettings() {
      const { fontScale, regionCode, weekStartsOn, uses24HourClock } = getState();
      return { fontScale, regionCode, weekStartsOn, uses24HourClock };
    },
    screenReader: {
      subscribe(listener) {
        listener(getState().isScreenReaderEnabled);
        return state.subscribe(({ isScreenReaderEnabled }, previous) => {
          if (isScreenReaderEnabled !== previous.isScreenReaderEnabled) {
            listener(isScreenReaderEnabled);
          }
        });
      },
      announce: (message) => setState({ announcements: [...getState().announcements, message] }),
      moveFocus: () => undefined,
    },
    haptics: {
      play: (intent) => setState({ playedHaptics: [...getState().playedHaptics, intent] }),
    },
    keepAwake: {
      acquire(tag) {
        setState({ keepAwakeTags: [...getState().keepAwakeTags, tag] });
        return () =>
          setState({
            keepAwakeTags: getState().keepAwakeTags.filter((heldTag) => heldTag !== tag),
          });
      },
    },
    clipboard: { copyText: async (clipboardText) => setState({ clipboardText }) },
    linkOpener: { openUrl, openSystemSettings: () => openUrl('app-settings:') },
    authenticator: { authenticate: async () => getState().authenticationResult },
    appSwitcherCover: {
      setEnabled: async (isAppSwitcherCovered) => setState({ isAppSwitcherCovered }),
    },
  };
  return { state, adapters };
}
