import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { EpisodeDetailView } from '@/components/episode/EpisodeDetailView';
import { RecordLoader } from '@/components/journal/RecordLoader';
import { useAppStore } from '@/hooks/useAppStore';

export default function EpisodeScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const findEpisodeDetail = useAppStore('episode', (state) => state.findEpisodeDetail);

  return (
    <RecordLoader title="Episode" id={id} findRecord={findEpisodeDetail}>
      {(detail) => <EpisodeDetailView {...detail} />}
    </RecordLoader>
  );
}
