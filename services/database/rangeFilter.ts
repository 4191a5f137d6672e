import type { SqlValue } from '@/types/database';
import type { DateRange } from '@/types/dateRange';

interface SqlFilter {
  condition: string;
  parameters: SqlValue[];
}

/** Matches the rows whose column lies in range, or every row when range is undefined. */
export function buildRangeFilter(column: 'startedAt' | 'answeredAt', range?: DateRange): SqlFilter {
  if (range === undefined) {
    return { condition: 'TRUE', parameters: [] };
  }
  return {
    condition: `${column} BETWEEN ? AND ?`,
    parameters: [range.start.toISOString(), range.end.toISOString()],
  };
}
