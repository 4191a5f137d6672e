import type { ReactElement } from 'react';

import type { LeaveGuard } from '@/hooks/useLeaveGuard';

import { Button } from './Button';
import { Sheet } from './Sheet';

export const DISCARD_HEADING = {
  title: 'Leave without saving?',
  subtitle: 'Your changes aren’t saved yet.',
};

interface DiscardActionsProps {
  onKeep: () => void;
  onDiscard: () => void;
}

export function DiscardActions({ onKeep, onDiscard }: DiscardActionsProps): ReactElement {
  return (
    <>
      <Button label="Keep editing" onPress={onKeep} />
      <Button label="Discard changes" variant="secondary" onPress={onDiscard} />
    </>
  );
}

interface DiscardSheetProps {
  guard: LeaveGuard;
  /** Called before the screen closes. */
  onDiscard?: () => void;
}

export function DiscardSheet({ guard, onDiscard }: DiscardSheetProps): ReactElement | null {
  function handleDiscard(): void {
    onDiscard?.();
    guard.confirmLeave();
  }

  if (!guard.isConfirming) {
    return null;
  }
  return (
    <Sheet {...DISCARD_HEADING} onClose={guard.cancelLeave}>
      <DiscardActions onKeep={guard.cancelLeave} onDiscard={handleDiscard} />
    </Sheet>
  );
}
