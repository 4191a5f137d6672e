import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { EpisodeForm } from '@/components/episode/EpisodeForm';
import { RecordLoader } from '@/components/ui/RecordLoader';
import { useAppStore } from '@/hooks/useAppStore';

export default function EditEpisodeScreen(): ReactElement {
  const { id, focus } = useLocalSearchParams<{ id: string; focus?: string }>();
  const findEpisodeDetail = useAppStore('episode', (state) => state.findEpisodeDetail);

  return (
    <RecordLoader
      title="Edit episode"
      id={id}
      findRecord={findEpisodeDetail}
      icon="log"
      missingTitle="This episode isn’t here"
    >
      {({ episode }) => <EpisodeForm episode={episode} shouldFocusFear={focus === 'fear'} />}
    </RecordLoader>
  );
}
