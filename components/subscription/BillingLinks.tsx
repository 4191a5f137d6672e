import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { SPACING } from '@/constants/layout';
import { useAppStore } from '@/hooks/useAppStore';
import { useManageSubscription } from '@/hooks/useManageSubscription';
import { useSubscription } from '@/hooks/useSubscription';

export function BillingLinks(): ReactElement {
  const { pendingAction, restorePurchases } = useAppStore('paywall', (state) => state);
  const { hasPlus } = useSubscription();
  const manageSubscription = useManageSubscription();

  return (
    <View style={styles.links}>
      {hasPlus ? null : (
        <>
          <Button
            label="Restore"
            variant="text"
            isCompact
            isLoading={pendingAction === 'restore'}
            isDisabled={pendingAction === 'purchase'}
            onPress={restorePurchases}
          />
          <Button label="Manage" variant="text" isCompact onPress={manageSubscription} />
        </>
      )}
      <Button
        label="Terms"
        variant="text"
        isCompact
        onPress={() => router.navigate('/legal/terms')}
      />
      <Button
        label="Privacy"
        variant="text"
        isCompact
        onPress={() => router.navigate('/legal/privacy')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    marginHorizontal: -SPACING.page,
  },
});
