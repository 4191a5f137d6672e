/**
 * Returns the SOS route for an entry from outside the app. A new launchId restarts an SOS screen
 * that was left open.
 */
export function buildSosPath(launchId: number): string {
  return `/sos?launchId=${launchId}`;
}

export function isSosLink(url: string): boolean {
  return /^(leeward:\/\/)?\/?sos\/?$/i.test(url);
}
