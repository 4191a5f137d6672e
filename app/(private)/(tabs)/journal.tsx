import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { CheckInsSection } from '@/components/checkIn/CheckInsSection';
import { EpisodesSection } from '@/components/episode/EpisodesSection';
import { EvidenceSection } from '@/components/evidence/EvidenceSection';
import { ReceiptsSection } from '@/components/receipts/ReceiptsSection';
import { ListScreen } from '@/components/ui/ListScreen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TopLevelHeader } from '@/components/ui/TopLevelHeader';
import { useAppStore } from '@/hooks/useAppStore';
import { formatCount } from '@/utils/text';

const SECTIONS = [
  {
    value: 'episodes',
    label: 'Episodes',
    subtitle: 'What you’ve been through',
    Content: EpisodesSection,
  },
  {
    value: 'evidence',
    label: 'Evidence',
    subtitle: 'What came of your fears',
    Content: EvidenceSection,
  },
  {
    value: 'receipts',
    label: 'Receipts',
    subtitle: 'Kind words and wins',
    Content: ReceiptsSection,
  },
  {
    value: 'checkIns',
    label: 'Check-ins',
    subtitle: 'How your days have felt',
    Content: CheckInsSection,
  },
] as const;

export default function JournalScreen(): ReactElement {
  const parameters = useLocalSearchParams<{ section?: string }>();
  const section = SECTIONS.find(({ value }) => value === parameters.section) ?? SECTIONS[0];
  const episodeCount = useAppStore('episode', (state) => state.episodeCount);
  const subtitle =
    section.value === 'episodes' && episodeCount > 0
      ? formatCount(episodeCount, 'episode')
      : section.subtitle;

  return (
    <ListScreen
      header={
        <TopLevelHeader title="Journal" subtitle={subtitle}>
          <SegmentedControl
            label="Journal section"
            options={SECTIONS}
            value={section.value}
            onChange={(value) => router.setParams({ section: value })}
            isOnHeader
          />
        </TopLevelHeader>
      }
    >
      <section.Content />
    </ListScreen>
  );
}
