import {Platform} from 'react-native';
import {SimulatedReceiver} from '../../../dev/simulator/SimulatedReceiver';
import {
  createEmitter,
  createObservable,
} from '../../../src/services/observable';
import type {ByteLink} from '../../../src/services/ports';
import {UUIDS} from '../../../src/services/receiver';
import {perTest} from './perTest';

export const BleErrorCode = {
  OperationCancelled: 2,
  DeviceDisconnected: 201,
  DeviceNotConnected: 205,
  ServiceNotFound: 302,
  LocationServicesDisabled: 601,
};

export const ScanMode = {LowLatency: 2};

/** The phone's radio, and the receiver in reach: `bluetooth.receiver.hear(…)`, `.beat()`. */
export const bluetooth = perTest(() => ({
  receiver: new SimulatedReceiver({
    id: 'C4:7F:51:0A:22:9E',
    name: 'Trackside 1',
  }),
  state: createObservable('PoweredOn'),
  locationOn: true,
  /** iOS has kept the link while the app was closed. */
  restoresLink: false,
  /** Null until the app has made the manager, which on iOS raises the prompt. */
  managerOptions: null as {restoreStateIdentifier?: string} | null,
  scanning: false,
}));

const failure = (name: keyof typeof BleErrorCode) =>
  Object.assign(new Error(name), {errorCode: BleErrorCode[name]});
const valueOf = (bytes: Uint8Array) => ({
  value: Buffer.from(bytes).toString('base64'),
});
/** `name` is the system's cached one, often null; `localName` is the advertised one. */
const deviceOf = ({device}: SimulatedReceiver) => ({
  id: device.id,
  name: null,
  localName: device.name,
});

export class BleManager {
  private readonly receiver = bluetooth.receiver;
  private readonly drops = createEmitter<void>();
  private readonly monitors = new Map<string, Function>();
  private link: ByteLink | null = null;
  private discovered = false;
  /** Android learns the type of an address from a scan, and forgets it with the radio. */
  private knowsAddress = false;
  private stopListening = () => {};
  private cancelWaiting: (() => void) | null = null;

  constructor(options) {
    bluetooth.managerOptions = options;
    bluetooth.state.subscribe(() => (this.knowsAddress = false));
    const restored = bluetooth.restoresLink
      ? {connectedPeripherals: [deviceOf(this.receiver)]}
      : null;
    if (Platform.OS === 'ios' && options.restoreStateIdentifier) {
      void Promise.resolve(restored).then(options.restoreStateFunction);
    }
  }

  onStateChange(listener, emitCurrentState = false) {
    if (emitCurrentState) {
      void Promise.resolve(bluetooth.state.get()).then(listener);
    }
    return {remove: bluetooth.state.subscribe(listener)};
  }

  /** Its errors go to the listener, and a device is reported at each advertisement. */
  async startDeviceScan(uuids, _options, listener) {
    bluetooth.scanning = true;
    await Promise.resolve();
    const hear = () => {
      if (this.receiver.inReach.get() && !bluetooth.restoresLink) {
        this.knowsAddress = true;
        listener(null, deviceOf(this.receiver));
        listener(null, deviceOf(this.receiver));
      }
    };
    if (!bluetooth.locationOn) {
      listener(failure('LocationServicesDisabled'), null);
    } else if (uuids.includes(UUIDS.service)) {
      this.stopListening = this.receiver.inReach.subscribe(hear);
      hear();
    }
  }

  async stopDeviceScan() {
    bluetooth.scanning = false;
    this.stopListening();
  }

  async connectToDevice(_id, {timeout = 0} = {}) {
    if (Platform.OS === 'android') {
      // It first asks whether the device is connected, and if so drops that link.
      await Promise.resolve();
      this.receiver.dropLink();
      if (!this.knowsAddress) {
        throw failure('DeviceDisconnected');
      }
    }
    if (!this.receiver.inReach.get()) {
      await this.waitForReach(timeout);
    }
    const notify = (uuid: string) => (bytes: Uint8Array) =>
      this.monitors.get(uuid)?.(null, valueOf(bytes));
    this.link = this.receiver.accept({
      onStatus: notify(UUIDS.status),
      onDetection: notify(UUIDS.detection),
      onDrop: () => {
        const monitors = [...this.monitors.values()];
        this.link = null;
        this.discovered = false;
        this.monitors.clear();
        monitors.forEach(listener =>
          listener(failure('DeviceDisconnected'), null),
        );
        this.drops.emit();
      },
    });
  }

  async cancelDeviceConnection() {
    this.cancelWaiting?.();
    if (!this.link) {
      throw failure('DeviceNotConnected');
    }
    await Promise.resolve();
    this.receiver.dropLink();
  }

  /** The error is null, for a drop as for the app's own cancel. */
  onDeviceDisconnected(_id, listener) {
    return {
      remove: this.drops.subscribe(() =>
        listener(null, deviceOf(this.receiver)),
      ),
    };
  }

  async discoverAllServicesAndCharacteristicsForDevice() {
    this.discovered = this.link !== null;
    this.linkTo(UUIDS.service);
  }

  /** Removing a monitor sends its listener an error. */
  monitorCharacteristicForDevice(_id, service, uuid, listener) {
    this.linkTo(service);
    this.monitors.set(uuid, listener);
    return {
      remove: () => {
        if (this.monitors.get(uuid) === listener) {
          this.monitors.delete(uuid);
          listener(failure('OperationCancelled'), null);
        }
      },
    };
  }

  async readCharacteristicForDevice(_id, service, uuid) {
    expect(uuid).toBe(UUIDS.status);
    return valueOf(await this.linkTo(service).readStatus());
  }

  async writeCharacteristicWithResponseForDevice(_id, service, uuid, base64) {
    expect(uuid).toBe(UUIDS.control);
    await this.linkTo(service).writeControl(Buffer.from(base64, 'base64'));
  }

  private waitForReach(timeoutMs: number) {
    return new Promise((resolve, reject) => {
      this.receiver.inReach.subscribe(resolve);
      // A timeout is reported as a cancel.
      this.cancelWaiting = () => reject(failure('OperationCancelled'));
      if (timeoutMs) {
        setTimeout(this.cancelWaiting, timeoutMs);
      }
    });
  }

  /** Services have to be discovered again on each link. */
  private linkTo(service: string) {
    if (!this.link) {
      throw failure('DeviceNotConnected');
    }
    if (!this.discovered || service !== UUIDS.service) {
      throw failure('ServiceNotFound');
    }
    return this.link;
  }
}
