export interface Emitter<Value> {
  emit(value: Value): void;
  /** Returns the function that unsubscribes `listener`. */
  subscribe(listener: (value: Value) => void): () => void;
}

export function createEmitter<Value = void>(): Emitter<Value> {
  const listeners = new Set<(value: Value) => void>();
  return {
    emit(value) {
      for (const listener of [...listeners]) listener(value);
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}

/** A value with change notification, in the shape that `useSyncExternalStore` takes. */
export interface Observable<Value> {
  get(): Value;
  set(value: Value): void;
  subscribe(listener: (value: Value) => void): () => void;
}

export function createObservable<Value>(initialValue: Value): Observable<Value> {
  const changes = createEmitter<Value>();
  let currentValue = initialValue;
  return {
    get: () => currentValue,
    set(value) {
      if (Object.is(value, currentValue)) return;
      currentValue = value;
      changes.emit(value);
    },
    subscribe: changes.subscribe,
  };
}
