import { DAY_MS } from '@/constants/time';
import { MAX_REQUEST_COUNT } from '@/domain/notificationSchedule';
import type { SqlConnection } from '@/types/database';
import type { NotificationSources } from '@/types/notifications';
import { addDuration, formatLocalDate } from '@/utils/dates';

export async function getNotificationSources(
  connection: SqlConnection,
  now: Date,
): Promise<NotificationSources> {
  // Quiet hours can defer a notification past its due time, by less than a day.
  const earliestDueAt = addDuration(now.toISOString(), -DAY_MS);
  const rowLimit = 2 * MAX_REQUEST_COUNT;

  // A snoozed follow-up has already been shown, so it needs no notification.
  const followUps = await connection.getAllAsync<NotificationSources['followUps'][number]>(
    `SELECT id, followUpDueAt AS dueAt FROM episodes
     WHERE followUpState = 'pending' AND followUpDueAt > ? AND followUpSnoozedUntil IS NULL
     UNION ALL
     SELECT id, checkAt FROM evidence WHERE outcome IS NULL AND checkAt > ? AND snoozedUntil IS NULL
     ORDER BY dueAt LIMIT ?`,
    [earliestDueAt, earliestDueAt, rowLimit],
  );
  const parkedDrafts = await connection.getAllAsync<NotificationSources['parkedDrafts'][number]>(
    `SELECT id, parkedAt, releaseAt FROM drafts WHERE state = 'parked' AND releaseAt > ?
     ORDER BY releaseAt LIMIT ?`,
    [earliestDueAt, rowLimit],
  );
  const checkIns = await connection.getAllAsync<{ date: string }>(
    'SELECT date FROM check_ins WHERE date >= ?',
    [formatLocalDate(now)],
  );
  return { followUps, parkedDrafts, checkInDates: checkIns.map(({ date }) => date) };
}
