export interface Signal<Value> {
  listen(listener: (value: Value) => void): () => void;
  /** Gives whether anyone was listening. */
  emit(value: Value): boolean;
}

export function createSignal<Value = void>(): Signal<Value> {
  const listeners = new Set<(value: Value) => void>();
  return {
    listen(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit(value) {
      for (const listener of new Set(listeners)) listener(value);
      return listeners.size > 0;
    },
  };
}
