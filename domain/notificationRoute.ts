import type { NotificationResponse } from '@/types/notifications';
import { buildSosPath } from '@/utils/sosLink';

const KNOWN_ROUTE_PATTERN = /^\/(drawer|settings\/subscription|follow-up\/[\w-]+)?$/;

/** Returns the route that response opens. An unknown route opens Home. */
export function getResponseRoute({ action, route, deliveredAtMs }: NotificationResponse): string {
  if (action === 'sos') {
    return buildSosPath(deliveredAtMs);
  }
  return route !== null && KNOWN_ROUTE_PATTERN.test(route) ? route : '/';
}

/** Identifies one tap. The same id can be delivered again at another time. */
export function getResponseKey({ id, deliveredAtMs, action }: NotificationResponse): string {
  return `${id}|${deliveredAtMs}|${action}`;
}
