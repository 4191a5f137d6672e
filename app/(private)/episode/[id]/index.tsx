import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { EpisodeDetailView } from '@/components/episode/EpisodeDetailView';
import { RecordLoader } from '@/components/ui/RecordLoader';
import { useAppStore } from '@/hooks/useAppStore';

export default function EpisodeScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const findEpisodeDetail = useAppStore('episode', (state) => state.findEpisodeDetail);

  return (
    <RecordLoader
      title="Episode"
      id={id}
      findRecord={findEpisodeDetail}
      icon="log"
      missingTitle="This episode isn’t here"
    >
      {(detail) => <EpisodeDetailView {...detail} />}
    </RecordLoader>
  );
}
