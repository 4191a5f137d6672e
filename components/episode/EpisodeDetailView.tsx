import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { EvidenceCard } from '@/components/evidence/EvidenceCard';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { ListCard } from '@/components/ui/Card';
import { Header } from '@/components/ui/Header';
import { FeatureTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { QuoteCard } from '@/components/ui/QuoteCard';
import { Screen } from '@/components/ui/Screen';
import { useAppStore } from '@/hooks/useAppStore';
import { useNow } from '@/hooks/useNow';
import type { EpisodeDetail } from '@/types/journal';

import { DeleteEpisodeSheet } from './DeleteEpisodeSheet';
import { EpisodeSummaryCard } from './EpisodeSummaryCard';
import { RemoveFearSheet } from './RemoveFearSheet';

export function EpisodeDetailView({
  episode,
  followUp,
  episodeCount,
}: EpisodeDetail): ReactElement {
  const removeFearedOutcome = useAppStore('episode', (state) => state.removeFearedOutcome);
  const now = useNow();
  const [openSheet, setOpenSheet] = useState<'deleteEpisode' | 'removeFear' | null>(null);

  function handleEditFear(): void {
    router.navigate(`/episode/${episode.id}/edit?focus=fear`);
  }

  async function handleRemoveFear(): Promise<void> {
    await removeFearedOutcome(episode.id);
    setOpenSheet(null);
  }

  return (
    <Screen
      header={<Header title="Episode" />}
      footer={
        <Button
          label="Edit episode"
          icon="create-outline"
          onPress={() => router.navigate(`/episode/${episode.id}/edit`)}
        />
      }
    >
      <EpisodeSummaryCard episode={episode} now={now} />
      {episode.note === null ? null : (
        <QuoteCard caption="My note" text={episode.note} tint="blue" isFilled={false} />
      )}
      {followUp === null ? (
        <ListCard>
          <ListRow
            title="Name a fear"
            subtitle="Then check what actually happened"
            leading={<FeatureTile name="evidence" />}
            onPress={handleEditFear}
          />
        </ListCard>
      ) : (
        <EvidenceCard followUp={followUp} now={now} onOpen={handleEditFear} isExpanded />
      )}
      <ButtonRow>
        {followUp === null ? null : (
          <Button
            label="Remove the fear"
            variant="text"
            isCompact
            onPress={() => setOpenSheet('removeFear')}
          />
        )}
        <Button
          label="Delete episode"
          variant="text"
          isCompact
          onPress={() => setOpenSheet('deleteEpisode')}
        />
      </ButtonRow>
      {openSheet === 'deleteEpisode' ? (
        <DeleteEpisodeSheet
          episode={episode}
          episodeCount={episodeCount}
          onClose={() => setOpenSheet(null)}
        />
      ) : null}
      {openSheet === 'removeFear' ? (
        <RemoveFearSheet
          episode={episode}
          onConfirm={handleRemoveFear}
          onClose={() => setOpenSheet(null)}
        />
      ) : null}
    </Screen>
  );
}
