import {Buffer} from 'buffer';
import {Platform as System} from 'react-native';
import type {BleError, Device, State} from 'react-native-ble-plx';
import {BleErrorCode, BleManager} from 'react-native-ble-plx';
import type {Listener} from '../../services/observable';
import type {
  ByteLink,
  LinkEvents,
  RadioState,
  ReceiverDevice,
  ReceiverTransport,
} from '../../services/ports';
import {
  LinkError,
  throwIfAborted,
  UNNAMED_RECEIVER,
  UUIDS,
  whenAborted,
} from '../../services/receiver';

/** iOS needs none: its attempt stays open, and wakes the app when the receiver is back. */
const ANDROID_CONNECT_TIMEOUT_MS = 10_000;

/** `Unknown` and `Resetting` are left out: another state follows them. */
const RADIO_STATES: Partial<Record<State, RadioState>> = {
  PoweredOn: 'on',
  PoweredOff: 'bluetoothOff',
  Unauthorized: 'denied',
  Unsupported: 'unsupported',
};

const bytesOf = (base64: string | null): Uint8Array =>
  Buffer.from(base64 ?? '', 'base64');

const receiverOf = ({id, localName, name}: Device): ReceiverDevice => ({
  id,
  name: localName || name || UNNAMED_RECEIVER,
});

const scanErrorOf = (error: BleError): Error =>
  error.errorCode === BleErrorCode.LocationServicesDisabled
    ? new LinkError(
        'failed',
        'This version of Android finds Bluetooth devices only while Location is on. Switch it on, then try again.',
      )
    : error;

async function connect(
  manager: BleManager,
  id: string,
  events: LinkEvents,
  signal: AbortSignal,
): Promise<ByteLink> {
  throwIfAborted(signal);
  await manager.connectToDevice(
    id,
    System.OS === 'android' ? {timeout: ANDROID_CONNECT_TIMEOUT_MS} : {},
  );
  throwIfAborted(signal);
  await manager.discoverAllServicesAndCharacteristicsForDevice(id);
  throwIfAborted(signal);

  // The library reports our own closing just as it does a drop.
  const onDrop = (): void => {
    if (!signal.aborted) {
      events.onDrop();
    }
  };
  const monitor = (uuid: string, listener: Listener<Uint8Array>) =>
    manager.monitorCharacteristicForDevice(
      id,
      UUIDS.service,
      uuid,
      (_error, changed) =>
        changed && !signal.aborted
          ? listener(bytesOf(changed.value))
          : onDrop(),
    );
  const subscriptions = [
    manager.onDeviceDisconnected(id, onDrop),
    monitor(UUIDS.status, events.onStatus),
    monitor(UUIDS.detection, events.onDetection),
  ];
  signal.addEventListener('abort', () =>
    subscriptions.forEach(subscription => subscription.remove()),
  );

  return {
    async readStatus() {
      const {value} = await manager.readCharacteristicForDevice(
        id,
        UUIDS.service,
        UUIDS.status,
      );
      return bytesOf(value);
    },
    async writeControl(frame) {
      await manager.writeCharacteristicWithResponseForDevice(
        id,
        UUIDS.service,
        UUIDS.control,
        Buffer.from(frame).toString('base64'),
      );
    },
  };
}

export function createBluetooth(): ReceiverTransport {
  let created: BleManager | undefined;
  /** Links that iOS kept while the app was closed. A connected receiver does not advertise. */
  let restored: Device[] = [];
  let lastLinkClosed: Promise<unknown> = Promise.resolve();

  // Not before it is needed: making the manager raises the permission prompt on iOS.
  const manager = (): BleManager =>
    (created ??= new BleManager({
      restoreStateIdentifier: 'lapbeam.receiver',
      restoreStateFunction(state) {
        restored = state?.connectedPeripherals ?? [];
      },
    }));

  const watchRadio = (listener: Listener<RadioState>, withPresent: boolean) =>
    manager().onStateChange(state => {
      const radio = RADIO_STATES[state];
      if (radio) {
        listener(radio);
      }
    }, withPresent);

  return {
    hasChooser: false,

    radio: () =>
      new Promise(resolve => {
        const watch = watchRadio(radio => {
          watch.remove();
          resolve(radio);
        }, true);
      }),

    onRadio: listener => watchRadio(listener, false).remove,

    async scan(onFound, signal) {
      try {
        await new Promise<void>((resolve, reject) => {
          manager()
            .startDeviceScan([UUIDS.service], null, (error, device) => {
              if (error) {
                reject(scanErrorOf(error));
              } else if (device && !signal.aborted) {
                onFound(receiverOf(device));
              }
            })
            .catch(reject);
          restored.splice(0).forEach(device => onFound(receiverOf(device)));
          void whenAborted(signal).then(resolve);
        });
      } finally {
        await manager().stopDeviceScan();
      }
    },

    // The library knows a link by its device alone, so a late cancel would hit the next link.
    open(id, events, signal) {
      // It rejects where there was no link to cancel.
      const cancel = () =>
        manager()
          .cancelDeviceConnection(id)
          .catch(() => {});
      const link = lastLinkClosed.then(() =>
        connect(manager(), id, events, signal),
      );
      // The first cancel ends a waiting attempt; the second, one that got through regardless.
      lastLinkClosed = Promise.allSettled([
        link,
        whenAborted(signal).then(cancel),
      ]).then(cancel);
      return link;
    },
  };
}
