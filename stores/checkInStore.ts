import type { Day } from 'date-fns';
import { endOfMonth } from 'date-fns/endOfMonth';
import { parseISO } from 'date-fns/parseISO';
import { createStore, type StoreApi } from 'zustand';

import { buildWeekStrip, getWeekRange, type WeekStripDay } from '@/domain/checkIn';
import { findCheckIn, listCheckIns, upsertCheckIn } from '@/services/database/checkInRepository';
import { countRows, deleteRow } from '@/services/database/rows';
import type { CheckIn, Mood } from '@/types/checkIn';
import type { Resource } from '@/types/resource';
import { formatLocalDate } from '@/utils/dates';

import type { FeatureDependencies } from './featureDependencies';
import { createResourceLoader, LOADING } from './resource';

type Dependencies = Pick<FeatureDependencies, 'clock' | 'database' | 'generateId'>;

interface Streak {
  /** Counts every check-in, so a missed day never lowers it. */
  totalDayCount: number;
  weekDays: WeekStripDay[];
}

export interface CheckInState {
  todayCheckIn: Resource<CheckIn | null>;
  streak: Resource<Streak>;
  loadTodayCheckIn: () => Promise<void>;
  loadStreak: (weekStartsOn: Day) => Promise<void>;
  /** monthStartDate is the first day of the month as YYYY-MM-DD. */
  listMonthCheckIns: (monthStartDate: string) => Promise<CheckIn[]>;
  /** Creates today's check-in, or replaces its mood and keeps its note. */
  saveTodayMood: (mood: Mood) => Promise<void>;
  updateCheckIn: (checkIn: CheckIn) => Promise<void>;
  deleteCheckIn: (id: string) => Promise<void>;
}

export function createCheckInStore({
  clock,
  database,
  generateId,
}: Dependencies): StoreApi<CheckInState> {
  function readStreak(weekStartsOn: Day): Promise<Streak> {
    const now = clock.getNow();
    return database.read(async (connection) => {
      const weekCheckIns = await listCheckIns(connection, getWeekRange(now, weekStartsOn));
      return {
        totalDayCount: await countRows(connection, 'check_ins'),
        weekDays: buildWeekStrip(weekCheckIns, now, weekStartsOn),
      };
    });
  }

  return createStore<CheckInState>()((set) => ({
    todayCheckIn: LOADING,
    streak: LOADING,

    loadTodayCheckIn: createResourceLoader(
      () => database.read((connection) => findCheckIn(connection, formatLocalDate(clock.getNow()))),
      (todayCheckIn) => set({ todayCheckIn }),
    ),

    loadStreak: createResourceLoader(readStreak, (streak) => set({ streak })),

    listMonthCheckIns(monthStartDate) {
      const start = parseISO(monthStartDate);
      const range = { start, end: endOfMonth(start) };
      return database.read((connection) => listCheckIns(connection, range));
    },

    saveTodayMood(mood) {
      const date = formatLocalDate(clock.getNow());
      return database.write(async (connection) => {
        const storedCheckIn = await findCheckIn(connection, date);
        const checkIn = storedCheckIn ?? { id: generateId(), date, note: null };
        await upsertCheckIn(connection, { ...checkIn, mood });
      });
    },

    // An edit can remove the note, which must also leave the write-ahead log.
    updateCheckIn: (checkIn) => database.write((connection) => upsertCheckIn(connection, checkIn)),

    deleteCheckIn: (id) => database.write((connection) => deleteRow(connection, 'check_ins', id)),
  }));
}
