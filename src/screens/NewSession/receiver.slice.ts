import type {RootState} from '../../core';
import type {ReceiverState} from '../../services/ports';

// The slice mirrors the receiver: to change it, call `services.platform.receiver`.

export const selectReceiver = (state: RootState): ReceiverState =>
  state.receiver;

export const selectIsConnected = (state: RootState): boolean =>
  state.receiver.link === 'connected';

/** True if the receiver is connected and has no pass left to deliver. */
export const selectIsCaughtUp = (state: RootState): boolean =>
  selectIsConnected(state) && state.receiver.awaitedPasses === 0;
