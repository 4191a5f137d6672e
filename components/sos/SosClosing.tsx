import { router } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CalmSeaArt } from '@/components/art/CalmSeaArt';
import { ExerciseScreen } from '@/components/exercise/ExerciseScreen';
import { StepTransition } from '@/components/exercise/StepTransition';
import { Button } from '@/components/ui/Button';
import { FocusedHeading } from '@/components/ui/FocusedHeading';
import { ErrorNotice } from '@/components/ui/Notice';
import { TEXT_LIMITS } from '@/constants/limits';
import { isIntensityElevated } from '@/domain/episode';
import { useAnswerGuard } from '@/hooks/useAnswerGuard';
import { useAppStore } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useExerciseControls } from '@/hooks/useExerciseControls';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';
import { useUnsavedForm } from '@/hooks/useUnsavedForm';
import type { Episode } from '@/types/episode';
import { createFearForm } from '@/types/episodeForm';
import { goBack } from '@/utils/navigation';
import { isWithinLimit, trimToNull } from '@/utils/text';

import { FearQuestion } from './FearQuestion';
import { SaveStatus } from './SaveStatus';
import { ToolSuggestion } from './ToolSuggestion';

interface SosClosingProps {
  episode: Episode;
}

export function SosClosing({ episode }: SosClosingProps): ReactElement {
  const { hasAnswers, saveFearedOutcome, retryFailedSave, discardEpisode } = useAppStore(
    'sos',
    (state) => state,
  );
  const controls = useExerciseControls();
  const isShortScreen = useIsShortScreen();
  const canAnswer = useAnswerGuard(episode.id);
  const form = useMemo(() => createFearForm(episode.id), [episode.id]);
  const { values, updateValues, deleteStoredValues } = useUnsavedForm(form);
  const [hasFearSaveFailed, setHasFearSaveFailed] = useState(false);
  const isElevated = isIntensityElevated(episode);
  const isTextValid = isWithinLimit(values.text, TEXT_LIMITS.note);

  /** Saves the fear and then calls navigate. A failed save blocks the exit only once. */
  const exit = useAsyncAction(async (navigate: () => void) => {
    if (!canAnswer()) {
      return;
    }
    if (!isTextValid || (trimToNull(values.text) === null && episode.fearedOutcome === null)) {
      retryFailedSave();
    } else if (await saveFearedOutcome(values.text)) {
      deleteStoredValues();
    } else if (!hasFearSaveFailed) {
      setHasFearSaveFailed(true);
      return;
    }
    navigate();
  });

  const discard = useAsyncAction(async () => {
    await discardEpisode();
    goBack();
  });

  const toolSuggestion = (
    <ToolSuggestion
      category={episode.category}
      onOpen={(route) => exit.run(() => router.replace(route))}
    />
  );

  return (
    <ExerciseScreen
      controls={controls}
      cornerAction="crisis"
      onClose={() => exit.run(goBack)}
      footer={
        <>
          {discard.hasFailed ? (
            <ErrorNotice message="That didn’t delete. You can try again." />
          ) : null}
          {hasAnswers || values.text !== '' ? null : (
            <Button label="Opened by accident" variant="text" onPress={discard.run} />
          )}
          <Button
            label="Done"
            onPress={() => exit.run(goBack)}
            isDisabled={!isTextValid}
            isLoading={exit.isPending}
          />
        </>
      }
    >
      <StepTransition>
        {isElevated ? null : (
          <View style={styles.artwork}>
            <CalmSeaArt size={isShortScreen ? 72 : 164} />
          </View>
        )}
        <FocusedHeading variant={isShortScreen ? 'title' : 'display'} isCentered>
          {isElevated ? 'Still hard. You didn’t do it wrong' : 'You stayed with it'}
        </FocusedHeading>
        <SaveStatus episode={episode} />
        {isElevated ? (
          <>
            <Button
              label="Talk to someone"
              variant="sos"
              icon="call"
              onPress={controls.openCrisisSheet}
            />
            {toolSuggestion}
          </>
        ) : null}
        <FearQuestion text={values.text} onChangeText={(text) => updateValues({ text })} />
        {isElevated ? null : toolSuggestion}
      </StepTransition>
    </ExerciseScreen>
  );
}

const styles = StyleSheet.create({
  artwork: { alignItems: 'center' },
});
