import { createStore, type StoreApi } from 'zustand';

import { applyFearedOutcome, createEpisode } from '@/domain/episode';
import {
  deleteEpisode,
  getEpisodeHistory,
  upsertEpisode,
} from '@/services/database/episodeRepository';
import { getSosPlan } from '@/services/database/planRepository';
import type { Episode, EpisodeHistory } from '@/types/episode';
import type { Plan } from '@/types/plan';
import type { Resource } from '@/types/resource';
import { applyTimeout } from '@/utils/timeout';

import type { StoreDependencies } from './dependencies';
import { createResourceLoader, LOADING } from './resource';

const SAVE_TIMEOUT_MS = 3000;

type Dependencies = Pick<StoreDependencies, 'clock' | 'database' | 'generateId'>;

export type SosAnswer = Partial<Pick<Episode, 'category' | 'intensityBefore' | 'intensityAfter'>>;

interface SosPersonalData {
  history: EpisodeHistory;
  plan: Plan;
}

export interface SosState {
  episode: Episode | null;
  hasAnswers: boolean;
  saveStatus: 'saving' | 'saved' | 'failed';
  personalData: Resource<SosPersonalData>;
  startEpisode: () => void;
  recordAnswer: (answer: SosAnswer) => void;
  /** Moves endedAt to the current time. */
  recordActivity: () => void;
  /** Resolves to whether the write succeeded. After a failure the text stays in episode. */
  saveFearedOutcome: (text: string) => Promise<boolean>;
  retryFailedSave: () => void;
  discardEpisode: () => Promise<void>;
}

export function createSosStore({ clock, database, generateId }: Dependencies): StoreApi<SosState> {
  return createStore<SosState>()((set, get) => {
    const loadPersonalData = createResourceLoader(
      ({ id, category }: Episode) =>
        database.read(async (connection) => ({
          history: await getEpisodeHistory(connection, id),
          plan: await getSosPlan(connection, category),
        })),
      (personalData) => set({ personalData }),
    );

    function getEpisode(): Episode {
      const { episode } = get();
      if (episode === null) {
        throw new Error('episode is null: startEpisode must be called first');
      }
      return episode;
    }

    async function saveEpisode(episode: Episode): Promise<boolean> {
      set({ episode, saveStatus: 'saving' });
      const write = database.write((connection) => upsertEpisode(connection, episode));
      const [result] = await Promise.allSettled([applyTimeout(write, SAVE_TIMEOUT_MS)]);
      const isSaved = result.status === 'fulfilled';
      if (get().episode === episode) {
        set({ saveStatus: isSaved ? 'saved' : 'failed' });
      }
      return isSaved;
    }

    return {
      episode: null,
      hasAnswers: false,
      saveStatus: 'saved',
      personalData: LOADING,

      startEpisode() {
        get().retryFailedSave();
        const episode = createEpisode(generateId(), 'sos', clock.getNow());
        set({ hasAnswers: false, personalData: LOADING });
        void saveEpisode(episode);
        void loadPersonalData(episode);
      },

      recordAnswer(answer) {
        set({ episode: { ...getEpisode(), ...answer }, hasAnswers: true });
        get().recordActivity();
        if (answer.category !== undefined) {
          void loadPersonalData(getEpisode());
        }
      },

      recordActivity() {
        void saveEpisode({ ...getEpisode(), endedAt: clock.getNow().toISOString() });
      },

      saveFearedOutcome: (text) => saveEpisode(applyFearedOutcome(getEpisode(), text)),

      retryFailedSave() {
        const { episode, saveStatus } = get();
        if (episode !== null && saveStatus === 'failed') {
          // The failed write may still be blocking the queue.
          database.disconnect();
          void saveEpisode(episode);
        }
      },

      async discardEpisode() {
        const { id } = getEpisode();
        const deletion = database.write((connection) => deleteEpisode(connection, id));
        await applyTimeout(deletion, SAVE_TIMEOUT_MS);
        set({ episode: null });
      },
    };
  });
}
