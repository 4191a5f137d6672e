import { useCallback, useEffect, useState } from 'react';

import { getNextTickDate, type DraftTimer } from '@/domain/draftTimer';

import { useReload } from './useReload';
import { useIsScreenActive } from './useScreenVisibility';
import { useServices } from './useServices';

/** Like useNow, and also updates at each instant when one of timers ticks or ends. */
export function useCountdownNow(timers: DraftTimer[]): Date {
  const { clock } = useServices();
  const isActive = useIsScreenActive();
  const [now, setNow] = useState(() => clock.getNow());
  const updateNow = useCallback(() => setNow(clock.getNow()), [clock]);
  useReload(updateNow);

  useEffect(() => {
    const tickDate = getNextTickDate(timers, now);
    if (!isActive || tickDate === null) {
      return undefined;
    }
    const timeoutId = setTimeout(updateNow, tickDate.getTime() - clock.getNow().getTime());
    return () => clearTimeout(timeoutId);
  }, [clock, isActive, now, timers, updateNow]);

  return now;
}
