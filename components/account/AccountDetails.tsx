import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useAppStore } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';
import { useSnackbar } from '@/hooks/useSnackbar';
import type { Account } from '@/types/account';

import { DeleteAccountSheet } from './DeleteAccountSheet';
import { EntriesNotice } from './EntriesNotice';
import { LinkedPlanRow } from './LinkedPlanRow';
import { CalmSeaArt } from '../art/CalmSeaArt';
import { SettingsRow } from '../settings/SettingsRow';
import { AppText } from '../ui/AppText';
import { ListCard } from '../ui/Card';
import { FocusedHeading } from '../ui/FocusedHeading';

export function AccountDetails({ email }: Account): ReactElement {
  const signOut = useAppStore('account', (state) => state.signOut);
  const showSnackbar = useSnackbar();
  const isShortScreen = useIsShortScreen();
  const [isDeleteSheetOpen, setIsDeleteSheetOpen] = useState(false);

  const signOutAction = useAsyncAction(
    async () => {
      await signOut();
      showSnackbar('Signed out. Your entries are still here.');
    },
    () => showSnackbar('That didn’t sign you out. Try again.'),
  );

  return (
    <>
      <View style={styles.summary}>
        <CalmSeaArt size={isShortScreen ? 72 : 112} />
        <FocusedHeading variant="title" isCentered style={styles.title}>
          You’re signed in
        </FocusedHeading>
        <AppText isMuted isCentered style={styles.email}>
          {email}
        </AppText>
      </View>
      <ListCard>
        <LinkedPlanRow />
      </ListCard>
      <EntriesNotice />
      <ListCard>
        <SettingsRow
          icon="share-outline"
          label="Back up my entries"
          onPress={() => router.navigate('/settings/export')}
        />
        <SettingsRow icon="log-out-outline" label="Sign out" onPress={signOutAction.run} />
        <SettingsRow
          icon="trash-outline"
          label="Delete account"
          onPress={() => setIsDeleteSheetOpen(true)}
        />
      </ListCard>
      {isDeleteSheetOpen ? (
        <DeleteAccountSheet onClose={() => setIsDeleteSheetOpen(false)} />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', paddingVertical: SPACING.small },
  title: { marginTop: SPACING.gap },
  email: { alignSelf: 'stretch' },
});
