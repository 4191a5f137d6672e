import { useEffect, type ReactElement } from 'react';

import { AccountDetails } from '@/components/account/AccountDetails';
import { SignInFlow } from '@/components/account/SignInFlow';
import { Header } from '@/components/ui/Header';
import { ResourceView } from '@/components/ui/ResourceView';
import { Screen } from '@/components/ui/Screen';
import { useAppStore } from '@/hooks/useAppStore';
import { useReload } from '@/hooks/useReload';
import { useIsScreenVisible } from '@/hooks/useScreenVisibility';

export default function AccountScreen(): ReactElement {
  const { account, loadAccount, syncLinkedPlan } = useAppStore('account', (state) => state);
  const isVisible = useIsScreenVisible();

  useReload(loadAccount);
  // On focus only: useReload would also call the server each minute.
  useEffect(() => {
    if (isVisible) {
      void syncLinkedPlan();
    }
  }, [isVisible, syncLinkedPlan]);

  if (account.status === 'ready' && account.data === null) {
    return <SignInFlow />;
  }
  return (
    <Screen header={<Header title="Account" />}>
      <ResourceView resource={account} onRetry={syncLinkedPlan}>
        {(data) => (data === null ? null : <AccountDetails email={data.email} />)}
      </ResourceView>
    </Screen>
  );
}
