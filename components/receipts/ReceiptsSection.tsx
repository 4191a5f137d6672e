import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { PlusOffer } from '@/components/subscription/PlusOffer';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { FloatingButton } from '@/components/ui/FloatingButton';
import { NoMatchesCard } from '@/components/ui/NoMatchesCard';
import { PagedListView } from '@/components/ui/PagedListView';
import { RECEIPT_KIND_CONTENT } from '@/content/receipts';
import { useAccess } from '@/hooks/useAccess';
import { useAppStore } from '@/hooks/useAppStore';
import { useNow } from '@/hooks/useNow';
import { useReload } from '@/hooks/useReload';

import { ReceiptListHeader } from './ReceiptListHeader';
import { ReceiptRow } from './ReceiptRow';

function openNewReceipt(): void {
  router.navigate('/receipt/new');
}

export function ReceiptsSection(): ReactElement {
  const { receipts, hasReceipts, kindFilter, setKindFilter, loadReceipts, loadNextPage } =
    useAppStore('receipt', (state) => state);
  const canCreate = useAccess('createCollectionItem');
  const now = useNow();
  useReload(loadReceipts);

  const emptyState =
    hasReceipts && kindFilter !== null ? (
      <NoMatchesCard
        title={`No ${RECEIPT_KIND_CONTENT[kindFilter].pluralLabel.toLowerCase()} saved yet`}
        message="They’ll show up here when you add one."
        clearLabel="Show all"
        onClear={() => setKindFilter(null)}
      />
    ) : (
      <EmptyState
        icon="receipts"
        title="Keep the good stuff"
        message="A kind text, a thing you finished. Save it now, for a day when it’s hard to remember."
        action={
          canCreate ? (
            <Button label="Add my first Receipt" icon="add" onPress={openNewReceipt} />
          ) : null
        }
      />
    );

  return (
    <>
      <PagedListView
        list={receipts}
        header={hasReceipts ? <ReceiptListHeader /> : null}
        footer={!canCreate && receipts.status === 'ready' ? <PlusOffer name="receipts" /> : null}
        emptyState={emptyState}
        renderItem={(receipt) => <ReceiptRow receipt={receipt} now={now} />}
        onRetry={loadReceipts}
        onEndReached={loadNextPage}
      />
      {canCreate && hasReceipts ? (
        <FloatingButton label="Add" accessibilityLabel="Add a Receipt" onPress={openNewReceipt} />
      ) : null}
    </>
  );
}
