import {createTrackside, settle} from '../../support/trackside';

let track: ReturnType<typeof createTrackside>;
beforeEach(async () => {
  jest.useFakeTimers();
  track = createTrackside();
  await track.startSession();
  track.air.askedFrom = [];
  track.air.openedAt = [];
});

/** The next copies of one seq arrive changed, or not at all. */
function spoil(
  seq: number,
  copies: number,
  change: (frame: Uint8Array) => Uint8Array | null,
) {
  track.air.detection = frame =>
    frame[0] === seq && copies-- > 0 ? change(frame) : frame;
}

test("what was heard before Start is not this session's", async () => {
  track.hear('1@0 1@5000');
  track.app.recorder.stop();
  track.hear('1@9000');
  await track.startSession();
  track.hear('1@20000 1@32340');
  expect(track.air.askedFrom).toEqual([3]);
  expect(track.lapsMs()).toEqual([12_340]);
});

test('a skipped seq is asked for again, once', async () => {
  spoil(1, 1, () => null);
  track.hear('1@0 1@12340 1@24900 1@37000');
  expect(track.lapsMs()).toEqual([]);
  await settle();
  expect(track.air.askedFrom).toEqual([1]);
  expect(track.lapsMs()).toEqual([12_340, 12_560, 12_100]);
});

test('a last pass that went missing is found out by the next Status', async () => {
  spoil(1, 1, () => null);
  track.hear('1@0 1@12340');
  await track.wait(1);
  expect(track.lapsMs()).toEqual([12_340]);
});

test('a dropped link is tried at once, then with backoff, for as long as the session runs', async () => {
  const droppedAt = Date.now();
  track.neighbour.inReach.set(true);
  track.air.refusesLinks = true;
  track.device.dropLink();
  await track.wait(24);
  expect(track.air.openedAt.map(at => at - droppedAt)).toEqual([
    0, 500, 1500, 3500, 7500, 15_500, 23_500,
  ]);
  await settle(600_000);
  expect(track.state().link).toBe('reconnecting');
  track.air.refusesLinks = false;
  await track.wait(8);
  expect(track.state()).toMatchObject({
    link: 'connected',
    device: {name: 'Ours'},
  });
});

test.each(['retry', 'connect'] as const)(
  '%s does not wait for the backoff',
  async way => {
    track.air.refusesLinks = true;
    track.device.dropLink();
    await track.wait(20);
    track.air.refusesLinks = false;
    void track.app.receiver[way]();
    await settle();
    expect(track.state().link).toBe('connected');
  },
);

test('three missed beats count as a drop', async () => {
  track.air.refusesLinks = true;
  await settle(2900);
  expect(track.state().link).toBe('connected');
  await settle(700);
  expect(track.state().link).toBe('reconnecting');
});

test('nothing is lost that was run while the link was down, or Bluetooth off', async () => {
  track.hear('1@0');
  track.device.inReach.set(false);
  track.hear('1@12340');
  track.device.inReach.set(true);
  await track.wait(2);
  track.radio.set('bluetoothOff');
  track.hear('1@24900');
  await track.wait(5);
  expect([track.state().link, track.lapsMs()]).toEqual([
    'bluetoothOff',
    [12_340],
  ]);
  track.radio.set('on');
  await settle();
  expect(track.lapsMs()).toEqual([12_340, 12_560]);
});

test('no lap or rest spans a restart of the receiver', async () => {
  track.hear('1@0 1@12000');
  track.device.restart();
  track.hear('1@500 1@13500');
  await settle();
  expect(track.lapsMs()).toEqual([12_000, 13_000]);
  expect(track.live()).toMatchObject({
    epoch: 1,
    lostPasses: 0,
    standings: [{latestLap: {restMs: null}}],
  });
});

