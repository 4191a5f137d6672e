import type * as Notifications from 'expo-notifications';

import type { NotificationPermission, NotificationResponse } from '@/types/notifications';

export const SOS_ACTION_ID = 'sos';

/** A new install on Android 13 or later reports "denied" before any prompt, so status is unused. */
export function mapPermission({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (granted) {
    return 'granted';
  }
  return canAskAgain ? 'undetermined' : 'denied';
}

export function mapResponse({
  actionIdentifier,
  notification,
}: Notifications.NotificationResponse): NotificationResponse {
  const route = notification.request.content.data?.route;
  return {
    id: notification.request.identifier,
    deliveredAtMs: notification.date,
    action: actionIdentifier === SOS_ACTION_ID ? 'sos' : 'open',
    route: typeof route === 'string' ? route : null,
  };
}
