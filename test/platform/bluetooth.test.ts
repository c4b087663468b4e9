import {bluetooth} from '../support/libraries';
import {Platform} from 'react-native';
import {createBluetooth as createOnPhone} from '../../src/platform/native/bluetooth';
import {createBluetooth as createInBrowser} from '../../src/platform/web/bluetooth';
import {createReceiver} from '../../src/services/receiver';
import {createTestPermissions} from '../support/standIns';
import {createWebBluetooth} from '../support/webBluetooth';

const settle = (ms = 0) => jest.advanceTimersByTimeAsync(ms);
const hear = (tMs: number) =>
  bluetooth.receiver.hear({chipId: 'A1', transmitterId: 200, tMs, hr: 174});
const setNavigator = (value: object) =>
  Object.defineProperty(globalThis, 'navigator', {value, configurable: true});

function receiverOn(transport) {
  const receiver = createReceiver(transport, {
    clock: Date,
    permissions: createTestPermissions(),
  });
  const heard = [];
  receiver.onDetection(detection => heard.push(detection));
  return {
    ...receiver,
    heard,
    async tapConnect() {
      void receiver.connect();
      await settle(2000);
      return receiver.getState();
    },
  };
}

let browser: ReturnType<typeof createWebBluetooth>;
beforeEach(() => {
  jest.useFakeTimers();
  browser = createWebBluetooth(bluetooth.receiver);
  setNavigator({bluetooth: browser});
});

describe.each([
  ['a phone', createOnPhone],
  ['a browser', createInBrowser],
])('Bluetooth on %s', (_, create) => {
  async function opener() {
    const transport = create();
    const scan = new AbortController();
    await transport.scan(() => scan.abort(), scan.signal);
    return () => {
      const events = {
        onStatus: jest.fn(),
        onDetection: jest.fn(),
        onDrop: jest.fn(),
      };
      const life = new AbortController();
      const link = transport.open(
        bluetooth.receiver.device.id,
        events,
        life.signal,
      );
      return {link, events, close: () => life.abort()};
    };
  }

  test('finds the receiver, hears passes, and catches up after a drop', async () => {
    const receiver = receiverOn(create());
    expect(await receiver.tapConnect()).toMatchObject({
      link: 'connected',
      device: {name: 'Trackside 1'},
      batteryPercent: 82,
    });
    expect(bluetooth.scanning).toBe(false);
    receiver.startSession(0);
    hear(2 ** 40);
    expect(receiver.heard).toEqual([
      {
        epoch: 0,
        seq: 0,
        chipId: 'A1',
        transmitterId: 200,
        tMs: 2 ** 40,
        hr: 174,
      },
    ]);

    bluetooth.receiver.inReach.set(false);
    hear(1);
    await settle(45_000);
    expect(receiver.getState().link).toBe('reconnecting');
    bluetooth.receiver.inReach.set(true);
    await settle();
    hear(2);
    expect(receiver.heard.map(({seq}) => seq)).toEqual([0, 1, 2]);
  });

  test('closing a link is no drop, and does not hit the next link', async () => {
    const open = await opener();
    const first = open();
    await first.link;
    first.close();
    const second = open();
    await second.link;
    await settle();
    bluetooth.receiver.beat();
    bluetooth.receiver.dropLink();
    expect(first.events.onStatus).not.toHaveBeenCalled();
    expect(first.events.onDrop).not.toHaveBeenCalled();
    expect(second.events.onStatus).toHaveBeenCalledTimes(1);
    expect(second.events.onDrop).toHaveBeenCalled();
  });

  test.each([0, 1, 2, 3, 5, 8])(
    'an attempt called off after %i steps leaves no link behind',
    async steps => {
      const {link, close} = (await opener())();
      for (let step = 0; step < steps; step += 1) {
        await Promise.resolve();
      }
      close();
      await Promise.allSettled([link, settle()]);
      expect(bluetooth.receiver.isLinked).toBe(false);
    },
  );

  test('two requests at once both get through', async () => {
    const {link, events} = (await opener())();
    const {writeControl} = await link;
    hear(0);
    await Promise.all(
      [0, 0].map(seq => writeControl(Uint8Array.of(1, seq, 0, 0, 0))),
    );
    expect(events.onDetection).toHaveBeenCalledTimes(2);
  });
});

