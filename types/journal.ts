import type { Episode } from './episode';
import type { FollowUp } from './followUp';

export interface LabeledEpisode extends Episode {
  triggerLabel: string | null;
}

export interface EpisodeDetail {
  episode: LabeledEpisode;
  followUp: FollowUp | null;
  /** The count of all episodes, this one included. */
  episodeCount: number;
}
