import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useAppStore } from '@/hooks/useAppStore';
import { useReload } from '@/hooks/useReload';

import { SettingsRow } from '../settings/SettingsRow';

export function AccountRow(): ReactElement {
  const { account, loadAccount } = useAppStore('account', (state) => state);
  useReload(loadAccount);

  const isSignedIn = account.status === 'ready' && account.data !== null;

  return (
    <SettingsRow
      icon="person-circle-outline"
      label="Account"
      value={isSignedIn ? 'Signed in' : 'Optional'}
      onPress={() => router.navigate('/settings/account')}
    />
  );
}
