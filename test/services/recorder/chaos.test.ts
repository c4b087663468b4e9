import {between, pick, seededRandom} from '../../../dev/samples/random';
import {Timing} from '../../../domain/timing';
import {anAthlete} from '../../support/builders';
import {getRunCount} from '../../support/runCount';
import {createTrackside, settle} from '../../support/trackside';

const STEPS = 150;
const CHIPS = ['A1', 'B2', 'C3'];

const nameOf = ({chipId, seq, tMs}) => `${chipId} #${seq} @${tMs}`;

beforeEach(() => jest.useFakeTimers());

test('killed at any one write of a session, the app loses nothing', async () => {
  let kills = 0;
  for (let nth = 1; kills === nth - 1; nth += 1) {
    const track = createTrackside();
    const survive = async () => {
      await settle();
      if (killed) {
        killed = false;
        kills += 1;
        await track.relaunch();
      }
    };
    let killed = false;
    await track.connect();
    void track.disk.dieAtWrite(nth).then(() => (killed = true));

    while (!track.live()) {
      await track.startSession();
      await survive();
    }
    for (const tMs of [0, 12_340, 24_900, 37_000]) {
      track.hear(`1@${tMs}`);
      await survive();
    }
    while (track.app.recorder.stop()) {
      await survive();
    }

    await track.relaunch();
    expect(track.app.store.records.get().workout).toMatchObject([
      {
        detectionCount: 4,
        summary: [{lapCount: 3, bestMs: 12_100, slowestMs: 12_560}],
      },
    ]);
  }
  expect(kills).toBeGreaterThanOrEqual(6);
});

test.each(Array.from({length: getRunCount(20)}, (_, seed) => seed))(
  'on bad day %i, nothing held or stored is lost, and no wrong time is shown',
  async seed => {
    const random = seededRandom(seed);
    const track = createTrackside();
    const {device, air, disk} = track;
    device.capacity = pick(random, [6, 40, 1000]);
    track.hear('1@0');
    const {id} = await track.startSession(
      CHIPS.map(chipId => anAthlete({chipId})),
    );

    /** Every pass since Start, with the lap that it really ends. */
    const trueLapMs = new Map<string, number>();
    let lastMs = {};
    let tMs = 0;
    let stored = [];
    let killed = false;

    const hear = () => {
      const chipId = pick(random, CHIPS);
      tMs += Math.floor(between(random, 1001, 900_000));
      trueLapMs.set(
        nameOf({chipId, tMs, seq: device.nextSeq}),
        tMs - lastMs[chipId],
      );
      lastMs[chipId] = tMs;
      device.hear({chipId, tMs, transmitterId: 1});
    };
    const relaunch = async () => {
      await track.relaunch(hear);
      killed = false;
      const found = await track.app.store.loadDetections(id);
      expect(found.slice(0, stored.length)).toEqual(stored);
      stored = disk.writes === 'ok' ? found : stored;
    };
    const expectTrueLaps = () => {
      const times = new Set(trueLapMs.values());
      const shown = track
        .live()
        .workout.roster.flatMap(({athleteId}) =>
          track.app.recorder.lapsOf(athleteId),
        );
      expect(shown.filter(({lapMs}) => !times.has(lapMs))).toEqual([]);
    };

    // A frame is damaged only once: twice would make it a lost pass, by the protocol.
    const damaged = new Set<string>();
    air.detection = frame => {
      const luck = random();
      if (luck < 0.05 && !damaged.has(frame.join())) {
        damaged.add(frame.join());
        return frame.subarray(0, pick(random, [0, 3, 19]));
      }
      return luck < 0.2 ? null : frame;
    };
    const mishaps = [
      () => device.dropLink(),
      () => device.inReach.set(random() < 0.6),
      () => (disk.writes = pick(random, ['ok', 'ok', 'ok', 'failing', 'full'])),
      () => {
        void disk
          .dieAtWrite(pick(random, [1, 2, 3]))
          .then(() => (killed = true));
      },
      () => {
        device.restart();
        [tMs, lastMs] = [0, {}];
      },
      relaunch,
    ];

    for (let step = 0; step < STEPS; step += 1) {
      await (random() < 0.15 ? pick(random, mishaps)() : hear());
      if (random() < 0.4) {
        await track.wait(pick(random, [0, 0, 1, 2]));
      }
      expectTrueLaps();
      if (killed) {
        await relaunch();
      }
    }

    air.detection = frame => frame;
    disk.writes = 'ok';
    device.inReach.set(true);
    await relaunch();
    await track.wait(2);
    expectTrueLaps();
    const workout = track.app.recorder.stop();
    await settle();
    await track.relaunch();

    const detections = await track.app.store.loadDetections(id);
    const names = detections.map(nameOf);
    const {held, oldestSeq} = device.memory;
    const stillHeld = held.map((pass, index) =>
      nameOf({...pass, seq: oldestSeq + index}),
    );
    expect(names).toEqual(
      [...trueLapMs.keys()].filter(
        name => names.includes(name) || stillHeld.includes(name),
      ),
    );
    expect(workout.summary).toEqual(new Timing(workout, detections).summary());
  },
);
