import { useState, type ReactElement } from 'react';
import { shallow } from 'zustand/shallow';

import { OutcomeFields } from '@/components/evidence/OutcomeFields';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { DiscardSheet } from '@/components/ui/DiscardSheet';
import { Header } from '@/components/ui/Header';
import { ErrorNotice } from '@/components/ui/Notice';
import { QuoteCard } from '@/components/ui/QuoteCard';
import { Screen } from '@/components/ui/Screen';
import { TEXT_LIMITS } from '@/constants/limits';
import { isFollowUpDue } from '@/domain/followUp';
import {
  formatFearCaption,
  formatFollowUpTitle,
  formatPostponeMessage,
} from '@/domain/followUpText';
import { useAppStore } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useNow } from '@/hooks/useNow';
import { useSnackbar } from '@/hooks/useSnackbar';
import type { AnswerResult } from '@/stores/followUpStore';
import type { FollowUp, PostponeAction } from '@/types/followUp';
import { goBack } from '@/utils/navigation';
import { isWithinLimit, quoteText } from '@/utils/text';

interface FollowUpQuestionProps {
  followUp: FollowUp;
  onAnswered: (result: AnswerResult) => void;
}

export function FollowUpQuestion({ followUp, onAnswered }: FollowUpQuestionProps): ReactElement {
  const answerFollowUp = useAppStore('followUp', (state) => state.answerFollowUp);
  const postponeFollowUp = useAppStore('followUp', (state) => state.postponeFollowUp);
  const showSnackbar = useSnackbar();
  const isShortScreen = useIsShortScreen();
  const now = useNow();
  const storedValues = { outcome: followUp.outcome, outcomeNote: followUp.outcomeNote ?? '' };
  const [values, setValues] = useState(storedValues);
  const guard = useLeaveGuard(!shallow(values, storedValues));
  const { outcome, outcomeNote } = values;
  // Postponing closes the screen, which would discard a typed note.
  const canPostpone = isFollowUpDue(followUp, now) && outcomeNote === '';

  const save = useAsyncAction(async () => {
    if (outcome !== null) {
      onAnswered(await answerFollowUp(followUp.id, { outcome, outcomeNote }));
    }
  });

  const postponement = useAsyncAction(async (action: PostponeAction) => {
    const dismissCount = await postponeFollowUp(followUp.id, action);
    showSnackbar(formatPostponeMessage(dismissCount));
    guard.allowLeave();
    goBack();
  });

  // On a short screen these scroll with the content, so that all three answers stay visible.
  const postponeButtons = canPostpone ? (
    <ButtonRow>
      <Button
        label="Don’t know yet"
        variant="text"
        isCompact
        onPress={() => postponement.run('snooze')}
      />
      <Button
        label="Not now"
        variant="text"
        isCompact
        onPress={() => postponement.run('dismiss')}
      />
    </ButtonRow>
  ) : null;

  return (
    <Screen
      header={<Header title={formatFollowUpTitle(followUp, now)} leading="close" />}
      footer={
        <>
          {save.hasFailed || postponement.hasFailed ? <ErrorNotice /> : null}
          <Button
            label={followUp.outcome === null ? 'Add to my evidence' : 'Update my evidence'}
            onPress={save.run}
            isDisabled={outcome === null || !isWithinLimit(outcomeNote, TEXT_LIMITS.note)}
            isLoading={save.isPending}
          />
          {isShortScreen ? null : postponeButtons}
        </>
      }
    >
      <QuoteCard
        caption={formatFearCaption(followUp, now)}
        text={quoteText(followUp.prediction)}
        tint="purple"
      />
      <AppText variant={isShortScreen ? 'heading' : 'title'} role="heading">
        What actually happened?
      </AppText>
      <OutcomeFields values={values} onChange={(changes) => setValues({ ...values, ...changes })} />
      {isShortScreen ? postponeButtons : null}
      <DiscardSheet guard={guard} />
    </Screen>
  );
}
