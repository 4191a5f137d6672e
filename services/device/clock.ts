import { MINUTE_MS } from '@/constants/time';
import type { Clock } from '@/types/device';

export const clock: Clock = {
  getNow: () => new Date(),
  getMonotonicMs: () => performance.now(),
  subscribeToMinuteTick(listener) {
    const intervalId = setInterval(listener, MINUTE_MS);
    return () => clearInterval(intervalId);
  },
};
