export type Unsubscribe = () => void;

/** A changing value, in the shape that `useSyncExternalStore` reads. */
export interface Observable<Value> {
  getValue: () => Value;
  subscribe: (listener: (value: Value) => void) => Unsubscribe;
}

export interface MutableObservable<Value> extends Observable<Value> {
  setValue: (value: Value) => void;
}

interface Emitter<Payload> {
  emit: (payload: Payload) => void;
  subscribe: (listener: (payload: Payload) => void) => Unsubscribe;
}

export function createEmitter<Payload = void>(): Emitter<Payload> {
  const listeners = new Set<(payload: Payload) => void>();
  return {
    emit: (payload) => [...listeners].forEach((listener) => listener(payload)),
    subscribe: (listener) => {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}

export function createObservable<Value>(initialValue: Value): MutableObservable<Value> {
  const { emit, subscribe } = createEmitter<Value>();
  let currentValue = initialValue;
  return {
    subscribe,
    getValue: () => currentValue,
    setValue: (value) => {
      if (Object.is(value, currentValue)) return;
      currentValue = value;
      emit(value);
    },
  };
}

/** Resolves to the current value if it satisfies `predicate`, or else to the next one that does. */
export function waitUntil<Value>(
  { getValue, subscribe }: Observable<Value>,
  predicate: (value: Value) => boolean,
): Promise<Value> {
  if (predicate(getValue())) return Promise.resolve(getValue());
  return new Promise((resolve) => {
    const unsubscribe = subscribe((value) => {
      if (!predicate(value)) return;
      unsubscribe();
      resolve(value);
    });
  });
}
