import { createEmitter } from '@/dev/fakes/emitter';

import { createQuickActions, quickActions } from './quickActions';

function createNativeStub() {
  const events = createEmitter();
  let isPending = false;
  const adapter = createQuickActions({
    setItems: jest.fn(),
    addListener: (listener) => ({ remove: events.subscribe(listener) }),
    pendingShortcut: {
      consumeSelection() {
        const wasPending = isPending;
        isPending = false;
        return wasPending;
      },
    },
  });

  function selectAction() {
    isPending = true;
    events.emit();
  }

  return { adapter, selectAction };
}

it('delivers the selection that launched the app', () => {
  const { adapter, selectAction } = createNativeStub();
  const listener = jest.fn();
  selectAction();

  adapter.subscribeToSosAction(listener);

  expect(listener).toHaveBeenCalledTimes(1);
});

it('delivers a selection while the app runs', () => {
  const { adapter, selectAction } = createNativeStub();
  const listener = jest.fn();
  adapter.subscribeToSosAction(listener);

  selectAction();

  expect(listener).toHaveBeenCalledTimes(1);
});

it('does not repeat a delivered selection for a later subscriber', () => {
  const { adapter, selectAction } = createNativeStub();
  const laterListener = jest.fn();
  adapter.subscribeToSosAction(jest.fn());
  selectAction();

  adapter.subscribeToSosAction(laterListener);

  expect(laterListener).not.toHaveBeenCalled();
});

it('delivers nothing when the native modules are absent', async () => {
  const listener = jest.fn();

  await quickActions.registerSosAction();
  quickActions.subscribeToSosAction(listener);

  expect(listener).not.toHaveBeenCalled();
});
