import type { ReactElement } from 'react';

import { EpisodeLoader } from '@/components/episode/EpisodeLoader';
import { FearForm } from '@/components/episode/FearForm';

export default function FearScreen(): ReactElement {
  return (
    <EpisodeLoader title="One question">
      {({ episode }) => <FearForm episodeId={episode.id} />}
    </EpisodeLoader>
  );
}
