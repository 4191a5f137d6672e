import type { ReactElement } from 'react';

import { Notice } from '../ui/Notice';

export function EntriesNotice(): ReactElement {
  return (
    <Notice
      icon="lock-closed-outline"
      message="Your entries aren’t part of your account. They stay on this phone, and a backup file is how they move to a new one."
    />
  );
}
