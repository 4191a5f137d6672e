import { createStore, type StoreApi } from 'zustand';

import { applyFearedOutcome, createEpisode } from '@/domain/episode';
import { applyEpisodeForm } from '@/domain/episodeForm';
import {
  deleteEpisode,
  findUnsavedFearEpisodeId,
  updateEpisode,
  upsertEpisode,
} from '@/services/database/episodeRepository';
import { findEpisodeDetail, listEpisodes } from '@/services/database/journalRepository';
import { countRows } from '@/services/database/rows';
import {
  deleteCustomTrigger,
  findOrInsertTrigger,
  listCustomTriggers,
} from '@/services/database/triggerRepository';
import { deleteUnsavedForm } from '@/services/database/unsavedFormRepository';
import {
  QUICK_LOG_FORM,
  type EpisodeFormValues,
  type ValidQuickLogValues,
} from '@/types/episodeForm';
import type { EpisodeDetail, LabeledEpisode } from '@/types/journal';
import type { PagedList, Resource } from '@/types/resource';
import type { Trigger } from '@/types/trigger';
import { trimToNull } from '@/utils/text';

import type { FeatureDependencies } from './featureDependencies';
import { createPagedLoader, createResourceLoader, LOADING } from './resource';

type Dependencies = Pick<FeatureDependencies, 'clock' | 'database' | 'generateId'>;

export interface EpisodeState {
  episodes: Resource<PagedList<LabeledEpisode>>;
  searchQuery: string;
  /** The total regardless of searchQuery. It loads with episodes. */
  episodeCount: number;
  customTriggers: Resource<Trigger[]>;
  unsavedFearEpisodeId: Resource<string | null>;
  loadEpisodes: () => Promise<void>;
  loadNextPage: () => Promise<void>;
  setSearchQuery: (searchQuery: string) => void;
  loadCustomTriggers: () => Promise<void>;
  loadUnsavedFear: () => Promise<void>;
  findEpisodeDetail: (id: string) => Promise<EpisodeDetail | null>;
  /** Also deletes the unsaved copy of the form, in the same transaction. */
  saveQuickLog: (id: string, values: ValidQuickLogValues) => Promise<void>;
  /** Also deletes the unsaved copy of the form, in the same transaction. */
  saveFearedOutcome: (id: string, text: string) => Promise<void>;
  removeFearedOutcome: (id: string) => Promise<void>;
  editEpisode: (id: string, values: EpisodeFormValues) => Promise<void>;
  deleteEpisode: (id: string) => Promise<void>;
  /** Resolves to the id of the new trigger, or of an existing one with the same label. */
  addTrigger: (label: string) => Promise<string>;
  deleteTrigger: (id: string) => Promise<void>;
}

export function createEpisodeStore({
  clock,
  database,
  generateId,
}: Dependencies): StoreApi<EpisodeState> {
  return createStore<EpisodeState>()((set, get) => {
    // The total is published with the rows, so that the header and the list never disagree.
    let episodeCount = 0;
    const { reload, loadNextPage } = createPagedLoader<LabeledEpisode>({
      fetchPage: (request) =>
        database.read(async (connection) => {
          episodeCount = await countRows(connection, 'episodes');
          return listEpisodes(connection, request, get().searchQuery);
        }),
      getResource: () => get().episodes,
      setResource: (episodes) => set({ episodes, episodeCount }),
    });

    return {
      episodes: LOADING,
      searchQuery: '',
      episodeCount,
      customTriggers: LOADING,
      unsavedFearEpisodeId: LOADING,
      loadEpisodes: reload,
      loadNextPage,

      setSearchQuery(searchQuery) {
        set({ searchQuery });
        void reload();
      },

      loadCustomTriggers: createResourceLoader(
        () => database.read(listCustomTriggers),
        (customTriggers) => set({ customTriggers }),
      ),

      loadUnsavedFear: createResourceLoader(
        () => database.read(findUnsavedFearEpisodeId),
        (unsavedFearEpisodeId) => set({ unsavedFearEpisodeId }),
      ),

      findEpisodeDetail: (id) => database.read((connection) => findEpisodeDetail(connection, id)),

      async saveQuickLog(id, values) {
        const episode = createEpisode(id, 'quicklog', clock.getNow());
        await database.write(async (connection) => {
          await upsertEpisode(connection, { ...episode, ...values, note: trimToNull(values.note) });
          await deleteUnsavedForm(connection, QUICK_LOG_FORM.id);
        });
        // An earlier search would hide the new episode.
        set({ searchQuery: '' });
      },

      saveFearedOutcome: (id, text) =>
        database.write((connection) =>
          updateEpisode(connection, id, (episode) => applyFearedOutcome(episode, text)),
        ),

      removeFearedOutcome: (id) =>
        database.write((connection) =>
          updateEpisode(connection, id, (episode) => applyFearedOutcome(episode, '')),
        ),

      editEpisode: (id, values) =>
        database.write((connection) =>
          updateEpisode(connection, id, (episode) => applyEpisodeForm(episode, values)),
        ),

      deleteEpisode: (id) => database.write((connection) => deleteEpisode(connection, id)),

      addTrigger(label) {
        const trigger = { id: generateId(), label, createdAt: clock.getNow().toISOString() };
        return database.write((connection) => findOrInsertTrigger(connection, trigger));
      },

      deleteTrigger: (id) => database.write((connection) => deleteCustomTrigger(connection, id)),
    };
  });
}
