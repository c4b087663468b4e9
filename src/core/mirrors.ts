import {createAction} from '@reduxjs/toolkit';
import type {Dispatch, PayloadActionCreator, Reducer} from '@reduxjs/toolkit';
import type {Observable} from '../services/observable';

/** Makes the slice `name` follow a service's value. To change the slice, call the service. */
export type Mirror = <T>(name: string, source: Observable<T>) => Reducer<T>;

interface Mirrors {
  mirror: Mirror;
  sliceNames: string[];
  actionTypes: string[];
  connect(dispatch: Dispatch): void;
}

/** The action that a mirror is fed with, for another slice to hear. */
export const mirrorChanged = <T>(
  name: string,
): PayloadActionCreator<{value: T}> =>
  createAction<{value: T}>(`${name}/changed`);

export function createMirrors(): Mirrors {
  const sliceNames: string[] = [];
  const actionTypes: string[] = [];
  const feeds: ((dispatch: Dispatch) => void)[] = [];

  function mirror<T>(name: string, source: Observable<T>): Reducer<T> {
    const changed = mirrorChanged<T>(name);
    sliceNames.push(name);
    actionTypes.push(changed.type);
    feeds.push(dispatch =>
      source.subscribe(() => dispatch(changed({value: source.get()}))),
    );
    // A plain reducer, since Immer would walk and freeze ten seasons of workouts.
    return (state = source.get(), action) =>
      changed.match(action) ? action.payload.value : state;
  }

  return {
    mirror,
    sliceNames,
    actionTypes,
    connect: dispatch => feeds.forEach(feed => feed(dispatch)),
  };
}
