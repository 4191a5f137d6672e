import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { RecordCountCard } from '@/components/backup/RecordCountCard';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { DeleteSheet } from '@/components/ui/DeleteSheet';
import { Header } from '@/components/ui/Header';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { ResourceView } from '@/components/ui/ResourceView';
import { Screen } from '@/components/ui/Screen';
import { useAppStore, useStoresContext } from '@/hooks/useAppStore';
import { useReload } from '@/hooks/useReload';

export default function DeleteAllScreen(): ReactElement {
  const { rebuildStores } = useStoresContext();
  const { counts, loadCounts, deleteAllData } = useAppStore('backup', (state) => state);
  const [isConfirming, setIsConfirming] = useState(false);
  useReload(loadCounts);

  return (
    <Screen
      header={<Header title="Delete all data" />}
      footer={
        <Button
          label="Delete everything"
          variant="destructive"
          icon="trash-outline"
          onPress={() => setIsConfirming(true)}
        />
      }
    >
      <AppText variant="title" role="heading">
        Erase Leeward’s data from this phone
      </AppText>
      <AppText isMuted>
        This deletes your entries, photos, plans, profile and settings, and signs you out. It
        doesn’t delete an account, or backup files that you saved.
      </AppText>
      <ListCard>
        <ListRow
          title="Billing continues"
          subtitle="Deleting doesn’t cancel Leeward Plus. A trial’s reminder stops until you set the app up again."
          leading={<IconTile icon="card-outline" tint="amber" />}
          onPress={() => router.navigate('/settings/subscription')}
        />
        <ListRow
          title="Back up first"
          subtitle="Only a file can bring entries back."
          leading={<IconTile icon="archive-outline" tint="green" />}
          onPress={() => router.navigate('/settings/export')}
        />
      </ListCard>
      <ResourceView resource={counts} onRetry={loadCounts}>
        {(data) => <RecordCountCard title="On this phone now" counts={data} />}
      </ResourceView>
      {isConfirming ? (
        <DeleteSheet
          title="Delete everything?"
          message="Everything you wrote is erased, your safety plan too. This can’t be undone, and it doesn’t cancel a subscription."
          confirmLabel="Yes, delete everything"
          onConfirm={() => deleteAllData(rebuildStores)}
          onClose={() => setIsConfirming(false)}
        />
      ) : null}
    </Screen>
  );
}
