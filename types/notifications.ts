import type { Unsubscribe } from './device';

/** "undetermined" means that the system prompt can still be shown. */
export type NotificationPermission = 'granted' | 'undetermined' | 'denied';

export interface NotificationRequest {
  id: string;
  at: Date;
  title: string;
  body: string;
  /** The route that a tap opens. */
  route: string;
}

export interface NotificationResponse {
  id: string;
  deliveredAtMs: number;
  action: 'open' | 'sos';
  route: string | null;
}

export interface Notifier {
  /** Replaces any pending request with the same id. */
  schedule(request: NotificationRequest): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Cancels pending requests and removes delivered notifications. */
  cancelAll(): Promise<void>;
  listScheduledIds(): Promise<string[]>;
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Also reports the response that launched the app. A response can arrive more than once. */
  subscribeToResponses(listener: (response: NotificationResponse) => void): Unsubscribe;
}

/** The stored records that can cause or suppress a notification, without any of the user's text. */
export interface NotificationSources {
  /** id identifies an episode or a manual prediction. */
  followUps: { id: string; dueAt: string }[];
  parkedDrafts: { id: string; parkedAt: string; releaseAt: string }[];
  checkInDates: string[];
}
