import type {Observable} from '../services/observable';
import {createObservable} from '../services/observable';
import type {RootState} from './rootReducer';
import type {AppStore} from './store';

/** A part of the state, for a service that must follow it and knows nothing of Redux. */
export function observeState<T>(
  store: AppStore,
  select: (state: RootState) => T,
): Observable<T> {
  const value = createObservable(select(store.getState()));
  store.subscribe(() => value.set(select(store.getState())));
  return value;
}
