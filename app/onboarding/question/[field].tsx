import { Redirect, router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { QuestionHeader } from '@/components/onboarding/QuestionHeader';
import { AnswerForm } from '@/components/profile/AnswerForm';
import { PROFILE_QUESTIONS } from '@/content/profileQuestions';
import { goBack } from '@/utils/navigation';

export default function OnboardingQuestionScreen(): ReactElement {
  const { field, mode } = useLocalSearchParams<{ field: string; mode?: 'edit' }>();
  const questionIndex = PROFILE_QUESTIONS.findIndex((question) => question.field === field);
  const question = PROFILE_QUESTIONS[questionIndex];
  const nextQuestion = PROFILE_QUESTIONS[questionIndex + 1];

  function openNextScreen(): void {
    router.navigate(
      nextQuestion ? `/onboarding/question/${nextQuestion.field}` : '/onboarding/summary',
    );
  }

  if (question === undefined) {
    return <Redirect href="/onboarding" />;
  }
  return (
    <AnswerForm
      key={field}
      question={question}
      header={<QuestionHeader question={question} />}
      submitLabel="Continue"
      clearLabel="Skip"
      onDone={mode === 'edit' ? goBack : openNextScreen}
    />
  );
}
