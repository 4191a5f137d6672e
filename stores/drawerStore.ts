import { createStore, type StoreApi } from 'zustand';

import { DRAFT_FORM, type DraftValues } from '@/domain/draftForm';
import { createDraftTimer, getDraftStatus } from '@/domain/draftTimer';
import {
  listDrafts,
  markDraftDeleted,
  updateDraftTimer,
  upsertDraft,
} from '@/services/database/draftRepository';
import { rewriteTable } from '@/services/database/rows';
import { deleteUnsavedForm } from '@/services/database/unsavedFormRepository';
import type { SqlOperation } from '@/types/database';
import type { Draft } from '@/types/draft';
import type { PagedList, Resource } from '@/types/resource';
import { trimToNull } from '@/utils/text';

import type { FeatureDependencies } from './featureDependencies';
import { createPagedLoader, LOADING } from './resource';

type Dependencies = Pick<FeatureDependencies, 'clipboard' | 'clock' | 'database'>;

export interface DrawerState {
  drafts: Resource<PagedList<Draft>>;
  loadDrafts: () => Promise<void>;
  loadNextPage: () => Promise<void>;
  /** Also deletes the unsaved copy of values, in the same transaction. */
  parkDraft: (id: string, values: DraftValues, cooldownMs: number) => Promise<void>;
  restartTimer: (id: string, cooldownMs: number) => Promise<void>;
  /** Copies the body to the clipboard and releases draft. Rejects while its timer is running. */
  copyDraft: (draft: Draft) => Promise<void>;
  deleteDraft: (id: string) => Promise<void>;
  discardUnparkedDraft: () => Promise<void>;
}

export function createDrawerStore({
  clipboard,
  clock,
  database,
}: Dependencies): StoreApi<DrawerState> {
  /** Removes the deleted text from the disk at once, without the cost of a vacuum. */
  async function eraseText(operation: SqlOperation<void>): Promise<void> {
    await database.write(async (connection) => {
      await operation(connection);
      await rewriteTable(connection, 'drafts');
      await rewriteTable(connection, 'unsaved_forms');
    });
    await database.read((connection) => connection.execAsync('PRAGMA wal_checkpoint(TRUNCATE)'));
  }

  return createStore<DrawerState>()((set, get) => {
    const draftLoader = createPagedLoader<Draft>({
      fetchPage: (request) => database.read((connection) => listDrafts(connection, request)),
      getResource: () => get().drafts,
      setResource: (drafts) => set({ drafts }),
    });

    return {
      drafts: LOADING,
      loadDrafts: draftLoader.reload,
      loadNextPage: draftLoader.loadNextPage,

      parkDraft(id, { label, body }, cooldownMs) {
        const timer = createDraftTimer(cooldownMs, clock.getNow());
        const draft = { id, label: trimToNull(label), body, createdAt: timer.parkedAt, ...timer };
        return database.write(async (connection) => {
          await upsertDraft(connection, draft);
          await deleteUnsavedForm(connection, DRAFT_FORM.id);
        });
      },

      restartTimer(id, cooldownMs) {
        const timer = createDraftTimer(cooldownMs, clock.getNow());
        return database.write((connection) => updateDraftTimer(connection, id, timer));
      },

      async copyDraft(draft) {
        if (getDraftStatus(draft, clock.getNow()) === 'running') {
          throw new RangeError(`releaseAt must not be in the future, got ${draft.releaseAt}`);
        }
        await clipboard.copyText(draft.body);
        await database.write((connection) =>
          updateDraftTimer(connection, draft.id, { ...draft, state: 'released' }),
        );
      },

      deleteDraft: (id) => eraseText((connection) => markDraftDeleted(connection, id)),
      discardUnparkedDraft: () =>
        eraseText((connection) => deleteUnsavedForm(connection, DRAFT_FORM.id)),
    };
  });
}
