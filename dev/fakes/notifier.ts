import type { Clock } from '@/types/device';
import type {
  NotificationPermission,
  NotificationRequest,
  NotificationResponse,
  Notifier,
} from '@/types/notifications';
import { createStore } from 'zustand';

import { createEmitter } from './emitter';
import type { Fake } from './fake';

// iOS drops pending requests beyond 64.
const MAX_PENDING_COUNT = 64;

export type FakeNotification = Omit<NotificationRequest, 'at'> & { at: string };

interface FakeNotifierState {
  permission: NotificationPermission;
  /** The user's answer to the next system prompt. */
  promptResult: 'granted' | 'denied';
  scheduled: FakeNotification[];
  delivered: FakeNotification[];
}

export interface FakeNotifier extends Fake<Notifier, FakeNotifierState> {
  /** With no subscriber, the response is held for the next one, as after a cold start. */
  tapNotification(notification: FakeNotification, action?: NotificationResponse['action']): void;
}

export function createFakeNotifier(clock: Clock): FakeNotifier {
  const state = createStore<FakeNotifierState>()(() => ({
    permission: 'undetermined',
    promptResult: 'granted',
    scheduled: [],
    delivered: [],
  }));
  const responses = createEmitter<NotificationResponse>();
  let launchResponse: NotificationResponse | null = null;

  function listScheduledExcept(id: string): FakeNotification[] {
    return state.getState().scheduled.filter((notification) => notification.id !== id);
  }

  clock.subscribeToMinuteTick(() => {
    const { permission, scheduled, delivered } = state.getState();
    const due = scheduled.filter(({ at }) => new Date(at) <= clock.getNow());
    state.setState({
      scheduled: scheduled.filter((notification) => !due.includes(notification)),
      delivered: permission === 'granted' ? [...delivered, ...due] : delivered,
    });
  });

  return {
    state,
    async schedule(request) {
      const at = request.at.toISOString();
      if (request.at <= clock.getNow()) {
        throw new RangeError(`at must be in the future, got ${at}`);
      }
      state.setState({
        scheduled: [...listScheduledExcept(request.id), { ...request, at }].slice(
          0,
          MAX_PENDING_COUNT,
        ),
      });
    },
    cancel: async (id) => state.setState({ scheduled: listScheduledExcept(id) }),
    cancelAll: async () => state.setState({ scheduled: [], delivered: [] }),
    listScheduledIds: async () => state.getState().scheduled.map(({ id }) => id),
    getPermission: async () => state.getState().permission,
    async requestPermission() {
      if (state.getState().permission === 'undetermined') {
        state.setState(({ promptResult }) => ({ permission: promptResult }));
      }
      return state.getState().permission;
    },
    subscribeToResponses(listener) {
      if (launchResponse !== null) {
        listener(launchResponse);
        launchResponse = null;
      }
      return responses.subscribe(listener);
    },
    tapNotification({ id, at, route }, action = 'open') {
      const response = { id, route, action, deliveredAtMs: Date.parse(at) };
      state.setState(({ delivered }) => ({
        delivered: delivered.filter((notification) => notification.id !== id),
      }));
      launchResponse = responses.emit(response) ? null : response;
    },
  };
}
