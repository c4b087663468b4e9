import {DEFAULT_SETTINGS} from '../../domain/model';
import {coreOf} from '../../src/core/core';
import {selectRecord, selectRecordsById} from '../../src/core/selectors';
import {settingsChanged} from '../../src/screens/Settings/settings.slice';
import {anAthlete, aWorkout} from '../support/builders';
import {createTestPlatform} from '../support/createTestPlatform';
import {MemoryDisk} from '../support/MemoryDisk';

const KEY = 'persist:preferences';
let disk;

beforeEach(() => {
  jest.useFakeTimers();
  disk = new MemoryDisk();
});
afterEach(() => jest.useRealTimers());

const aMoment = () => jest.advanceTimersByTimeAsync(20_000);
const stored = () => disk.contents('preferences');

async function launch() {
  disk.kill();
  const {store, services} = coreOf(createTestPlatform({disk}));
  await aMoment();
  const change = settings =>
    store.dispatch(settingsChanged(settings)) && aMoment();
  return {state: store.getState, services, change};
}

describe('settings', () => {
  beforeEach(async () => (await launch()).change({theme: 'dark'}));

  test('outlive a launch, and one that is new in this release has its default', async () => {
    const kept = JSON.parse(stored().get(KEY));
    stored().set(
      KEY,
      JSON.stringify({
        ...kept,
        settings: kept.settings.replace('"speedUnit":"m/s",', ''),
      }),
    );
    expect((await launch()).state().settings).toEqual({
      ...DEFAULT_SETTINGS,
      theme: 'dark',
    });
  });

  test('are not written over after a failed read', async () => {
    disk.failingReads = /persist/;
    const app = await launch();
    await app.change({speedUnit: 'mph'});
    expect(app.state().storageHealth.unreadableCount).toBe(1);
    disk.failingReads = null;
    expect((await launch()).state().settings.theme).toBe('dark');
  });

  test.each([
    ['damaged', text => text.slice(0, 40)],
    [
      'from a newer release',
      text => text.replace('version\\":1', 'version\\":99'),
    ],
  ])('are set aside if %s, and new ones are kept', async (_case, spoil) => {
    const spoilt = spoil(stored().get(KEY));
    stored().set(KEY, spoilt);
    await (await launch()).change({speedUnit: 'mph'});
    expect([...stored().values()]).toContain(spoilt);
    expect((await launch()).state().settings.speedUnit).toBe('mph');
  });

  test('that could not be written are reported, and written later', async () => {
    const app = await launch();
    disk.writes = 'full';
    await app.change({theme: 'light'});
    expect(app.state().storageHealth.writes).toBe('full');
    disk.writes = 'ok';
    await aMoment();
    expect(app.state().storageHealth.writes).toBe('ok');
    expect((await launch()).state().settings.theme).toBe('light');
  });
});

test('a saved record reaches Redux, and disturbs no selector of another kind', async () => {
  const {state, services} = await launch();
  const athlete = anAthlete();
  await services.store.save({athlete: [athlete]});
  const athletes = selectRecordsById(state(), 'athlete');
  await services.store.save({workout: [aWorkout()]});
  expect(selectRecord(state(), 'athlete', athlete.id)).toMatchObject(athlete);
  expect(selectRecordsById(state(), 'athlete')).toBe(athletes);
});
