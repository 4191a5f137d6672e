import { addDays } from 'date-fns/addDays';

import { DAY_MS, SECOND_MS } from '@/constants/time';
import type { CachedEntitlement } from '@/types/billing';
import type { NotificationRequest, NotificationSources } from '@/types/notifications';
import { formatLocalDate, setTimeOfDay } from '@/utils/dates';

import { hasAccess, hasEnded } from './access';
import { buildTrialReminder } from './trialReminder';

// iOS drops pending requests beyond 64.
export const MAX_REQUEST_COUNT = 60;
// iOS rejects a date that has passed by the time the request arrives.
const MIN_LEAD_MS = 5 * SECOND_MS;
const CHECK_IN_DAY_COUNT = 14;
const QUIET_START_HOUR = 22;
const QUIET_END_HOUR = 8;

interface ScheduleState extends NotificationSources {
  /** Null before onboarding. */
  profile: { checkInTime: string | null } | null;
  areNotificationsEnabled: boolean;
  uses24HourClock: boolean;
  entitlement: CachedEntitlement | null;
}

/** Moves a local time from 22:00 to 08:00 to the next 08:00. */
function deferQuietHours(date: Date): Date {
  const hour = date.getHours();
  if (hour >= QUIET_END_HOUR && hour < QUIET_START_HOUR) {
    return date;
  }
  return setTimeOfDay(hour < QUIET_END_HOUR ? date : addDays(date, 1), `${QUIET_END_HOUR}:00`);
}

function buildFollowUpRequests({ followUps }: ScheduleState): NotificationRequest[] {
  return followUps.map(({ id, dueAt }) => ({
    id: `follow-up:${id}`,
    at: deferQuietHours(new Date(dueAt)),
    title: 'What actually happened?',
    body: 'One quick question, whenever you’re ready.',
    route: `/follow-up/${id}`,
  }));
}

function buildDraftRequests({ parkedDrafts }: ScheduleState): NotificationRequest[] {
  return parkedDrafts.map(({ id, parkedAt, releaseAt }) => {
    const releaseDate = new Date(releaseAt);
    const cooldownMs = releaseDate.getTime() - Date.parse(parkedAt);
    return {
      id: `draft:${id}`,
      at: cooldownMs >= DAY_MS ? deferQuietHours(releaseDate) : releaseDate,
      title: 'Your timer has finished',
      body: 'No rush. It’s there when you want it.',
      route: '/drawer',
    };
  });
}

function buildCheckInRequests(
  { profile, entitlement, checkInDates }: ScheduleState,
  now: Date,
): NotificationRequest[] {
  const checkInTime = profile?.checkInTime ?? null;
  if (
    checkInTime === null ||
    entitlement === null ||
    !hasAccess('receiveCheckInReminders', entitlement, now)
  ) {
    return [];
  }
  return Array.from({ length: CHECK_IN_DAY_COUNT }, (_, dayOffset) => addDays(now, dayOffset))
    .filter((day) => !checkInDates.includes(formatLocalDate(day)))
    .map((day) => ({
      id: `check-in:${formatLocalDate(day)}`,
      at: setTimeOfDay(day, checkInTime),
      title: 'How is today going?',
      body: 'One tap is enough.',
      route: '/',
    }))
    .filter(({ at }) => !hasEnded(entitlement, at));
}

/** Returns every request that should be pending at now. None contains text that the user wrote. */
export function buildNotificationSchedule(state: ScheduleState, now: Date): NotificationRequest[] {
  if (state.profile === null || !state.areNotificationsEnabled) {
    return [];
  }
  const requests = [
    ...buildFollowUpRequests(state),
    ...buildDraftRequests(state),
    ...buildCheckInRequests(state, now),
  ].sort((first, second) => first.at.getTime() - second.at.getTime());
  // The trial reminder comes first, so that the limit never removes it.
  return [buildTrialReminder(state.entitlement, state.uses24HourClock), ...requests]
    .filter((request) => request !== null)
    .filter(({ at }) => at > now)
    .slice(0, MAX_REQUEST_COUNT);
}

/** Returns false for a request that is too close to submit. One that is already pending still fires. */
export function canSubmitRequest({ at }: NotificationRequest, now: Date): boolean {
  return at.getTime() - now.getTime() >= MIN_LEAD_MS;
}