describe('on a phone', () => {
  test('the manager, which prompts on iOS, is made only when the user connects', async () => {
    const receiver = receiverOn(createOnPhone());
    receiver.retry();
    await settle();
    expect(bluetooth.managerOptions).toBeNull();
    await receiver.tapConnect();
    expect(bluetooth.managerOptions.restoreStateIdentifier).toBe(
      'lapbeam.receiver',
    );
  });

  test.each([
    ['PoweredOff', 'bluetoothOff'],
    ['Unauthorized', 'denied'],
    ['Unsupported', 'unsupported'],
    ['Unknown', 'idle'],
  ])(
    'a radio that is %s shows as %s, and connects once it is on',
    async (state, link) => {
      bluetooth.state.set(state);
      const receiver = receiverOn(createOnPhone());
      expect(await receiver.tapConnect()).toMatchObject({link});
      bluetooth.state.set('PoweredOn');
      await settle(2000);
      expect(receiver.getState().link).toBe('connected');
    },
  );

  test('a session catches up after flight mode', async () => {
    const receiver = receiverOn(createOnPhone());
    await receiver.tapConnect();
    receiver.startSession(0);
    bluetooth.state.set('PoweredOff');
    await settle();
    hear(0);
    expect(receiver.heard).toEqual([]);

    bluetooth.state.set('PoweredOn');
    await settle();
    expect(receiver.heard).toHaveLength(1);
    expect(bluetooth.scanning).toBe(false);
  });

  if (Platform.OS === 'ios') {
    test('a receiver that iOS kept connected is found, though it does not advertise', async () => {
      bluetooth.restoresLink = true;
      expect(await receiverOn(createOnPhone()).tapConnect()).toMatchObject({
        link: 'connected',
      });
    });
  } else {
    test('an Android that needs Location to scan says so', async () => {
      bluetooth.locationOn = false;
      const {problem} = await receiverOn(createOnPhone()).tapConnect();
      expect([problem, bluetooth.scanning]).toEqual([
        expect.stringContaining('Location'),
        false,
      ]);
    });
  }
});

describe('in a browser', () => {
  test('without Web Bluetooth there is no receiver', () => {
    setNavigator({});
    expect(createInBrowser()).toBeUndefined();
  });

  // The messages of Chromium's bluetooth_error.cc.
  test.each([
    ['User cancelled the requestDevice() chooser.', 'idle'],
    ['User or their enterprise policy has disabled Web Bluetooth.', 'denied'],
    ['Bluetooth adapter not available.', 'unsupported'],
    ['Web Bluetooth API globally disabled.', 'unsupported'],
  ])('"%s" leaves the link %s', async (refusal, link) => {
    browser.refusal = refusal;
    expect(await receiverOn(createInBrowser()).tapConnect()).toMatchObject({
      link,
    });
  });

  test("a session refuses a neighbour's receiver, and takes none of its passes", async () => {
    const receiver = receiverOn(createInBrowser());
    hear(0);
    receiver.remember(Promise.resolve({id: 'earlier', name: 'Trackside 9'}));
    receiver.resumeSession({bootId: 9, epoch: 0, nextSeq: 0, lostPasses: 0});
    expect(await receiver.tapConnect()).toMatchObject({
      link: 'reconnecting',
      problem: expect.stringContaining('runs on Trackside 9'),
    });
    expect(receiver.heard).toEqual([]);
  });

  test('after a reload only a tap opens the chooser, and the session then catches up', async () => {
    const receiver = receiverOn(createInBrowser());
    const {device, memory} = bluetooth.receiver;
    hear(0);
    receiver.remember(Promise.resolve(device));
    await receiver.autoConnect();
    receiver.resumeSession({
      bootId: memory.bootId,
      epoch: 0,
      nextSeq: 0,
      lostPasses: 0,
    });
    await settle(20_000);
    expect(receiver.getState().link).toBe('reconnecting');
    expect(browser.requestDevice).not.toHaveBeenCalled();
    await receiver.tapConnect();
    expect(receiver.heard).toHaveLength(1);
  });
});
