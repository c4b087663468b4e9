import type {Observable} from '../../src/services/observable';
import type {RadioState, ReceiverTransport} from '../../src/services/ports';
import {throwIfAborted, whenAborted} from '../../src/services/receiver';
import type {SimulatedReceiver} from './SimulatedReceiver';

/** Calls `act` now if the receiver is in reach, and each time that it comes into reach. */
function wheneverInReach(
  {inReach}: SimulatedReceiver,
  act: () => void,
  signal: AbortSignal,
): void {
  const look = (): void => {
    if (inReach.get() && !signal.aborted) {
      act();
    }
  };
  void whenAborted(signal).then(inReach.subscribe(look));
  look();
}

/** The air between the app and some simulated receivers. */
export function createSimulatedTransport(
  receivers: readonly SimulatedReceiver[],
  radio: Observable<RadioState>,
): ReceiverTransport {
  return {
    hasChooser: false,
    radio: async () => radio.get(),
    onRadio: radio.subscribe,

    scan(onFound, signal) {
      for (const receiver of receivers) {
        wheneverInReach(receiver, () => onFound(receiver.device), signal);
      }
      return whenAborted(signal);
    },

    async open(deviceId, events, signal) {
      const receiver = receivers.find(({device}) => device.id === deviceId);
      if (!receiver) {
        throw new Error(`No receiver has the id ${deviceId}`);
      }
      await Promise.race([
        new Promise<void>(resolve =>
          wheneverInReach(receiver, resolve, signal),
        ),
        whenAborted(signal),
      ]);
      throwIfAborted(signal);
      const close = (): void => receiver.dropLink();
      signal.addEventListener('abort', close);
      return receiver.accept({
        ...events,
        onDrop() {
          signal.removeEventListener('abort', close);
          if (!signal.aborted) {
            events.onDrop();
          }
        },
      });
    },
  };
}
