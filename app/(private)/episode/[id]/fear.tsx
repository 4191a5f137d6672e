import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { FearForm } from '@/components/episode/FearForm';
import { RecordLoader } from '@/components/ui/RecordLoader';
import { useAppStore } from '@/hooks/useAppStore';

export default function FearScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const findEpisodeDetail = useAppStore('episode', (state) => state.findEpisodeDetail);

  return (
    <RecordLoader
      title="One question"
      id={id}
      findRecord={findEpisodeDetail}
      icon="log"
      missingTitle="This episode isn’t here"
    >
      {() => <FearForm episodeId={id} />}
    </RecordLoader>
  );
}
