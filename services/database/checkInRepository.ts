import { checkInSchema, type CheckIn } from '@/types/checkIn';
import type { SqlConnection } from '@/types/database';
import type { DateRange } from '@/types/dateRange';
import { formatLocalDate } from '@/utils/dates';

import { upsertRow } from './rows';

export async function upsertCheckIn(connection: SqlConnection, checkIn: CheckIn): Promise<void> {
  await upsertRow(connection, 'check_ins', checkInSchema.parse(checkIn));
}

export function findCheckIn(connection: SqlConnection, date: string): Promise<CheckIn | null> {
  return connection.getFirstAsync<CheckIn>('SELECT * FROM check_ins WHERE date = ?', [date]);
}

/** Returns the check-ins of range, oldest first. */
export function listCheckIns(connection: SqlConnection, range: DateRange): Promise<CheckIn[]> {
  return connection.getAllAsync<CheckIn>(
    'SELECT * FROM check_ins WHERE date BETWEEN ? AND ? ORDER BY date',
    [formatLocalDate(range.start), formatLocalDate(range.end)],
  );
}
