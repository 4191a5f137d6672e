import { useState, type ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { describeFingerprint, sumCounts } from '@/domain/counts';
import { PATTERN_UNLOCKS } from '@/domain/patternUnlocks';
import type { LabeledCount } from '@/types/pattern';
import { formatCount } from '@/utils/text';

import { ChartCard } from './ChartCard';
import { CountBars } from './CountBars';

const GROUPINGS = [
  { value: 'category', label: 'What happened' },
  { value: 'trigger', label: 'Who or where' },
] as const;

interface FingerprintCardProps {
  categoryCounts: LabeledCount[];
  triggerCounts: LabeledCount[];
}

export function FingerprintCard({
  categoryCounts,
  triggerCounts,
}: FingerprintCardProps): ReactElement {
  const [grouping, setGrouping] = useState<'category' | 'trigger'>('category');
  const counts = grouping === 'category' ? categoryCounts : triggerCounts;
  const omittedCount = sumCounts(categoryCounts) - sumCounts(counts);

  return (
    <ChartCard title={PATTERN_UNLOCKS.fingerprint.title} headline={describeFingerprint(counts)}>
      <SegmentedControl
        label="Group by"
        options={GROUPINGS}
        value={grouping}
        onChange={setGrouping}
      />
      {counts.length > 0 ? <CountBars counts={counts} /> : null}
      {omittedCount > 0 ? (
        <AppText variant="small" isMuted>
          {formatCount(omittedCount, 'episode has', 'episodes have')} no who or where. You can add
          one to any episode in the Journal.
        </AppText>
      ) : null}
    </ChartCard>
  );
}
