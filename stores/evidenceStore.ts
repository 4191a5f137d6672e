import { createStore, type StoreApi } from 'zustand';

import { applyEvidenceForm } from '@/domain/followUp';
import {
  findManualEvidence,
  listFollowUps,
  saveFollowUp,
} from '@/services/database/followUpRepository';
import { countOutcomes } from '@/services/database/patternRepository';
import { deleteRow } from '@/services/database/rows';
import type { Evidence, OutcomeCounts } from '@/types/evidence';
import type { EvidenceFormValues, FollowUp } from '@/types/followUp';
import type { PagedList, Resource } from '@/types/resource';

import type { FeatureDependencies } from './featureDependencies';
import { createPagedLoader, LOADING } from './resource';

type Dependencies = Pick<FeatureDependencies, 'clock' | 'database'>;

export interface EvidenceState {
  followUps: Resource<PagedList<FollowUp>>;
  /** Loads with followUps. */
  outcomeCounts: OutcomeCounts;
  loadEvidence: () => Promise<void>;
  loadNextPage: () => Promise<void>;
  findPrediction: (id: string) => Promise<Evidence | null>;
  /** Inserts or updates a manual prediction. */
  savePrediction: (evidence: Evidence, values: EvidenceFormValues) => Promise<void>;
  deletePrediction: (id: string) => Promise<void>;
}

export function createEvidenceStore({ clock, database }: Dependencies): StoreApi<EvidenceState> {
  return createStore<EvidenceState>()((set, get) => {
    // The counts are published with the rows, so that the card and the list never disagree.
    let outcomeCounts: OutcomeCounts = { happened: 0, partly: 0, didnt: 0 };
    const { reload, loadNextPage } = createPagedLoader<FollowUp>({
      fetchPage: (request) =>
        database.read(async (connection) => {
          outcomeCounts = await countOutcomes(connection);
          return listFollowUps(connection, request);
        }),
      getResource: () => get().followUps,
      setResource: (followUps) => set({ followUps, outcomeCounts }),
    });

    return {
      followUps: LOADING,
      outcomeCounts,
      loadEvidence: reload,
      loadNextPage,

      findPrediction: (id) => database.read((connection) => findManualEvidence(connection, id)),

      savePrediction: (evidence, values) =>
        database.write((connection) =>
          saveFollowUp(connection, applyEvidenceForm(evidence, values, clock.getNow())),
        ),

      deletePrediction: (id) =>
        database.write((connection) => deleteRow(connection, 'evidence', id)),
    };
  });
}
