import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { emailSchema } from '@/contract/api';
import { formatSignInError } from '@/domain/signIn';
import { useAppStore } from '@/hooks/useAppStore';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { useSignInAction } from '@/hooks/useSignInAction';
import { isApiError } from '@/types/account';

import { EntriesNotice } from './EntriesNotice';
import { TwoPhonesArt } from './TwoPhonesArt';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Header } from '../ui/Header';
import { ErrorNotice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { TextField } from '../ui/TextField';

interface EmailStepProps {
  emailText: string;
  onEmailTextChange: (text: string) => void;
}

export function EmailStep({ emailText, onEmailTextChange }: EmailStepProps): ReactElement {
  const { requestCode, openCodeEntry } = useAppStore('account', (state) => state);
  const isCompact = useIsCompactLayout();
  const [isInvalid, setIsInvalid] = useState(false);
  const request = useSignInAction(requestCode);

  const email = emailSchema.safeParse(emailText).data;
  const retryAfterSeconds = isApiError(request.error, 'rateLimited')
    ? request.error.retryAfterSeconds
    : null;

  function handleChangeText(text: string): void {
    onEmailTextChange(text);
    setIsInvalid(false);
    request.clearError();
  }

  function handleSubmit(): void {
    setIsInvalid(email === undefined);
    if (email !== undefined) {
      void request.run(email);
    }
  }

  return (
    <Screen
      header={<Header title="Account" />}
      footer={
        <>
          {request.error ? <ErrorNotice message={formatSignInError(request.error)} /> : null}
          <Button label="Email me a code" onPress={handleSubmit} isLoading={request.isPending} />
        </>
      }
    >
      {isCompact ? null : <TwoPhonesArt />}
      <AppText variant="title" role="heading">
        Take your plan with you
      </AppText>
      <AppText isMuted>
        Sign in to use Leeward Plus on another phone. It’s optional, and there’s no password.
      </AppText>
      <TextField
        label="Email"
        icon="mail-outline"
        value={emailText}
        onChangeText={handleChangeText}
        onSubmitEditing={handleSubmit}
        error={isInvalid ? 'Enter one email address, like name@example.com.' : null}
        placeholder="name@example.com"
        inputMode="email"
        enterKeyHint="next"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      {email !== undefined && retryAfterSeconds !== null ? (
        <Button
          label="I already have a code"
          variant="link"
          onPress={() => openCodeEntry(email, retryAfterSeconds)}
        />
      ) : null}
      <EntriesNotice />
      <Button
        label="Privacy Policy"
        variant="text"
        isCompact
        onPress={() => router.navigate('/legal/privacy')}
      />
    </Screen>
  );
}
