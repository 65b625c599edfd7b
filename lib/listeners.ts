import type { Cancel } from '@/domain/clock';

interface Listeners<Value> {
  add: (listener: (value: Value) => void) => Cancel;
  emit: (value: Value) => void;
}

export function createListeners<Value>(): Listeners<Value> {
  const listeners = new Set<(value: Value) => void>();
  return {
    add(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit(value) {
      // A copy, so that a listener added on the way does not hear what came before it.
      for (const listener of [...listeners]) {
        if (listeners.has(listener)) listener(value);
      }
    },
  };
}
