import type { ReactElement } from 'react';

import { EpisodeDetailView } from '@/components/episode/EpisodeDetailView';
import { EpisodeLoader } from '@/components/episode/EpisodeLoader';

export default function EpisodeScreen(): ReactElement {
  return (
    <EpisodeLoader title="Episode">{(detail) => <EpisodeDetailView {...detail} />}</EpisodeLoader>
  );
}
