import { useState, type ReactElement, type ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { DiscardSheet } from '@/components/ui/DiscardSheet';
import { ErrorNotice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { TEXT_LIMITS } from '@/constants/limits';
import type { ProfileQuestion } from '@/content/profileQuestions';
import { useAppStore } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { EMPTY_ANSWERS, selectAnswers } from '@/stores/profileStore';
import type { ProfileAnswers } from '@/types/profile';
import { isWithinLimit, trimToNull } from '@/utils/text';

import { AnswerInput } from './AnswerInput';

interface AnswerFormProps {
  question: ProfileQuestion;
  header: ReactNode;
  submitLabel: string;
  /** Labels the action that stores no answer. */
  clearLabel: string;
  onDone: () => void;
}

export function AnswerForm({
  question: { field, hint },
  header,
  submitLabel,
  clearLabel,
  onDone,
}: AnswerFormProps): ReactElement {
  const storedAnswers = useAppStore('profile', selectAnswers);
  const updateAnswers = useAppStore('profile', (state) => state.updateAnswers);
  const [answers, setAnswers] = useState(storedAnswers);
  const copingText = answers.copingStatement ?? '';
  const leaveGuard = useLeaveGuard(
    field === 'copingStatement' && trimToNull(copingText) !== storedAnswers.copingStatement,
  );

  const save = useAsyncAction(async (source: ProfileAnswers) => {
    await updateAnswers({ [field]: source[field] });
    setAnswers(source);
    leaveGuard.allowLeave();
    onDone();
  });

  return (
    <Screen
      header={header}
      footer={
        <>
          {save.hasFailed ? <ErrorNotice /> : null}
          <Button
            label={submitLabel}
            isDisabled={!isWithinLimit(copingText, TEXT_LIMITS.line)}
            onPress={() => save.run({ ...answers, copingStatement: trimToNull(copingText) })}
          />
          <Button label={clearLabel} variant="text" onPress={() => save.run(EMPTY_ANSWERS)} />
        </>
      }
    >
      <AppText isMuted>{hint}</AppText>
      <AnswerInput
        field={field}
        answers={answers}
        onChange={(changes) => setAnswers({ ...answers, ...changes })}
      />
      <DiscardSheet guard={leaveGuard} />
    </Screen>
  );
}
