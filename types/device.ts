import type { Day } from 'date-fns';
import type { HostInstance } from 'react-native';

export type Unsubscribe = () => void;

export interface Clock {
  getNow(): Date;
  /** Milliseconds from an arbitrary origin, unaffected by changes to the system time. */
  getMonotonicMs(): number;
  subscribeToMinuteTick(listener: () => void): Unsubscribe;
}

/** The subset of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

export type AppStatus = 'active' | 'inactive' | 'background';

export interface AppLifecycle {
  subscribeToStatus(listener: (status: AppStatus) => void): Unsubscribe;
  /** While subscribed, listener replaces the default action of Android's Back. */
  subscribeToBackPress(listener: () => void): Unsubscribe;
}

export interface SystemSettings {
  fontScale: number;
  regionCode: string | null;
  /** 0 is Sunday. */
  weekStartsOn: Day;
  uses24HourClock: boolean;
}

export interface ScreenReader {
  /** Calls listener with the current state and after each change. */
  subscribe(listener: (isEnabled: boolean) => void): Unsubscribe;
  announce(message: string): void;
  moveFocus(element: HostInstance): void;
}

export type HapticIntent = 'selection' | 'step' | 'inhale' | 'hold' | 'exhale' | 'success';

export interface Haptics {
  play(intent: HapticIntent): void;
}

export interface KeepAwake {
  /** Keeps the screen on until the returned function is called. */
  acquire(tag: string): Unsubscribe;
}

export interface Clipboard {
  copyText(text: string): Promise<void>;
}

export interface LinkOpener {
  openUrl(url: string): Promise<void>;
  openSystemSettings(): Promise<void>;
}

export interface DateTimeInputProps {
  label: string;
  mode: 'date' | 'time';
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onChange: (value: Date) => void;
}
