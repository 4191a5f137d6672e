import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

import type { HapticIntent, Haptics } from '@/types/device';
import { ignoreRejection } from '@/utils/promises';

const EFFECTS: Record<HapticIntent, () => Promise<void>> = {
  selection: selectionAsync,
  step: () => impactAsync(ImpactFeedbackStyle.Light),
  inhale: () => impactAsync(ImpactFeedbackStyle.Heavy),
  hold: selectionAsync,
  exhale: () => impactAsync(ImpactFeedbackStyle.Soft),
  success: () => notificationAsync(NotificationFeedbackType.Success),
};

export const haptics: Haptics = {
  play: (intent) => ignoreRejection(EFFECTS[intent]()),
};
