export interface EventEmitter<Payload> {
  emit: (payload: Payload) => void;
  subscribe: (listener: (payload: Payload) => void) => () => void;
}

export function createEventEmitter<Payload = void>(): EventEmitter<Payload> {
  const listeners = new Set<(payload: Payload) => void>();
  return {
    emit(payload) {
      for (const listener of [...listeners]) listener(payload);
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
