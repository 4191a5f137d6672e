import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { KeepAwake } from '@/types/device';
import { ignoreRejection } from '@/utils/promises';

export const keepAwake: KeepAwake = {
  acquire(tag) {
    // Both calls reject on Android when the activity has been destroyed.
    ignoreRejection(activateKeepAwakeAsync(tag));
    return () => ignoreRejection(deactivateKeepAwake(tag));
  },
};