test('passes that a restarted receiver has already discarded count as lost', async () => {
  track.device.capacity = 2;
  await track.relaunch(() => {
    track.device.restart();
    track.hear('1@0 1@10000 1@21000 1@33000 1@46000');
  });
  await track.wait(2);

  expect(track.live()).toMatchObject({lostPasses: 3, detectionCount: 2});
});

test('passes that came in behind a gap survive a restart of the receiver', async () => {
  spoil(1, Infinity, () => null);
  track.hear('1@0 1@12000 1@25000 1@39000');
  track.device.restart();
  await settle();
  expect([track.lapsMs(), track.live().lostPasses]).toEqual([[14_000], 1]);
});

test('passes that the receiver no longer holds are counted, and no lap spans the hole', async () => {
  track.device.capacity = 2;
  track.hear('1@0 1@10000');
  track.device.inReach.set(false);
  track.hear('1@21000 1@33000 1@46000 1@60000');
  track.device.inReach.set(true);
  await settle();
  expect([track.lapsMs(), track.live().lostPasses]).toEqual([
    [10_000, 14_000],
    2,
  ]);

  await track.relaunch();
  expect(track.live()).toMatchObject({
    epoch: 1,
    lostPasses: 2,
    detectionCount: 4,
  });
});

test('a killed app comes back to its session, and catches up', async () => {
  track.hear('1@0 1@12340');
  await settle();
  await track.relaunch(() => track.hear('1@24900'));
  expect(track.state().link).toBe('connected');
  expect(track.lapsMs()).toEqual([12_340, 12_560]);
});

test('Stop while the link is down keeps what has arrived, and ends the retries', async () => {
  track.hear('1@0 1@12340');
  spoil(2, Infinity, () => null);
  track.hear('1@24900');
  await track.wait(1);
  track.air.refusesLinks = true;
  track.device.dropLink();
  await settle();
  expect(track.state()).toMatchObject({link: 'reconnecting', awaitedPasses: 1});
  expect(track.app.recorder.stop()).toMatchObject({
    detectionCount: 2,
    summary: [{bestMs: 12_340}],
  });
  await track.wait(30);
  expect(track.air.openedAt).toHaveLength(1);
});

describe.each([
  ['the wrong length', frame => frame.subarray(0, 19)],
  ['a bad chip id', frame => frame.fill(0xff, 12)],
  ['no bytes', frame => frame.subarray(0, 0)],
  ['only zeros', frame => frame.fill(0)],
])('a frame with %s', (_, change) => {
  test('is asked for once more', async () => {
    spoil(1, 1, change);
    track.hear('1@0 1@12340 1@24900');
    await settle();
    expect([track.lapsMs(), track.live().lostPasses]).toEqual([
      [12_340, 12_560],
      0,
    ]);
  });

  test('is a lost pass if it is bad again', async () => {
    spoil(1, Infinity, change);
    track.hear('1@0 1@12340 1@24900 1@37000');
    await settle();
    expect(track.air.askedFrom).toEqual([1]);
    expect([track.lapsMs(), track.live().lostPasses]).toEqual([[12_100], 1]);
  });

  test('is given up even if no pass follows it', async () => {
    spoil(1, Infinity, change);
    track.hear('1@0 1@12340');
    await track.wait(3);
    expect([track.live().lostPasses, track.state().awaitedPasses]).toEqual([
      1, 0,
    ]);
  });
});

test('a catch-up of 5,000 passes is asked for, shown and written once, without a timer', async () => {
  const shown = jest.fn();
  track.device.inReach.set(false);
  track.hear(
    Array.from({length: 5000}, (_, lap) => `1@${lap * 2000}`).join(' '),
  );
  track.app.recorder.live.subscribe(shown);
  const appended = jest.spyOn(track.app.store, 'appendDetections');
  track.device.inReach.set(true);
  await settle();
  expect(track.lapsMs()).toHaveLength(4999);
  expect([
    track.air.askedFrom.length,
    shown.mock.calls.length,
    appended.mock.calls.length,
  ]).toEqual([1, 1, 1]);
});
