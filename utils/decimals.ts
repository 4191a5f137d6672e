/** Returns value with at most one decimal place: "20", "1.5". */
export function formatDecimal(value: number): string {
  return String(Math.round(value * 10) / 10);
}
