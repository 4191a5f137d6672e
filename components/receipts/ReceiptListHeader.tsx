import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ListCard } from '@/components/ui/Card';
import { Chip, ChipGroup } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { FeatureTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RECEIPT_KIND_CONTENT } from '@/content/receipts';
import { RECEIPT_KINDS } from '@/domain/receipt';
import { useAppStore } from '@/hooks/useAppStore';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';

export function ReceiptListHeader(): ReactElement {
  const { kindFilter, setKindFilter } = useAppStore('receipt', (state) => state);
  const isCompact = useIsCompactLayout();

  return (
    <>
      <ListCard>
        <ListRow
          title="Show me one"
          subtitle={isCompact ? undefined : 'For when it’s hard to remember'}
          leading={<FeatureTile name="receipts" size={isCompact ? 32 : undefined} />}
          trailing={<Icon name="shuffle" />}
          onPress={() => router.navigate('/receipt/random')}
        />
      </ListCard>
      <ChipGroup label="Filter Receipts">
        {[null, ...RECEIPT_KINDS].map((kind) => (
          <Chip
            key={kind ?? 'all'}
            label={kind === null ? 'All' : RECEIPT_KIND_CONTENT[kind].pluralLabel}
            isSelected={kind === kindFilter}
            onPress={() => setKindFilter(kind)}
          />
        ))}
      </ChipGroup>
    </>
  );
}
