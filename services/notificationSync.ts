import { canSubmitRequest } from '@/domain/notificationSchedule';
import type { NotificationRequest, Notifier } from '@/types/notifications';

/**
 * Makes the pending requests match schedule. Returns false when any call failed; one failure does
 * not stop the other calls.
 */
export async function applySchedule(
  notifier: Notifier,
  schedule: NotificationRequest[],
  now: Date,
): Promise<boolean> {
  const expectedIds = new Set(schedule.map(({ id }) => id));
  const obsoleteIds = (await notifier.listScheduledIds()).filter((id) => !expectedIds.has(id));
  const cancelResults = await Promise.allSettled(obsoleteIds.map((id) => notifier.cancel(id)));
  // A listed request is submitted again: after a force stop, Android lists alarms it has cleared.
  const scheduleResults = await Promise.allSettled(
    schedule
      .filter((request) => canSubmitRequest(request, now))
      .map((request) => notifier.schedule(request)),
  );
  return [...cancelResults, ...scheduleResults].every(({ status }) => status === 'fulfilled');
}
