import { createStore, type StoreApi } from 'zustand';

import {
  deleteUnsavedForm,
  findUnsavedForm,
  upsertUnsavedForm,
} from '@/services/database/unsavedFormRepository';
import type { UnsavedForm } from '@/types/unsavedForm';

import type { StoreDependencies } from './dependencies';

export interface UnsavedFormState {
  readValues: <Values>(form: UnsavedForm<Values>) => Promise<Values | null>;
  writeValues: (formId: string, values: unknown) => Promise<void>;
  deleteValues: (formId: string) => Promise<void>;
}

export function createUnsavedFormStore({
  database,
}: Pick<StoreDependencies, 'database'>): StoreApi<UnsavedFormState> {
  return createStore<UnsavedFormState>()(() => ({
    readValues: ({ id, schema }) =>
      database.read((connection) => findUnsavedForm(connection, id, schema)),
    writeValues: (formId, values) =>
      database.writeSilently((connection) => upsertUnsavedForm(connection, formId, values)),
    deleteValues: (formId) => database.write((connection) => deleteUnsavedForm(connection, formId)),
  }));
}
