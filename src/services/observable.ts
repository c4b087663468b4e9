export type Unsubscribe = () => void;
export type Listener<T> = (value: T) => void;

export interface Emitter<T> {
  subscribe(listener: Listener<T>): Unsubscribe;
  emit(value: T): void;
}

/** A value that changes. Listeners hear changes only: `get` gives the present value. */
export interface Observable<T> {
  get(): T;
  subscribe(listener: Listener<T>): Unsubscribe;
}

export interface MutableObservable<T> extends Observable<T> {
  set(value: T): void;
}

export function createEmitter<T>(): Emitter<T> {
  const listeners = new Set<Listener<T>>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    emit: value => listeners.forEach(listener => listener(value)),
  };
}

export function createObservable<T>(initial: T): MutableObservable<T> {
  const {subscribe, emit} = createEmitter<T>();
  let present = initial;
  return {
    subscribe,
    get: () => present,
    set(value) {
      if (value !== present) {
        present = value;
        emit(value);
      }
    },
  };
}
