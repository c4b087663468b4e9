import {createServices} from '../../../src/services/createServices';
import {anAthlete, anExercise, aTeam, passes} from '../../support/builders';
import {createTestPlatform} from '../../support/createTestPlatform';
import type {MemoryDisk} from '../../support/MemoryDisk';
import {settle} from '../../support/trackside';

export const mara = anAthlete();
export const kofi = anAthlete({name: 'Kofi Brandel', chipId: 'B2'});
export const PLAN = {
  exercise: anExercise(),
  team: aTeam([mara, kofi]),
  athletes: [mara, kofi],
};

export async function launch(device: {disk?: MemoryDisk} = {}) {
  jest.useFakeTimers();
  device.disk?.kill();
  const platform = createTestPlatform(device.disk && {disk: device.disk});
  const {recorder, store} = createServices(platform);
  await settle();
  return {
    ...platform,
    recorder,
    store,
    live: recorder.live.get,
    saved: () => store.records.get().workout[0],
    play: (chipId: string, script: string) =>
      platform.receiver.play(passes(script, {chipId})),
  };
}

/** The app with a session of Mara and Kofi under way, on the scripted receiver. */
export async function startSession() {
  const app = await launch();
  await app.receiver.connect();
  return {...app, id: app.recorder.start(PLAN).id};
}
