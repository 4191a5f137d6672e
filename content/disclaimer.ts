import type { OptionContent } from '@/types/icons';

export const DISCLAIMER_POINTS: OptionContent[] = [
  {
    label: 'Leeward is a self-help tool',
    description:
      'It doesn’t diagnose or treat anything, and it doesn’t replace therapy or medical care. A doctor or therapist can help with what an app can’t.',
    icon: 'leaf-outline',
    tint: 'green',
  },
  {
    label: 'In a crisis, talk to a person',
    description:
      'If you might hurt yourself or you’re in danger, contact a crisis line or your local emergency number. Crisis lines are on Home and on every SOS step.',
    icon: 'call-outline',
    tint: 'amber',
  },
  {
    label: 'Your entries live only on this phone',
    description:
      'We can’t read or recover them. To move them to a new phone, make a backup file in Settings.',
    icon: 'lock-closed-outline',
    tint: 'blue',
  },
];
