import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { SlipCard } from '@/components/slips/SlipCard';
import { PlusOffer } from '@/components/subscription/PlusOffer';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { ListScreen } from '@/components/ui/ListScreen';
import { PagedListView } from '@/components/ui/PagedListView';
import type { TintName } from '@/constants/colors';
import { useAccess } from '@/hooks/useAccess';
import { useAppStore } from '@/hooks/useAppStore';
import { useReload } from '@/hooks/useReload';
import { getItemAt } from '@/utils/arrays';

const SLIP_TINTS: TintName[] = ['purple', 'green', 'amber', 'blue'];

export default function PermissionSlipsScreen(): ReactElement {
  const { slips, loadSlips, loadNextPage } = useAppStore('permissionSlip', (state) => state);
  const canCreate = useAccess('createCollectionItem');
  useReload(loadSlips);

  return (
    <ListScreen
      header={<Header title="Permission Slips" />}
      footer={
        canCreate ? (
          <Button label="Write a slip" icon="add" onPress={() => router.navigate('/slips/new')} />
        ) : null
      }
    >
      <PagedListView
        list={slips}
        onRetry={loadSlips}
        onEndReached={loadNextPage}
        footer={canCreate || slips.status !== 'ready' ? null : <PlusOffer name="slips" />}
        emptyState={
          <EmptyState
            icon="slips"
            title="You’re allowed"
            message="To rest, to ask, to say no. Put it in writing, and count each time you use it."
          />
        }
        renderItem={(slip, index) => (
          <SlipCard slip={slip} tint={getItemAt(SLIP_TINTS, index % SLIP_TINTS.length)} />
        )}
      />
    </ListScreen>
  );
}
