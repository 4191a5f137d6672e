import type { QuickActions } from '@/types/quickActions';
import { createStore } from 'zustand';

import { createEmitter } from './emitter';
import type { Fake } from './fake';

interface FakeQuickActionsState {
  isRegistered: boolean;
  /** True after a selection that no listener has received, as during a cold start. */
  hasPendingSelection: boolean;
}

export type FakeQuickActions = Fake<
  QuickActions & { selectSosAction(): void },
  FakeQuickActionsState
>;

export function createFakeQuickActions(): FakeQuickActions {
  const state = createStore<FakeQuickActionsState>()(() => ({
    isRegistered: false,
    hasPendingSelection: false,
  }));
  const selections = createEmitter();

  return {
    state,
    registerSosAction: async () => state.setState({ isRegistered: true }),
    selectSosAction: () => state.setState({ hasPendingSelection: !selections.emit() }),
    subscribeToSosAction(listener) {
      if (state.getState().hasPendingSelection) {
        state.setState({ hasPendingSelection: false });
        listener();
      }
      return selections.subscribe(listener);
    },
  };
}
