/** Marks a best-effort operation whose failure changes nothing for the user. */
export function ignoreRejection(promise: Promise<unknown>): void {
  promise.catch(() => undefined);
}
