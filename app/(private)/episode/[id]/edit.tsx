import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { EpisodeForm } from '@/components/episode/EpisodeForm';
import { EpisodeLoader } from '@/components/episode/EpisodeLoader';

export default function EditEpisodeScreen(): ReactElement {
  const { focus } = useLocalSearchParams<{ focus?: string }>();

  return (
    <EpisodeLoader title="Edit episode">
      {({ episode }) => <EpisodeForm episode={episode} shouldFocusFear={focus === 'fear'} />}
    </EpisodeLoader>
  );
}
