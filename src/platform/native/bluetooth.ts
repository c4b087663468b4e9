import {Platform as System} from 'react-native';
import type {BleError, Device, State} from 'react-native-ble-plx';
import {BleErrorCode, BleManager, ScanMode} from 'react-native-ble-plx';
import type {Listener} from '../../services/observable';
import type {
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
import {connect} from './bluetoothLink';

/** By default Android listens for half a second in five, and a second receiver would show late. */
const SCAN_OPTIONS = {scanMode: ScanMode.LowLatency};
const LOOK_FOR_MS = 10_000;

/** `Unknown` and `Resetting` are left out: another state follows them. */
const RADIO_STATES: Partial<Record<State, RadioState>> = {
  PoweredOn: 'on',
  PoweredOff: 'bluetoothOff',
  Unauthorized: 'denied',
  Unsupported: 'unsupported',
};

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

export function createBluetooth(): ReceiverTransport {
  let created: BleManager | undefined;
  /** Links that iOS kept while the app was closed. A connected receiver does not advertise. */
  let restored: Device[] = [];
  /** The ids that a scan has shown since Bluetooth was last switched on. */
  const seen = new Set<string>();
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
      if (radio !== 'on') {
        seen.clear();
      }
      if (radio) {
        listener(radio);
      }
    }, withPresent);

  const scan: ReceiverTransport['scan'] = async (onFound, signal) => {
    try {
      await new Promise<void>((resolve, reject) => {
        manager()
          .startDeviceScan([UUIDS.service], SCAN_OPTIONS, (error, device) => {
            if (error) {
              reject(scanErrorOf(error));
            } else if (device && !signal.aborted) {
              seen.add(device.id);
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
  };

  /** Only a scan tells Android that an address is a random one, as that of most boards is. */
  async function lookFor(id: string, signal: AbortSignal): Promise<void> {
    throwIfAborted(signal);
    const search = new AbortController();
    const stop = () => search.abort();
    const timer = setTimeout(stop, LOOK_FOR_MS);
    signal.addEventListener('abort', stop);
    // Where the scan is refused, Android may still know the address.
    await scan(found => found.id === id && stop(), search.signal).catch(
      () => {},
    );
    clearTimeout(timer);
  }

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

    scan,

    // The library knows a link by its device alone, so a late cancel would hit the next link.
    open(id, events, signal) {
      // It rejects where there was no link to cancel.
      const cancel = () =>
        manager()
          .cancelDeviceConnection(id)
          .catch(() => {});
      const link = lastLinkClosed.then(async () => {
        if (System.OS === 'android' && !seen.has(id)) {
          await lookFor(id, signal);
        }
        return connect(manager(), id, events, signal);
      });
      // The first cancel ends a waiting attempt; the second, one that got through regardless.
      lastLinkClosed = Promise.allSettled([
        link,
        whenAborted(signal).then(cancel),
      ]).then(cancel);
      return link;
    },
  };
}
