import {createTrackside, settle} from '../../support/trackside';

let track: ReturnType<typeof createTrackside>;
beforeEach(() => {
  jest.useFakeTimers();
  track = createTrackside();
});

const nearby = () => track.state().nearby.map(({name}) => name);

test('the only receiver nearby is connected, and shows its battery', async () => {
  await track.connect();
  expect(track.state()).toMatchObject({
    link: 'connected',
    device: {name: 'Ours'},
    batteryPercent: 82,
  });
  track.device.batteryPercent = 9;
  await track.wait(1);
  expect(track.state().batteryPercent).toBe(9);
});

test('of several the user chooses one, which the next launch takes unasked', async () => {
  track.neighbour.inReach.set(true);
  await track.connect();
  expect([track.state().link, nearby()]).toEqual([
    'choosing',
    ['Ours', 'Theirs'],
  ]);
  await track.wait(60);
  await track.app.receiver.choose(track.state().nearby[1]);
  await settle();

  await track.relaunch();
  await track.app.receiver.autoConnect();
  expect(track.state()).toMatchObject({
    link: 'connected',
    device: {name: 'Theirs'},
  });

  void track.app.receiver.findOthers();
  await settle();
  expect([track.state().link, nearby()]).toEqual([
    'choosing',
    ['Ours', 'Theirs'],
  ]);
  expect(track.neighbour.isLinked).toBe(false);
});

test("a neighbour's receiver is only offered while ours is off, and ours is taken when it shows", async () => {
  await track.connect();
  await track.relaunch(() => {
    track.device.inReach.set(false);
    track.neighbour.inReach.set(true);
  });
  await track.connect();
  expect([track.state().link, nearby()]).toEqual(['choosing', ['Theirs']]);
  track.device.inReach.set(true);
  await settle();
  expect(track.state()).toMatchObject({
    link: 'connected',
    device: {name: 'Ours'},
  });
});

test('a scan that finds nothing ends after half a minute', async () => {
  track.device.inReach.set(false);
  await track.connect();
  expect(track.state().link).toBe('scanning');
  await track.wait(30);
  expect(track.state().link).toBe('notFound');
});

test('a denied permission holds until the user comes back from allowing it', async () => {
  track.permissions.bluetooth = 'denied';
  await track.connect();
  expect(track.state().link).toBe('denied');
  track.permissions.bluetooth = 'granted';
  track.app.receiver.retry();
  await track.wait(2);
  expect(track.state().link).toBe('connected');
});

test('resuming the app neither prompts nor scans before anyone has asked to connect', async () => {
  track.permissions.bluetooth = 'undecided';
  track.app.receiver.retry();
  await track.wait(2);
  expect([track.state().link, track.permissions.bluetooth]).toEqual([
    'idle',
    'undecided',
  ]);
});

test('switching Bluetooth on connects without another tap', async () => {
  track.radio.set('bluetoothOff');
  await track.connect();
  expect(track.state().link).toBe('bluetoothOff');
  track.radio.set('on');
  await track.wait(2);
  expect(track.state().link).toBe('connected');
});

test('an unknown version is refused, and both versions are named', async () => {
  track.air.status = () => Uint8Array.of(2, 0, 0);
  await track.connect();
  expect(track.state()).toMatchObject({
    link: 'failed',
    problem: expect.stringMatching(/version 2.*version 1.*Update Lapbeam/),
  });
  expect(track.device.isLinked).toBe(false);
});

test('outside a session, a receiver that stays away is given up', async () => {
  await track.connect();
  track.device.inReach.set(false);
  await track.wait(5);
  expect(track.state().link).toBe('reconnecting');
  await track.wait(60);
  expect(track.state()).toMatchObject({
    link: 'failed',
    problem: expect.stringContaining('Ours does not answer'),
  });
});

test('an app off the screen lets go of the receiver, unless a session runs', async () => {
  await track.connect();
  track.app.receiver.release();
  expect(track.device.isLinked).toBe(false);
  track.app.receiver.retry();
  await settle();
  expect(track.state().link).toBe('connected');

  await track.startSession();
  track.app.receiver.release();
  await track.app.receiver.findOthers();
  expect(track.device.isLinked).toBe(true);
});

test('outside a session the next chip is heard, and none from before', async () => {
  const heard = [];
  track.app.receiver.onDetection(({chipId}) => heard.push(chipId));
  track.device.hear({chipId: 'OLD', transmitterId: 1, tMs: 0});
  await track.connect();
  track.device.hear({chipId: 'new7', transmitterId: 1, tMs: 5});
  expect(heard).toEqual(['NEW7']);
});

test("the receiver's clock runs on between beats, and a late beat does not set it back", async () => {
  expect(track.app.receiver.clockMs()).toBeNull();
  await track.connect();
  track.device.setClock(50_000);
  await settle(400);
  expect(track.app.receiver.clockMs()).toBe(50_400);
  track.device.setClock(50_300);
  expect(track.app.receiver.clockMs()).toBe(50_400);
  track.device.restart();
  await settle();
  expect(track.app.receiver.clockMs()).toBe(0);
});
