import { useEffect, useEffectEvent } from 'react';

import { useIsScreenVisible } from './useScreenVisibility';
import { useServices } from './useServices';

/** Replaces the action of Android's Back while the screen is visible. */
export function useBackPress(onPress: () => void): void {
  const { appLifecycle } = useServices();
  const isVisible = useIsScreenVisible();
  const handlePress = useEffectEvent(onPress);

  useEffect(
    () => (isVisible ? appLifecycle.subscribeToBackPress(() => handlePress()) : undefined),
    [appLifecycle, isVisible],
  );
}
