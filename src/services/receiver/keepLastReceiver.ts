import type {SafeStorage} from '../disk';
import type {Receiver, ReceiverDevice} from '../ports';

const KEY = 'lastReceiver';

/** Carries the choice of receiver from one launch to the next. */
export function keepLastReceiver(
  receiver: Receiver,
  storage: SafeStorage,
): void {
  let kept: ReceiverDevice | null = null;
  receiver.remember(
    storage.readOne<ReceiverDevice>(KEY, text => JSON.parse(text)),
  );
  receiver.onState(({link, device}) => {
    if (link === 'connected' && device !== kept) {
      kept = device;
      void storage.write([[KEY, JSON.stringify(device)]]);
    }
  });
}
