import { useState, type ReactElement } from 'react';
import { shallow } from 'zustand/shallow';

import { Button } from '@/components/ui/Button';
import { DiscardSheet } from '@/components/ui/DiscardSheet';
import { Header } from '@/components/ui/Header';
import { ErrorNotice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { TextField } from '@/components/ui/TextField';
import { TEXT_LIMITS } from '@/constants/limits';
import { isEpisodeFormValid, isMovedToFuture, toEpisodeFormValues } from '@/domain/episodeForm';
import { useAppStore } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useNow } from '@/hooks/useNow';
import { useServices } from '@/hooks/useServices';
import { useSnackbar } from '@/hooks/useSnackbar';
import type { Episode } from '@/types/episode';
import type { EpisodeFormValues } from '@/types/episodeForm';
import { goBack } from '@/utils/navigation';
import { trimToNull } from '@/utils/text';

import { CategoryField } from './CategoryField';
import { IntensityField } from './IntensityField';
import { RemoveFearSheet } from './RemoveFearSheet';
import { TriggerField } from './TriggerField';

interface EpisodeFormProps {
  episode: Episode;
  shouldFocusFear: boolean;
}

export function EpisodeForm({ episode, shouldFocusFear }: EpisodeFormProps): ReactElement {
  const { DateTimeInput } = useServices();
  const editEpisode = useAppStore('episode', (state) => state.editEpisode);
  const showSnackbar = useSnackbar();
  const now = useNow();
  const storedValues = toEpisodeFormValues(episode);
  const [values, setValues] = useState(storedValues);
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const guard = useLeaveGuard(!shallow(values, storedValues));
  const save = useAsyncAction(handleSave);
  const isRemovingEvidence =
    episode.followUpState === 'answered' && trimToNull(values.fearedOutcome) === null;

  function updateValues(changes: Partial<EpisodeFormValues>): void {
    setValues((previousValues) => ({ ...previousValues, ...changes }));
  }

  function handleDateChange(date: Date): void {
    updateValues({ wallClockMs: date.getTime() });
  }

  async function handleSave(): Promise<void> {
    await editEpisode(episode.id, values);
    setIsConfirmingRemoval(false);
    showSnackbar('Changes saved');
    guard.allowLeave();
    goBack();
  }

  return (
    <Screen
      header={<Header title="Edit episode" leading="close" />}
      footer={
        <>
          {save.hasFailed ? <ErrorNotice /> : null}
          <Button
            label="Save changes"
            onPress={isRemovingEvidence ? () => setIsConfirmingRemoval(true) : save.run}
            isDisabled={!isEpisodeFormValid(episode, values, now)}
            isLoading={save.isPending}
          />
        </>
      }
    >
      <CategoryField value={values.category} onChange={(category) => updateValues({ category })} />
      <IntensityField
        label="How strong before?"
        value={values.intensityBefore}
        onChange={(intensityBefore) => updateValues({ intensityBefore })}
        onClear={() => updateValues({ intensityBefore: null })}
      />
      <IntensityField
        label="How strong after?"
        value={values.intensityAfter}
        onChange={(intensityAfter) => updateValues({ intensityAfter })}
        onClear={() => updateValues({ intensityAfter: null })}
      />
      <TriggerField
        value={values.triggerId}
        onChange={(triggerId) => updateValues({ triggerId })}
      />
      <SectionHeading title="When was it?" />
      <DateTimeInput
        label="Date"
        mode="date"
        value={new Date(values.wallClockMs)}
        onChange={handleDateChange}
      />
      <DateTimeInput
        label="Time"
        mode="time"
        value={new Date(values.wallClockMs)}
        onChange={handleDateChange}
      />
      {isMovedToFuture(episode, values.wallClockMs, now) ? (
        <ErrorNotice message="That’s in the future. Pick an earlier date or time." />
      ) : null}
      <SectionHeading title="In your words" />
      <TextField
        label="Note (optional)"
        multiline
        limit={TEXT_LIMITS.note}
        value={values.note}
        onChangeText={(note) => updateValues({ note })}
      />
      <TextField
        label="What you feared (optional)"
        multiline
        autoFocus={shouldFocusFear}
        limit={TEXT_LIMITS.note}
        value={values.fearedOutcome}
        onChangeText={(fearedOutcome) => updateValues({ fearedOutcome })}
      />
      <DiscardSheet guard={guard} />
      {isConfirmingRemoval ? (
        <RemoveFearSheet
          episode={episode}
          onConfirm={handleSave}
          onClose={() => setIsConfirmingRemoval(false)}
        />
      ) : null}
    </Screen>
  );
}
