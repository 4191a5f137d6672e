import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { AnswerForm } from '@/components/profile/AnswerForm';
import { Header } from '@/components/ui/Header';
import { PROFILE_QUESTIONS } from '@/content/profileQuestions';
import { goBack } from '@/utils/navigation';

export default function ProfileAnswerScreen(): ReactElement {
  const { field } = useLocalSearchParams<{ field: string }>();
  const question = PROFILE_QUESTIONS.find((candidate) => candidate.field === field);

  if (question === undefined) {
    return <Redirect href="/settings/profile" />;
  }
  return (
    <AnswerForm
      question={question}
      header={<Header title={question.title} />}
      submitLabel="Save"
      clearLabel="Clear my answer"
      onDone={goBack}
    />
  );
}
