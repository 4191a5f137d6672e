import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { RecordLoader } from '@/components/ui/RecordLoader';
import { useAppStore } from '@/hooks/useAppStore';
import type { EpisodeDetail } from '@/types/journal';

interface EpisodeLoaderProps {
  title: string;
  children: (detail: EpisodeDetail) => ReactElement;
}

/** Loads the episode that the route's id parameter names. */
export function EpisodeLoader({ title, children }: EpisodeLoaderProps): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const findEpisodeDetail = useAppStore('episode', (state) => state.findEpisodeDetail);

  return (
    <RecordLoader
      id={id}
      findRecord={findEpisodeDetail}
      title={title}
      icon="log"
      missingTitle="This episode isn’t here"
    >
      {children}
    </RecordLoader>
  );
}
