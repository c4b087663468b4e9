import type {SimulatedReceiver} from '../../dev/simulator/SimulatedReceiver';
import type {ByteLink} from '../../src/services/ports';
import {UUIDS} from '../../src/services/receiver';

const failure = (name: string, message: string) =>
  Object.assign(new Error(message), {name});
/** A value need not begin where its buffer does. */
const viewOf = (bytes: Uint8Array) =>
  new DataView(Uint8Array.of(0xee, ...bytes).buffer, 1);

/** `navigator.bluetooth` as Chromium has it, with one receiver to choose. */
export function createWebBluetooth(receiver: SimulatedReceiver) {
  let link: ByteLink | null = null;
  let cancelWaiting: (() => void) | undefined;
  let busy = false;
  /** Characteristics belong to one link, and have to be fetched again for the next. */
  const notifying = new Map<string, (bytes: Uint8Array) => void>();

  async function operate<T>(operation: (on: ByteLink) => T) {
    if (!link || busy) {
      throw failure(
        'NetworkError',
        busy
          ? 'GATT operation already in progress.'
          : 'GATT Server is disconnected.',
      );
    }
    busy = true;
    try {
      return await operation(link);
    } finally {
      busy = false;
    }
  }

  function characteristicOf(uuid: string) {
    const change = (bytes: Uint8Array) => {
      characteristic.value = viewOf(bytes);
      characteristic.dispatchEvent(new Event('characteristicvaluechanged'));
      return characteristic.value;
    };
    const characteristic = Object.assign(new EventTarget(), {
      value: undefined,
      startNotifications: () =>
        operate(() => notifying.set(uuid, change)).then(() => characteristic),
      // A read raises the same event as a notification.
      readValue: () => operate(on => on.readStatus()).then(change),
      writeValueWithResponse: frame => operate(on => on.writeControl(frame)),
    });
    return characteristic;
  }

  const device = Object.assign(new EventTarget(), receiver.device);
  const gatt = {
    device,
    async connect() {
      if (!receiver.inReach.get()) {
        await new Promise((resolve, reject) => {
          receiver.inReach.subscribe(resolve);
          cancelWaiting = () =>
            reject(failure('AbortError', 'Connection was cancelled.'));
        });
      }
      link = receiver.accept({
        onStatus: bytes => notifying.get(UUIDS.status)?.(bytes),
        onDetection: bytes => notifying.get(UUIDS.detection)?.(bytes),
        onDrop() {
          link = null;
          notifying.clear();
          // Also after the page's own `disconnect`.
          device.dispatchEvent(new Event('gattserverdisconnected'));
        },
      });
    },
    disconnect() {
      cancelWaiting?.();
      receiver.dropLink();
    },
    getPrimaryService: () =>
      operate(() => ({
        getCharacteristic: uuid => operate(() => characteristicOf(uuid)),
      })),
  };

  const bluetooth = {
    refusal: null as string | null,
    requestDevice: jest.fn(async () => {
      if (bluetooth.refusal === null) {
        return Object.assign(device, {gatt});
      }
      throw failure('NotFoundError', bluetooth.refusal);
    }),
  };
  return bluetooth;
}
