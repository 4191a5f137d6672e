import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { DeleteActions } from '@/components/ui/DeleteSheet';
import { DISCARD_HEADING, DiscardActions } from '@/components/ui/DiscardSheet';
import { ErrorNotice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { TEXT_LIMITS } from '@/constants/limits';
import { useAppStore } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useNow } from '@/hooks/useNow';
import { useSnackbar } from '@/hooks/useSnackbar';
import type { CheckIn } from '@/types/checkIn';
import { formatRelativeDay } from '@/utils/dates';
import { isWithinLimit, trimToNull } from '@/utils/text';

import { MoodPicker } from './MoodPicker';

interface CheckInSheetProps {
  checkIn: CheckIn;
  onClose: () => void;
}

export function CheckInSheet({ checkIn, onClose }: CheckInSheetProps): ReactElement {
  const now = useNow();
  const showSnackbar = useSnackbar();
  const { updateCheckIn, deleteCheckIn } = useAppStore('checkIn', (state) => state);
  const [step, setStep] = useState<'edit' | 'discard' | 'delete'>('edit');
  const [mood, setMood] = useState(checkIn.mood);
  const [noteText, setNoteText] = useState(checkIn.note ?? '');

  const note = trimToNull(noteText);
  const hasChanges = mood !== checkIn.mood || note !== checkIn.note;
  const headings = {
    edit: { title: formatRelativeDay(parseISO(checkIn.date), now) },
    discard: DISCARD_HEADING,
    delete: {
      title: 'Delete this check-in?',
      subtitle: 'Its mood and line are erased from this phone. Your other days stay.',
    },
  };

  const save = useAsyncAction(async () => {
    await updateCheckIn({ ...checkIn, mood, note });
    showSnackbar('Check-in saved');
    onClose();
  });

  async function handleDelete(): Promise<void> {
    await deleteCheckIn(checkIn.id);
    showSnackbar('Check-in deleted');
    onClose();
  }

  function handleClose(): void {
    if (step !== 'edit') {
      setStep('edit');
    } else if (hasChanges) {
      setStep('discard');
    } else {
      onClose();
    }
  }

  return (
    <Sheet {...headings[step]} onClose={handleClose}>
      {step === 'edit' ? (
        <>
          <MoodPicker value={mood} onChange={setMood} />
          <TextField
            label="A line about the day (optional)"
            value={noteText}
            onChangeText={setNoteText}
            limit={TEXT_LIMITS.line}
            multiline
            returnKeyType="done"
            submitBehavior="blurAndSubmit"
          />
          {save.hasFailed ? <ErrorNotice /> : null}
          <Button
            label="Save"
            onPress={save.run}
            isLoading={save.isPending}
            isDisabled={!isWithinLimit(noteText, TEXT_LIMITS.line)}
          />
          <Button
            label="Delete"
            variant="text"
            icon="trash-outline"
            onPress={() => setStep('delete')}
          />
        </>
      ) : null}
      {step === 'discard' ? <DiscardActions onKeep={handleClose} onDiscard={onClose} /> : null}
      {step === 'delete' ? (
        <DeleteActions
          confirmLabel="Delete check-in"
          onConfirm={handleDelete}
          onClose={handleClose}
        />
      ) : null}
    </Sheet>
  );
}
