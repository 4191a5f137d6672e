import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CalmSeaArt } from '@/components/art/CalmSeaArt';
import { FearQuestion } from '@/components/sos/FearQuestion';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { DiscardSheet } from '@/components/ui/DiscardSheet';
import { FocusedHeading } from '@/components/ui/FocusedHeading';
import { Header } from '@/components/ui/Header';
import { ErrorNotice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { SPACING } from '@/constants/layout';
import { TEXT_LIMITS } from '@/constants/limits';
import { useAnswerGuard } from '@/hooks/useAnswerGuard';
import { useAppStore } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useUnsavedForm } from '@/hooks/useUnsavedForm';
import { createFearForm } from '@/types/episodeForm';
import { goBack } from '@/utils/navigation';
import { isWithinLimit, trimToNull } from '@/utils/text';

interface FearFormProps {
  episodeId: string;
}

/** The one question that follows a saved episode. */
export function FearForm({ episodeId }: FearFormProps): ReactElement {
  const saveFearedOutcome = useAppStore('episode', (state) => state.saveFearedOutcome);
  const isCompactLayout = useIsCompactLayout();
  const canAnswer = useAnswerGuard(episodeId);
  const form = useMemo(() => createFearForm(episodeId), [episodeId]);
  const { values, updateValues, deleteStoredValues } = useUnsavedForm(form);
  const hasText = trimToNull(values.text) !== null;
  const guard = useLeaveGuard(hasText);

  const save = useAsyncAction(async () => {
    if (!canAnswer()) {
      return;
    }
    if (hasText) {
      await saveFearedOutcome(episodeId, values.text);
    }
    guard.allowLeave();
    goBack();
  });

  return (
    <Screen
      header={<Header title="One question" leading="close" />}
      footer={
        <>
          {save.hasFailed ? <ErrorNotice /> : null}
          <Button
            label="Done"
            onPress={save.run}
            isDisabled={!isWithinLimit(values.text, TEXT_LIMITS.note)}
            isLoading={save.isPending}
          />
        </>
      }
    >
      <View style={styles.summary}>
        <CalmSeaArt size={isCompactLayout ? 72 : 148} />
        <FocusedHeading variant="title" isCentered>
          You gave it a name
        </FocusedHeading>
        <Badge label="Episode saved" tint="green" icon="checkmark" />
      </View>
      <FearQuestion text={values.text} onChangeText={(text) => updateValues({ text })} />
      <DiscardSheet guard={guard} onDiscard={deleteStoredValues} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: SPACING.gap, marginTop: SPACING.small },
});
