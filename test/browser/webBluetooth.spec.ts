import {buildSync} from 'esbuild';
import {encodeDetection, encodeStatus} from '../../dev/simulator/frames';
import {UUIDS} from '../../src/services/receiver/codec';
import {expect, test} from './fixtures';
import {headlessLaunchOptions} from './support/chromium';

const address = '09:09:09:09:09:09';
const NOTIFICATION_SWITCH = '00002902-0000-1000-8000-00805f9b34fb';

/** The real receiver on the real adapter, without the app's screens. */
const PAGE_SCRIPT = `
  import {createBluetooth} from './src/platform/web/bluetooth';
  import {permissions} from './src/platform/web/permissions';
  import {createReceiver, UUIDS} from './src/services/receiver';

  window.receiver = createReceiver(createBluetooth(), {clock: Date, permissions});
  window.heard = [];
  receiver.onDetection(({tMs}) => heard.push(tMs));
  document.querySelector('button').onclick = receiver.connect;

  // The emulation cannot notify, but a read raises the same event.
  const {prototype} = BluetoothRemoteGATTCharacteristic;
  const {startNotifications} = prototype;
  prototype.startNotifications = function () {
    if (this.uuid === UUIDS.detection) window.notify = () => this.readValue();
    return startNotifications.call(this);
  };
`;

test.use({
  launchOptions: {
    ...headlessLaunchOptions,
    args: ['--enable-features=WebBluetooth'],
  },
});

async function emulateReceiver(browser) {
  const devTools = await browser.newBrowserCDPSession();
  const send = (method: string, params: object) =>
    devTools.send(`BluetoothEmulation.${method}`, params);
  const device = {
    status: {
      bootId: 7,
      clockMs: 0,
      oldestSeq: 0,
      nextSeq: 5,
      batteryPercent: 64,
    },
    detection: new Uint8Array(),
    askedFrom: [],
    drop: () => send('simulateGATTDisconnection', {address}),
  };

  await send('enable', {state: 'powered-on', leSupported: true});
  await send('simulatePreconnectedPeripheral', {
    address,
    name: 'Trackside 1',
    manufacturerData: [],
    knownServiceUuids: [UUIDS.service],
  });

  const uuids = new Map();
  async function addService() {
    const {serviceId} = await send('addService', {
      address,
      serviceUuid: UUIDS.service,
    });
    for (const characteristicUuid of [
      UUIDS.status,
      UUIDS.detection,
      UUIDS.control,
    ]) {
      const {characteristicId} = await send('addCharacteristic', {
        serviceId,
        characteristicUuid,
        properties: {read: true, write: true, notify: true},
      });
      await send('addDescriptor', {
        characteristicId,
        descriptorUuid: NOTIFICATION_SWITCH,
      });
      uuids.set(characteristicId, characteristicUuid);
    }
  }

  devTools.on('BluetoothEmulation.gattOperationReceived', async ({type}) => {
    // The emulation forgets its services when the link drops.
    if (type === 'connection') {
      await addService();
    }
    await send('simulateGATTOperationResponse', {address, type, code: 0});
  });
  devTools.on(
    'BluetoothEmulation.characteristicOperationReceived',
    async ({characteristicId, type, data}) => {
      const value =
        uuids.get(characteristicId) === UUIDS.status
          ? encodeStatus(device.status)
          : device.detection;
      await send('simulateCharacteristicOperationResponse', {
        characteristicId,
        type,
        code: 0,
        data:
          type === 'read' ? Buffer.from(value).toString('base64') : undefined,
      });
      if (type === 'write') {
        device.askedFrom.push(Buffer.from(data, 'base64').readUInt32LE(1));
      }
    },
  );
  return device;
}

test("Chromium's own Web Bluetooth connects, hears a pass, and catches up after a drop", async ({
  browser,
  context,
  page,
}) => {
  const device = await emulateReceiver(browser);
  const hear = (seq: number, tMs: number) => {
    device.detection = encodeDetection({
      seq,
      tMs,
      chipId: 'A1',
      transmitterId: 1,
    });
    return page.evaluate('notify()');
  };
  await page.route('**/receiver', route =>
    route.fulfill({contentType: 'text/html', body: '<button>Connect</button>'}),
  );
  // The emulated receiver has no heartbeat, so the page's timers stand still.
  await page.clock.install({time: 0});
  await page.goto('/receiver');
  await page.clock.pauseAt(3_600_000);
  const {outputFiles} = buildSync({
    stdin: {contents: PAGE_SCRIPT, resolveDir: `${__dirname}/../..`},
    bundle: true,
    write: false,
  });
  await page.addScriptTag({content: outputFiles[0].text});

  const chooser = await context.newCDPSession(page);
  await chooser.send('DeviceAccess.enable');
  const offered = new Promise<{id: string; deviceId: string}>(resolve =>
    chooser.on(
      'DeviceAccess.deviceRequestPrompted',
      ({id, devices: [first]}) => first && resolve({id, deviceId: first.id}),
    ),
  );
  await page.getByRole('button').click();
  await chooser.send('DeviceAccess.selectPrompt', await offered);
  await expect.poll(() => device.askedFrom).toEqual([5]);
  expect(await page.evaluate('receiver.getState()')).toMatchObject({
    link: 'connected',
    device: {name: 'Trackside 1'},
    batteryPercent: 64,
  });

  await page.evaluate('receiver.startSession(0)');
  await expect.poll(() => device.askedFrom).toEqual([5, 5]);
  await hear(5, 1000);
  device.status.nextSeq = 7;
  await device.drop();
  await expect.poll(() => device.askedFrom).toEqual([5, 5, 6]);
  await hear(6, 13_340);
  await expect.poll(() => page.evaluate('heard')).toEqual([1000, 13_340]);
});
