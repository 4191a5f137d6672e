import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { shallow } from 'zustand/shallow';

import { CategoryField } from '@/components/episode/CategoryField';
import { IntensityField } from '@/components/episode/IntensityField';
import { TriggerField } from '@/components/episode/TriggerField';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { DiscardSheet } from '@/components/ui/DiscardSheet';
import { Header } from '@/components/ui/Header';
import { ErrorNotice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import { FIXED_BAR_MAX_SCALE } from '@/constants/fonts';
import { TEXT_LIMITS } from '@/constants/limits';
import { isQuickLogValid } from '@/domain/episodeForm';
import { useAppStore } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useHaptics } from '@/hooks/useHaptics';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useServices } from '@/hooks/useServices';
import { useUnsavedForm } from '@/hooks/useUnsavedForm';
import { QUICK_LOG_FORM } from '@/types/episodeForm';

export default function QuickLogScreen(): ReactElement {
  const saveQuickLog = useAppStore('episode', (state) => state.saveQuickLog);
  const playHaptic = useHaptics();
  const [episodeId] = useState(useServices().generateId);
  const { values, updateValues, deleteStoredValues } = useUnsavedForm(QUICK_LOG_FORM);
  const guard = useLeaveGuard(!shallow(values, QUICK_LOG_FORM.initialValues));
  const isIncomplete = values.category === null || values.intensityBefore === null;

  const save = useAsyncAction(async () => {
    if (isQuickLogValid(values)) {
      await saveQuickLog(episodeId, values);
      playHaptic('success');
      guard.allowLeave();
      router.replace(`/episode/${episodeId}/fear`);
    }
  });

  return (
    <Screen
      header={<Header title="Quick Log" leading="close" />}
      footer={
        <>
          {save.hasFailed ? <ErrorNotice /> : null}
          {isIncomplete ? (
            <AppText variant="small" maxScale={FIXED_BAR_MAX_SCALE} isMuted isCentered>
              {values.category === null ? 'Start with what happened.' : 'Now, how strong is it?'}
            </AppText>
          ) : null}
          <Button
            label="Save"
            onPress={save.run}
            isDisabled={!isQuickLogValid(values)}
            isLoading={save.isPending}
          />
        </>
      }
    >
      <CategoryField value={values.category} onChange={(category) => updateValues({ category })} />
      <IntensityField
        label="How strong?"
        value={values.intensityBefore}
        onChange={(intensityBefore) => updateValues({ intensityBefore })}
      />
      <TriggerField
        value={values.triggerId}
        onChange={(triggerId) => updateValues({ triggerId })}
      />
      <TextField
        label="Note (optional)"
        placeholder="A few words are plenty."
        multiline
        limit={TEXT_LIMITS.note}
        value={values.note}
        onChangeText={(note) => updateValues({ note })}
      />
      <DiscardSheet guard={guard} onDiscard={deleteStoredValues} />
    </Screen>
  );
}
