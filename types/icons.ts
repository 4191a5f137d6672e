import type Ionicons from '@expo/vector-icons/Ionicons';

import type { TintName } from '@/constants/colors';

export type IconName = keyof typeof Ionicons.glyphMap;

export type FeatureIconName =
  | 'breathing'
  | 'defusion'
  | 'drawer'
  | 'evidence'
  | 'grounding'
  | 'learn'
  | 'log'
  | 'patterns'
  | 'plans'
  | 'receipts'
  | 'safety'
  | 'slips';

/** How one value of an enumeration is presented. */
export interface OptionContent {
  label: string;
  description: string;
  icon: IconName;
  tint: TintName;
}
