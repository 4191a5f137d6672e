import { useState, type ReactElement } from 'react';
import { shallow } from 'zustand/shallow';

import { Button } from '@/components/ui/Button';
import { DiscardSheet } from '@/components/ui/DiscardSheet';
import { Header } from '@/components/ui/Header';
import { ErrorNotice } from '@/components/ui/Notice';
import { OptionCard } from '@/components/ui/OptionCard';
import { Screen } from '@/components/ui/Screen';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { TextField } from '@/components/ui/TextField';
import { TEXT_LIMITS } from '@/constants/limits';
import { isEvidenceFormValid, toEvidenceFormValues } from '@/domain/followUp';
import { useAppStore } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useServices } from '@/hooks/useServices';
import { useSnackbar } from '@/hooks/useSnackbar';
import type { Evidence } from '@/types/evidence';
import type { EvidenceFormValues } from '@/types/followUp';
import { goBack } from '@/utils/navigation';

import { DeletePredictionButton } from './DeletePredictionButton';
import { OutcomeFields } from './OutcomeFields';

interface PredictionFormProps {
  evidence: Evidence;
  isNew?: boolean;
}

export function PredictionForm({ evidence, isNew = false }: PredictionFormProps): ReactElement {
  const { DateTimeInput } = useServices();
  const savePrediction = useAppStore('evidence', (state) => state.savePrediction);
  const showSnackbar = useSnackbar();
  const storedValues = toEvidenceFormValues(evidence);
  const [values, setValues] = useState(storedValues);
  const guard = useLeaveGuard(!shallow(values, storedValues));

  function updateValues(changes: Partial<EvidenceFormValues>): void {
    setValues((previousValues) => ({ ...previousValues, ...changes }));
  }

  function closeForm(): void {
    guard.allowLeave();
    goBack();
  }

  const save = useAsyncAction(async () => {
    await savePrediction(evidence, values);
    showSnackbar('Prediction saved');
    closeForm();
  });

  return (
    <Screen
      header={<Header title={isNew ? 'New prediction' : 'Prediction'} leading="close" />}
      footer={
        <>
          {save.hasFailed ? <ErrorNotice /> : null}
          <Button
            label="Save prediction"
            onPress={save.run}
            isDisabled={!isEvidenceFormValid(values)}
            isLoading={save.isPending}
          />
        </>
      }
    >
      <TextField
        label="What are you afraid will happen?"
        placeholder="Something you can check later."
        multiline
        limit={TEXT_LIMITS.note}
        value={values.prediction}
        onChangeText={(prediction) => updateValues({ prediction })}
      />
      <DateTimeInput
        label="Day to check"
        mode="date"
        value={new Date(values.checkAt)}
        onChange={(date) => updateValues({ checkAt: date.toISOString() })}
      />
      <SectionHeading title="What actually happened?" />
      <OptionCard
        label="Don’t know yet"
        description="We’ll ask on the day you picked"
        icon="time-outline"
        isSelected={values.outcome === null}
        onPress={() => updateValues({ outcome: null })}
      />
      <OutcomeFields values={values} onChange={updateValues} />
      {isNew ? null : <DeletePredictionButton evidenceId={evidence.id} onDeleted={closeForm} />}
      <DiscardSheet guard={guard} />
    </Screen>
  );
}
