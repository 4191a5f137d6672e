import { useState, type ReactElement, type ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { TEXT_LIMITS } from '@/constants/limits';
import type { ProfileQuestion } from '@/content/profileQuestions';
import { useAppStore } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';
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
  children?: ReactNode;
}

export function AnswerForm({
  question: { field, hint },
  header,
  submitLabel,
  clearLabel,
  onDone,
  children,
}: AnswerFormProps): ReactElement {
  const storedAnswers = useAppStore('profile', selectAnswers);
  const updateAnswers = useAppStore('profile', (state) => state.updateAnswers);
  const [answers, setAnswers] = useState(storedAnswers);
  const copingText = answers.copingStatement ?? '';

  const save = useAsyncAction(async (source: ProfileAnswers) => {
    await updateAnswers({ [field]: source[field] });
    setAnswers(source);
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
      {children}
      <AnswerInput
        field={field}
        answers={answers}
        onChange={(changes) => setAnswers({ ...answers, ...changes })}
      />
    </Screen>
  );
}
