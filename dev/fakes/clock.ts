import { clock } from '@/services/device/clock';
import type { Clock } from '@/types/device';
import { createStore } from 'zustand';

import type { Fake } from './fake';

export interface FakeClock extends Fake<Clock, { offsetMs: number }> {
  advanceBy(durationMs: number): void;
}

/** The real clock plus an offset. A change of the offset also fires the minute tick. */
export function createFakeClock(): FakeClock {
  const state = createStore(() => ({ offsetMs: 0 }));
  return {
    state,
    getNow: () => new Date(Date.now() + state.getState().offsetMs),
    getMonotonicMs: () => Date.now(),
    subscribeToMinuteTick(listener) {
      const subscriptions = [clock.subscribeToMinuteTick(listener), state.subscribe(listener)];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
    advanceBy: (durationMs) =>
      state.setState(({ offsetMs }) => ({ offsetMs: offsetMs + durationMs })),
  };
}
