import { useState, type ReactElement, type ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { DiscardSheet } from '@/components/ui/DiscardSheet';
import { FocusedHeading } from '@/components/ui/FocusedHeading';
import { Header } from '@/components/ui/Header';
import { ErrorNotice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { SAFETY_PLAN_CONTENT } from '@/content/safetyPlan';
import { createPartForm, hasEntryChanges, isEntryValid } from '@/domain/safetyPlan';
import { useAppStore } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useServices } from '@/hooks/useServices';
import { useUnsavedForm } from '@/hooks/useUnsavedForm';
import type { SafetyPlanItem, SafetyPlanPart } from '@/types/safetyPlan';

import { EntryList } from './EntryList';

interface PartFormProps {
  /** Read once, with items. Pass part as the key to edit another one. */
  part: SafetyPlanPart;
  items: SafetyPlanItem[];
  /** Shown above the question. */
  progress?: ReactNode;
  submitLabel: string;
  onSaved: () => void;
  /** Adds a Back button, which saves the part before it calls this. */
  onBack?: () => void;
}

export function PartForm({
  part,
  items,
  progress,
  submitLabel,
  onSaved,
  onBack,
}: PartFormProps): ReactElement {
  const { generateId } = useServices();
  const savePart = useAppStore('safetyPlan', (state) => state.savePart);
  const [form] = useState(() => createPartForm(part, items, generateId()));
  const { values, updateValues, deleteStoredValues } = useUnsavedForm(form);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const isValid = values.entries.every(isEntryValid);
  const guard = useLeaveGuard(hasEntryChanges(values.entries, form.initialValues.entries));
  const { question, description } = SAFETY_PLAN_CONTENT[part];

  const save = useAsyncAction(async (onSuccess: () => void) => {
    setHasSubmitted(true);
    if (isValid) {
      await savePart(part, values.entries);
      guard.allowLeave();
      onSuccess();
    }
  });

  return (
    <Screen
      header={<Header title="Safety plan" leading="close" />}
      footer={
        <>
          {hasSubmitted && !isValid ? (
            <ErrorNotice message="A field above needs a change." />
          ) : null}
          {save.hasFailed ? <ErrorNotice /> : null}
          <ButtonRow>
            {onBack ? (
              <Button label="Back" variant="secondary" onPress={() => save.run(onBack)} />
            ) : null}
            <Button
              label={submitLabel}
              onPress={() => save.run(onSaved)}
              isLoading={save.isPending}
            />
          </ButtonRow>
        </>
      }
    >
      {progress}
      <FocusedHeading variant="title">{question}</FocusedHeading>
      <AppText isMuted>{description}</AppText>
      <EntryList
        part={part}
        entries={values.entries}
        areErrorsVisible={hasSubmitted}
        onChange={(entries) => updateValues({ entries })}
      />
      <DiscardSheet guard={guard} onDiscard={deleteStoredValues} />
    </Screen>
  );
}
