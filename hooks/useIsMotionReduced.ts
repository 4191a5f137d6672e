import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { ignoreRejection } from '@/utils/promises';

/** Reads the setting on mount. Reanimated's useReducedMotion reads it only at startup. */
export function useIsMotionReduced(): boolean {
  const [isMotionReduced, setIsMotionReduced] = useState(false);
  useEffect(
    () => ignoreRejection(AccessibilityInfo.isReduceMotionEnabled().then(setIsMotionReduced)),
    [],
  );
  return isMotionReduced;
}
