import {useSyncExternalStore} from 'react';
import type {Services} from '../../../src/services/createServices';
import type {
  MutableObservable,
  Observable,
} from '../../../src/services/observable';
import type {Simulator} from '../../simulator/Simulator';
import type {SimulatedWatch} from '../simulatedWatch';

/** What the panel's sections work with. */
export interface Tools {
  services: Services;
  simulator: Simulator;
  online: MutableObservable<boolean>;
  watch: SimulatedWatch;
}

export const useValue = <T>({subscribe, get}: Observable<T>): T =>
  useSyncExternalStore(subscribe, get);
