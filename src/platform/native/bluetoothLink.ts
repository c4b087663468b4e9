import {Buffer} from 'buffer';
import {Platform as System} from 'react-native';
import type {BleManager} from 'react-native-ble-plx';
import type {Listener} from '../../services/observable';
import type {ByteLink, LinkEvents} from '../../services/ports';
import {throwIfAborted, UUIDS} from '../../services/receiver';

/** iOS needs none: its attempt stays open, and wakes the app when the receiver is back. */
const ANDROID_CONNECT_TIMEOUT_MS = 10_000;

const bytesOf = (base64: string | null): Uint8Array =>
  Buffer.from(base64 ?? '', 'base64');

export async function connect(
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
