import type {Observable} from '../observable';
import {createObservable} from '../observable';
import type {Receiver, ReceiverState} from '../ports';
import {unlessSame} from '../unlessSame';

export const UNNAMED_RECEIVER = 'Receiver';

const IDLE: ReceiverState = {
  link: 'idle',
  device: null,
  nearby: [],
  batteryPercent: null,
  awaitedPasses: 0,
  problem: null,
};

export interface MutableReceiverState extends Observable<ReceiverState> {
  update(change: Partial<ReceiverState>): void;
}

export function createReceiverState(): MutableReceiverState {
  const {get, set, subscribe} = createObservable(IDLE);
  return {
    get,
    subscribe,
    update: change => set(unlessSame({...get(), ...change}, get())),
  };
}

export const receiverStateOf = (
  receiver: Receiver | undefined,
): Observable<ReceiverState> =>
  receiver
    ? {
        get: () => receiver.getState(),
        subscribe: listener => receiver.onState(listener),
      }
    : createObservable<ReceiverState>({...IDLE, link: 'unsupported'});
