import { useEffect, useId } from 'react';

import { useIsScreenVisible } from './useScreenVisibility';
import { useServices } from './useServices';

/** Keeps the display on while isEnabled is true and the screen is visible. */
export function useKeepAwake(isEnabled: boolean): void {
  const { keepAwake } = useServices();
  const tag = useId();
  const shouldHold = useIsScreenVisible() && isEnabled;
  useEffect(() => (shouldHold ? keepAwake.acquire(tag) : undefined), [keepAwake, shouldHold, tag]);
}
