import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { useAppStore } from '@/hooks/useAppStore';
import { useServices } from '@/hooks/useServices';

import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';
import { TwoPhonesArt } from './TwoPhonesArt';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Header } from '../ui/Header';
import { Screen } from '../ui/Screen';

function SignInUnavailable(): ReactElement {
  return (
    <Screen
      header={<Header title="Account" />}
      footer={
        <Button label="See my plan" onPress={() => router.navigate('/settings/subscription')} />
      }
    >
      <TwoPhonesArt />
      <AppText variant="title" role="heading">
        Sign-in isn’t available
      </AppText>
      <AppText isMuted>
        This version of Leeward has no accounts. You can still restore Leeward Plus on any phone
        that uses the same app store account.
      </AppText>
    </Screen>
  );
}

export function SignInFlow(): ReactElement {
  const { api } = useServices();
  const codeRequest = useAppStore('account', (state) => state.codeRequest);
  const [emailText, setEmailText] = useState(codeRequest?.email ?? '');

  if (!api.isConfigured) {
    return <SignInUnavailable />;
  }
  if (codeRequest !== null) {
    return <CodeStep {...codeRequest} />;
  }
  return <EmailStep emailText={emailText} onEmailTextChange={setEmailText} />;
}
