import type { Trigger } from '@/types/trigger';

export const BUILT_IN_TRIGGERS: Trigger[] = [
  { id: 'partner', label: 'Partner' },
  { id: 'friend', label: 'Friend' },
  { id: 'family', label: 'Family' },
  { id: 'work', label: 'Work' },
  { id: 'online', label: 'Online' },
  { id: 'myself', label: 'Myself' },
];
