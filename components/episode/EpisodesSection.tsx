import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { FloatingButton } from '@/components/ui/FloatingButton';
import { NoMatchesCard } from '@/components/ui/NoMatchesCard';
import { PagedListView } from '@/components/ui/PagedListView';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { TextField } from '@/components/ui/TextField';
import { describeEpisodeDate } from '@/domain/episodeText';
import { useAppStore } from '@/hooks/useAppStore';
import { useNow } from '@/hooks/useNow';
import { useReload } from '@/hooks/useReload';
import type { LabeledEpisode } from '@/types/journal';

import { EpisodeRow } from './EpisodeRow';

function openQuickLog(): void {
  router.navigate('/log');
}

export function EpisodesSection(): ReactElement {
  const { episodes, episodeCount, searchQuery, loadEpisodes, loadNextPage, setSearchQuery } =
    useAppStore('episode', (state) => state);
  const systemSettings = useAppStore('runtime', (state) => state.systemSettings);
  const now = useNow();
  const hasEpisodes = episodeCount > 0;
  useReload(loadEpisodes);

  function renderEpisode(
    episode: LabeledEpisode,
    index: number,
    items: LabeledEpisode[],
  ): ReactElement {
    const { groupTitle, timeLabel } = describeEpisodeDate(episode, now, systemSettings);
    const isInGroup = (other?: LabeledEpisode): boolean =>
      other !== undefined &&
      describeEpisodeDate(other, now, systemSettings).groupTitle === groupTitle;
    const isFirstInGroup = !isInGroup(items[index - 1]);

    return (
      <>
        {isFirstInGroup ? <SectionHeading title={groupTitle} /> : null}
        <EpisodeRow
          episode={episode}
          timeLabel={timeLabel}
          hasExcerpt={searchQuery.trim() !== ''}
          isFirstInGroup={isFirstInGroup}
          isLastInGroup={!isInGroup(items[index + 1])}
        />
      </>
    );
  }

  return (
    <>
      <PagedListView
        list={episodes}
        renderItem={renderEpisode}
        header={
          hasEpisodes ? (
            <TextField
              label="Search your notes"
              isLabelHidden
              placeholder="Search your notes"
              icon="search-outline"
              returnKeyType="search"
              clearButtonMode="always"
              autoCapitalize="none"
              autoCorrect={false}
              value={searchQuery}
              onChangeText={setSearchQuery}
            />
          ) : null
        }
        emptyState={
          hasEpisodes ? (
            <NoMatchesCard
              title="Nothing matches that"
              message="Try one word from a note, a fear or a trigger."
              clearLabel="Clear search"
              onClear={() => setSearchQuery('')}
            />
          ) : (
            <EmptyState
              icon="log"
              title="A place to put it down"
              message="When something stings, log it in three taps. SOS saves here too."
              action={<Button label="Log an episode" icon="add" onPress={openQuickLog} />}
            />
          )
        }
        onRetry={loadEpisodes}
        onEndReached={loadNextPage}
      />
      {hasEpisodes ? (
        <FloatingButton label="Log" accessibilityLabel="Log an episode" onPress={openQuickLog} />
      ) : null}
    </>
  );
}
