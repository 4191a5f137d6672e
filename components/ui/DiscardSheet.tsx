import type { ReactElement } from 'react';

import type { LeaveGuard } from '@/hooks/useLeaveGuard';

import { Button } from './Button';
import { Sheet } from './Sheet';

interface DiscardSheetProps {
  guard: LeaveGuard;
}

export function DiscardSheet({ guard }: DiscardSheetProps): ReactElement | null {
  if (!guard.isConfirming) {
    return null;
  }
  return (
    <Sheet
      title="Leave without saving?"
      subtitle="Your changes aren’t saved yet."
      onClose={guard.cancelLeave}
    >
      <Button label="Keep editing" onPress={guard.cancelLeave} />
      <Button label="Discard changes" variant="secondary" onPress={guard.confirmLeave} />
    </Sheet>
  );
}
