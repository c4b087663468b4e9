import {SimulatedReceiver} from '../../dev/simulator/SimulatedReceiver';
import {createSimulatedTransport} from '../../dev/simulator/transport';
import {createServices} from '../../src/services/createServices';
import {createObservable} from '../../src/services/observable';
import type {RadioState, ReceiverTransport} from '../../src/services/ports';
import {createReceiver} from '../../src/services/receiver';
import {anAthlete, anExercise, passes} from './builders';
import {createTestPlatform} from './createTestPlatform';
import {MemoryDisk} from './MemoryDisk';
import {createTestPermissions} from './standIns';

type Tamper = (frame: Uint8Array) => Uint8Array | null;

/** Needs Jest's fake timers. With no time given, no timer fires. */
export const settle = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

/** The app's real receiver, recorder and store, a simulated receiver, and bad air between them. */
export function createTrackside() {
  const [device, neighbour] = ['Ours', 'Theirs'].map(
    name => new SimulatedReceiver({id: name, name}),
  );
  neighbour.inReach.set(false);
  const radio = createObservable<RadioState>('on');
  const permissions = createTestPermissions();
  const disk = new MemoryDisk();
  const air = {
    /** Each returns the frame as it arrives, or null if it does not. */
    detection: (frame => frame) as Tamper,
    status: (frame: Uint8Array) => frame,
    refusesLinks: false,
    openedAt: [] as number[],
    askedFrom: [] as number[],
  };
  let launches = 0;

  function transportOf(isAlive: () => boolean): ReceiverTransport {
    const clear = createSimulatedTransport([device, neighbour], radio);
    return {
      ...clear,
      async open(id, events, signal) {
        if (!isAlive()) {
          return new Promise(() => {});
        }
        air.openedAt.push(Date.now());
        if (air.refusesLinks) {
          throw new Error('GATT_ERROR 133');
        }
        const link = await clear.open(
          id,
          {
            onStatus: frame => isAlive() && events.onStatus(air.status(frame)),
            onDetection(frame) {
              const arrived = isAlive() && air.detection(frame);
              return arrived && events.onDetection(arrived);
            },
            onDrop: () => isAlive() && events.onDrop(),
          },
          signal,
        );
        return {
          readStatus: () => link.readStatus().then(air.status),
          writeControl(frame) {
            air.askedFrom.push(Buffer.from(frame).readUInt32LE(1));
            return link.writeControl(frame);
          },
        };
      },
    };
  }

  function launch() {
    const thisLaunch = ++launches;
    const clock = {now: () => Date.now()};
    const receiver = createReceiver(
      transportOf(() => thisLaunch === launches),
      {clock, permissions},
    );
    const platform = createTestPlatform({disk, clock, permissions, receiver});
    return {...createServices(platform), receiver};
  }

  const track = {
    device,
    neighbour,
    radio,
    permissions,
    disk,
    air,
    app: launch(),
    /** Kills the app, lets something happen without it, and opens it again. */
    async relaunch(meanwhile = () => {}) {
      launches += 1;
      disk.kill();
      jest.clearAllTimers();
      device.dropLink();
      meanwhile();
      track.app = launch();
      await settle();
    },
    async connect() {
      void track.app.receiver.connect();
      await track.wait(2);
    },
    async startSession(athletes = [anAthlete()]) {
      await track.connect();
      const workout = track.app.recorder.start({
        exercise: anExercise(),
        team: null,
        athletes,
      });
      await settle();
      return workout;
    },
    hear: (script: string) => passes(script).forEach(pass => device.hear(pass)),
    /** The receivers beat meanwhile. */
    async wait(seconds: number) {
      for (let second = 0; second < seconds; second += 1) {
        await settle(1000);
        device.beat();
        neighbour.beat();
      }
      await settle();
    },
    state: () => track.app.receiver.getState(),
    live: () => track.app.recorder.live.get(),
    /** Of the first athlete. */
    lapsMs: () =>
      track.app.recorder
        .lapsOf(track.live().workout.roster[0].athleteId)
        .map(({lapMs}) => lapMs),
  };
  return track;
}
