import type { Unsubscribe } from '@/types/device';

interface Emitter<Value> {
  subscribe(listener: (value: Value) => void): Unsubscribe;
  /** Returns false when no listener is subscribed. */
  emit(value: Value): boolean;
}

export function createEmitter<Value = void>(): Emitter<Value> {
  const listeners = new Set<(value: Value) => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    emit(value) {
      const currentListeners = [...listeners];
      currentListeners.forEach((listener) => listener(value));
      return currentListeners.length > 0;
    },
  };
}
