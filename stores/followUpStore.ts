import { createStore, type StoreApi } from 'zustand';

import { applyAnswer, applyPostponement } from '@/domain/followUp';
import {
  findDueFollowUp,
  findFollowUp,
  getFollowUp,
  saveFollowUp,
} from '@/services/database/followUpRepository';
import { countOutcomes } from '@/services/database/patternRepository';
import { getSosPlan } from '@/services/database/planRepository';
import type { Outcome, OutcomeCounts } from '@/types/evidence';
import type { FollowUp, FollowUpAnswer, PostponeAction } from '@/types/followUp';
import type { Plan } from '@/types/plan';
import type { Resource } from '@/types/resource';

import type { FeatureDependencies } from './featureDependencies';
import { createResourceLoader, LOADING } from './resource';

type Dependencies = Pick<FeatureDependencies, 'clock' | 'database'>;

/** The data of the screen after an answer. */
export interface AnswerResult {
  outcome: Outcome;
  outcomeCounts: OutcomeCounts;
  plan: Plan;
}

export interface FollowUpState {
  dueFollowUp: Resource<FollowUp | null>;
  loadDueFollowUp: () => Promise<void>;
  findFollowUp: (id: string) => Promise<FollowUp | null>;
  answerFollowUp: (id: string, answer: FollowUpAnswer) => Promise<AnswerResult>;
  /** Resolves to the new dismissCount. */
  postponeFollowUp: (id: string, action: PostponeAction) => Promise<number>;
}

export function createFollowUpStore({ clock, database }: Dependencies): StoreApi<FollowUpState> {
  return createStore<FollowUpState>()((set) => ({
    dueFollowUp: LOADING,

    loadDueFollowUp: createResourceLoader(
      () => database.read((connection) => findDueFollowUp(connection, clock.getNow())),
      (dueFollowUp) => set({ dueFollowUp }),
    ),

    findFollowUp: (id) => database.read((connection) => findFollowUp(connection, id)),

    // A new answer can replace an earlier note, so the write erases.
    answerFollowUp: (id, answer) =>
      database.write(async (connection) => {
        const followUp = await getFollowUp(connection, id);
        await saveFollowUp(connection, applyAnswer(followUp, answer, clock.getNow()));
        return {
          outcome: answer.outcome,
          outcomeCounts: await countOutcomes(connection),
          plan: await getSosPlan(connection, followUp.category ?? 'other'),
        };
      }),

    postponeFollowUp: (id, action) =>
      database.write(async (connection) => {
        const followUp = await getFollowUp(connection, id);
        const postponedFollowUp = applyPostponement(followUp, action, clock.getNow());
        await saveFollowUp(connection, postponedFollowUp);
        return postponedFollowUp.dismissCount;
      }),
  }));
}
