import { generateSequentialId } from '@/dev/scenarios/builders';
import type { CheckIn } from '@/types/checkIn';

export function buildCheckIn(overrides: Partial<CheckIn> = {}): CheckIn {
  return { id: generateSequentialId(), date: '2027-01-08', mood: 3, note: null, ...overrides };
}

export function buildCheckIns(dates: string[]) {
  return dates.map((date) => buildCheckIn({ date }));
}
