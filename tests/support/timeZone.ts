/** Sets the process's time zone until the end of the test. */
export function setTimeZone(timeZone: string) {
  globalThis.setTimeZone(timeZone);
}
