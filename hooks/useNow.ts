import { useCallback, useState } from 'react';

import { useReload } from './useReload';
import { useServices } from './useServices';

/** Returns the time for display. It updates whenever the screen reloads. */
export function useNow(): Date {
  const { clock } = useServices();
  const [now, setNow] = useState(() => clock.getNow());
  useReload(useCallback(() => setNow(clock.getNow()), [clock]));
  return now;
}
