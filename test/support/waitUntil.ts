import type {Observable} from '../../src/services/observable';

/** Resolves once `predicate` is true of the value of `observable`. */
export const waitUntil = <T>(
  observable: Observable<T>,
  predicate: (value: T) => boolean,
) =>
  new Promise<void>(resolve => {
    const checkValue = (value: T) => {
      if (predicate(value)) {
        unsubscribe();
        resolve();
      }
    };
    const unsubscribe = observable.subscribe(checkValue);
    checkValue(observable.get());
  });
