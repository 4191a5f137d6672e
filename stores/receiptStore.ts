import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';

import {
  findDailyReceipt,
  findRandomReceipt,
  findReceipt,
  listReceipts,
} from '@/services/database/receiptRepository';
import { countRows } from '@/services/database/rows';
import { createReceiptService, type ReceiptService } from '@/services/receiptService';
import { createStoredValue } from '@/services/storedValue';
import type { PickedPhoto } from '@/types/photoPicker';
import type { Receipt } from '@/types/receipt';
import type { ReceiptKind } from '@/types/receiptForm';
import type { PagedList, Resource } from '@/types/resource';
import { ignoreRejection } from '@/utils/promises';

import type { FeatureDependencies } from './featureDependencies';
import { createPagedLoader, createResourceLoader, LOADING } from './resource';

type Dependencies = Pick<
  FeatureDependencies,
  'clock' | 'database' | 'generateId' | 'keyValueStorage' | 'photoPicker' | 'photoStorage'
>;

export interface RandomReceipt {
  receipt: Receipt | null;
  hasOthers: boolean;
}

export interface ReceiptState extends ReceiptService {
  /** null lists every kind. */
  kindFilter: ReceiptKind | null;
  receipts: Resource<PagedList<Receipt>>;
  /** Ignores kindFilter. */
  hasReceipts: boolean;
  dailyReceipt: Resource<Receipt | null>;
  setKindFilter: (kindFilter: ReceiptKind | null) => Promise<void>;
  loadReceipts: () => Promise<void>;
  loadNextPage: () => Promise<void>;
  loadDailyReceipt: () => Promise<void>;
  findReceipt: (id: string) => Promise<Receipt | null>;
  /** Repeats its previous result only when there is no other receipt. */
  pickRandomReceipt: () => Promise<RandomReceipt>;
  pickPhoto: (formId: string) => Promise<PickedPhoto | null>;
  /** Resolves to null unless formId is the form that last opened the picker. */
  takePendingPhoto: (formId: string) => Promise<PickedPhoto | null>;
}

export function createReceiptStore(dependencies: Dependencies): StoreApi<ReceiptState> {
  const { clock, database, keyValueStorage, photoPicker } = dependencies;
  const receiptService = createReceiptService(dependencies);
  const pickerFormId = createStoredValue(keyValueStorage, 'photoPickerFormId', z.string());
  let receiptCount = 0;
  let previousRandomId: string | null = null;

  return createStore<ReceiptState>()((set, get) => {
    const receiptLoader = createPagedLoader<Receipt>({
      fetchPage: (request) =>
        database.read(async (connection) => {
          receiptCount = await countRows(connection, 'receipts');
          return listReceipts(connection, get().kindFilter, request);
        }),
      getResource: () => get().receipts,
      // One update, so that the list and its header never disagree.
      setResource: (receipts) => set({ receipts, hasReceipts: receiptCount > 0 }),
    });

    return {
      ...receiptService,
      kindFilter: null,
      receipts: LOADING,
      hasReceipts: false,
      dailyReceipt: LOADING,
      loadReceipts: receiptLoader.reload,
      loadNextPage: receiptLoader.loadNextPage,
      findReceipt: (id) => database.read((connection) => findReceipt(connection, id)),

      loadDailyReceipt: createResourceLoader(
        () => database.read((connection) => findDailyReceipt(connection, clock.getNow())),
        (dailyReceipt) => set({ dailyReceipt }),
      ),

      setKindFilter(kindFilter) {
        set({ kindFilter, receipts: LOADING });
        return receiptLoader.reload();
      },

      async saveReceipt(submission) {
        const result = await receiptService.saveReceipt(submission);
        // A filter for the other kind would hide the saved receipt.
        if (get().kindFilter !== submission.receipt.kind) {
          set({ kindFilter: null });
        }
        // The list is then current when the closing form uncovers it.
        await receiptLoader.reload();
        return result;
      },

      pickRandomReceipt: () =>
        database.read(async (connection) => {
          const receipt = await findRandomReceipt(connection, previousRandomId);
          previousRandomId = receipt?.id ?? null;
          return { receipt, hasOthers: (await countRows(connection, 'receipts')) > 1 };
        }),

      pickPhoto(formId) {
        ignoreRejection(pickerFormId.write(formId));
        return photoPicker.pickPhoto();
      },

      async takePendingPhoto(formId) {
        return (await pickerFormId.read()) === formId ? photoPicker.takePendingPhoto() : null;
      },
    };
  });
}
