import { useState, type ReactElement } from 'react';

import { CODE_LENGTH, CODE_LIFETIME_MINUTES } from '@/contract/api';
import { formatSignInError } from '@/domain/signIn';
import { useAppStore } from '@/hooks/useAppStore';
import { useBackPress } from '@/hooks/useBackPress';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';
import { useSignInAction } from '@/hooks/useSignInAction';
import { useSnackbar } from '@/hooks/useSnackbar';
import { isApiError, type CodeRequest } from '@/types/account';

import { CodeField } from './CodeField';
import { ResendButton } from './ResendButton';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { FocusedHeading } from '../ui/FocusedHeading';
import { Header } from '../ui/Header';
import { IconTile } from '../ui/IconTile';
import { ErrorNotice } from '../ui/Notice';
import { Screen } from '../ui/Screen';

export function CodeStep({ email, resendAtMs }: CodeRequest): ReactElement {
  const { signIn, requestCode, closeCodeEntry } = useAppStore('account', (state) => state);
  const showSnackbar = useSnackbar();
  const isShortScreen = useIsShortScreen();
  const [code, setCode] = useState('');
  useBackPress(closeCodeEntry);

  const verification = useSignInAction((enteredCode: string) => signIn(email, enteredCode));
  const resend = useSignInAction(async () => {
    verification.clearError();
    await requestCode(email);
    setCode('');
    showSnackbar('A new code is on its way.');
  });
  const error = verification.error ?? resend.error;

  function handleCodeChange(changedCode: string): void {
    if (changedCode === code) {
      return;
    }
    setCode(changedCode);
    verification.clearError();
    resend.clearError();
    if (changedCode.length === CODE_LENGTH) {
      void verification.run(changedCode);
    }
  }

  return (
    <Screen
      header={<Header title="Account" onLeadingPress={closeCodeEntry} />}
      footer={
        <>
          {error ? <ErrorNotice message={formatSignInError(error)} /> : null}
          <Button
            label="Sign in"
            onPress={() => verification.run(code)}
            isDisabled={code.length < CODE_LENGTH}
            isLoading={verification.isPending}
          />
        </>
      }
    >
      {isShortScreen ? null : <IconTile icon="mail-unread-outline" tint="green" size={64} />}
      <FocusedHeading variant="title">Check your email</FocusedHeading>
      <AppText isMuted>
        We sent a code to <AppText variant="bodyStrong">{email}</AppText>. It works for{' '}
        {CODE_LIFETIME_MINUTES} minutes.
      </AppText>
      <CodeField
        code={code}
        isInvalid={isApiError(error, 'invalidCode')}
        onChange={handleCodeChange}
      />
      <ResendButton
        key={resendAtMs}
        resendAtMs={resendAtMs}
        isLoading={resend.isPending}
        onPress={resend.run}
      />
      <Button label="Use a different email" variant="link" isCompact onPress={closeCodeEntry} />
    </Screen>
  );
}
