import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { DeleteActions } from '@/components/ui/DeleteSheet';
import { ErrorNotice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { formatDraftAge, formatRemainingTime } from '@/domain/draftText';
import { getDraftStatus } from '@/domain/draftTimer';
import { useAppStore } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useSnackbar } from '@/hooks/useSnackbar';
import type { Draft } from '@/types/draft';

import { COOLDOWN_PROMPT, CooldownOptions } from './CooldownOptions';
import { DraftTextCard } from './DraftTextCard';

interface DraftSheetProps {
  draft: Draft;
  now: Date;
  onClose: () => void;
}

/** Every step returns a Sheet at the root, so React keeps one Modal mounted between steps. */
export function DraftSheet({ draft, now, onClose }: DraftSheetProps): ReactElement {
  const { copyDraft, deleteDraft, restartTimer } = useAppStore('drawer', (state) => state);
  const showSnackbar = useSnackbar();
  const [step, setStep] = useState<'read' | 'cooldown' | 'delete'>('read');
  const isRunning = getDraftStatus(draft, now) === 'running';

  const copy = useAsyncAction(async () => {
    await copyDraft(draft);
    onClose();
    showSnackbar('Copied. What happens next is up to you.');
  });

  async function handleRestart(cooldownMs: number): Promise<void> {
    await restartTimer(draft.id, cooldownMs);
    onClose();
  }

  async function handleDelete(): Promise<void> {
    await deleteDraft(draft.id);
    onClose();
    showSnackbar('Message deleted');
  }

  if (step === 'cooldown') {
    return (
      <Sheet {...COOLDOWN_PROMPT} onClose={onClose}>
        <CooldownOptions onSelect={handleRestart} />
      </Sheet>
    );
  }

  if (step === 'delete') {
    return (
      <Sheet
        title="Delete this message?"
        subtitle="Its text is erased from this phone for good."
        onClose={onClose}
      >
        <DeleteActions
          confirmLabel="Delete message"
          onConfirm={handleDelete}
          onClose={() => setStep('read')}
        />
      </Sheet>
    );
  }

  return (
    <Sheet
      title={isRunning ? formatRemainingTime(draft, now) : 'Still want to send?'}
      subtitle={isRunning ? 'Nothing to decide until the timer ends.' : formatDraftAge(draft, now)}
      onClose={onClose}
    >
      <DraftTextCard draft={draft} />
      {copy.hasFailed ? <ErrorNotice message="That didn’t finish. You can try again." /> : null}
      {isRunning ? null : (
        <>
          <Button
            label="Copy text"
            icon="copy-outline"
            variant="secondary"
            onPress={copy.run}
            isLoading={copy.isPending}
          />
          <Button
            label="Keep parked"
            icon="time-outline"
            variant="secondary"
            onPress={() => setStep('cooldown')}
          />
        </>
      )}
      <Button
        label="Delete"
        icon="trash-outline"
        variant="secondary"
        onPress={() => setStep('delete')}
      />
    </Sheet>
  );
}
