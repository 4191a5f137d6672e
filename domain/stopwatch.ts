interface Stopwatch {
  start(): void;
  stop(): void;
  /** Sets the elapsed time to zero without starting or stopping. */
  reset(): void;
  getElapsedMs(): number;
}

export function createStopwatch(getMonotonicMs: () => number): Stopwatch {
  let accumulatedMs = 0;
  let startedAtMs: number | null = null;

  function getElapsedMs(): number {
    return accumulatedMs + (startedAtMs === null ? 0 : getMonotonicMs() - startedAtMs);
  }

  return {
    getElapsedMs,
    start() {
      startedAtMs ??= getMonotonicMs();
    },
    stop() {
      accumulatedMs = getElapsedMs();
      startedAtMs = null;
    },
    reset() {
      accumulatedMs = 0;
      startedAtMs = startedAtMs === null ? null : getMonotonicMs();
    },
  };
}
