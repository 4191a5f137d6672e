/** Whole local days: from the first millisecond of one to the last millisecond of another. */
export interface DateRange {
  start: Date;
  end: Date;
}
