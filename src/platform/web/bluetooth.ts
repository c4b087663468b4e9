import type {Listener} from '../../services/observable';
import type {ReceiverTransport} from '../../services/ports';
import {
  LinkError,
  throwIfAborted,
  UNNAMED_RECEIVER,
  UUIDS,
} from '../../services/receiver';
import {createSerialQueue} from '../../services/serialQueue';

const bytesOf = ({buffer, byteOffset, byteLength}: DataView): Uint8Array =>
  new Uint8Array(buffer, byteOffset, byteLength);

/** Null when the user closes the chooser. */
async function choose(bluetooth: Bluetooth): Promise<BluetoothDevice | null> {
  try {
    return await bluetooth.requestDevice({
      filters: [{services: [UUIDS.service]}],
    });
  } catch (error) {
    // To Chromium, a missing radio, a blocked site and a closed chooser are all NotFoundError.
    if (/not available|not supported|globally disabled/.test(String(error))) {
      throw new LinkError('unsupported');
    }
    if (/denied|disabled|disallowed/.test(String(error))) {
      throw new LinkError('denied');
    }
    if (String(error).startsWith('NotFoundError')) {
      return null;
    }
    throw error;
  }
}

/** Undefined in a browser without Web Bluetooth. */
export function createBluetooth(): ReceiverTransport | undefined {
  const bluetooth: Bluetooth | undefined = navigator.bluetooth;
  if (!bluetooth) {
    return undefined;
  }
  /** A page reaches only the devices that were chosen since it loaded. */
  const chosen = new Map<string, BluetoothDevice>();

  return {
    hasChooser: true,
    // Only the chooser tells what is wrong. `getAvailability` is false for a blocked site too.
    radio: async () => 'on',
    onRadio: () => () => {},

    async scan(onFound, signal) {
      const device = await choose(bluetooth);
      if (device && !signal.aborted) {
        chosen.set(device.id, device);
        onFound({id: device.id, name: device.name || UNNAMED_RECEIVER});
      }
    },

    async open(id, events, signal) {
      const gatt = chosen.get(id)?.gatt;
      if (!gatt) {
        throw new Error('The receiver has to be chosen again');
      }
      signal.addEventListener('abort', () => gatt.disconnect());
      await gatt.connect();
      throwIfAborted(signal);
      // Our own `disconnect` raises this event too.
      const device: EventTarget = gatt.device;
      device.addEventListener(
        'gattserverdisconnected',
        () => signal.aborted || events.onDrop(),
        {
          signal,
        },
      );
      const service = await gatt.getPrimaryService(UUIDS.service);

      const subscribe = async (
        uuid: string,
        listener: Listener<Uint8Array>,
      ) => {
        const source = await service.getCharacteristic(uuid);
        const target: EventTarget = source;
        target.addEventListener(
          'characteristicvaluechanged',
          () => source.value && listener(bytesOf(source.value)),
          {signal},
        );
        return source.startNotifications();
      };
      const status = await subscribe(UUIDS.status, events.onStatus);
      await subscribe(UUIDS.detection, events.onDetection);
      const control = await service.getCharacteristic(UUIDS.control);

      // Chromium refuses an operation while another is under way.
      const enqueue = createSerialQueue();
      return {
        readStatus: () => enqueue(() => status.readValue()).then(bytesOf),
        writeControl: frame =>
          enqueue(() => control.writeValueWithResponse(frame.slice())),
      };
    },
  };
}
