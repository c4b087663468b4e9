import {Simulator} from '../../dev/simulator/Simulator';
import {SPORTS} from '../../domain/model';
import {templatesFor} from '../../domain/templates';
import {createServices} from '../../src/services/createServices';
import {addCorrection, addLatecomer} from '../../src/services/recorder';
import {anAthlete, anExercise, course} from '../support/builders';
import {createTestPlatform} from '../support/createTestPlatform';
import {MemoryDisk} from '../support/MemoryDisk';
import {settle} from '../support/trackside';

const mara = anAthlete();
const LAPS_400_M = {segments: course('1→1', 400)};

function openPage(disk = new MemoryDisk(), memory = undefined) {
  const simulator = new Simulator(memory);
  const {recorder} = createServices(
    createTestPlatform({disk, ...simulator.ports}),
  );
  simulator.run(recorder.live);
  return {disk, simulator, recorder, live: recorder.live.get};
}

async function start(plan = {}, athletes = [mara], switches = {}) {
  jest.useFakeTimers();
  const page = openPage();
  page.simulator.flip(switches);
  void page.simulator.ports.receiver.connect();
  await settle(1500);
  const {id} = page.recorder.start({
    exercise: anExercise(plan),
    team: null,
    athletes,
  });
  return {...page, id};
}

test.each(SPORTS)(
  'every ready exercise for %s gives a fresh time within five seconds, and wastes no pass',
  async sport => {
    for (const template of templatesFor(sport)) {
      const {recorder} = await start(template);
      const [finishes, ignored] = [[], []];
      recorder.onFinish(finish => finishes.push(finish));
      recorder.live.subscribe(
        ({ignoredPass}) => ignoredPass && ignored.push(ignoredPass),
      );
      await settle(5000);
      expect(finishes[0]).toMatchObject({
        fresh: true,
        lap: {lapMs: expect.any(Number)},
      });
      expect(ignored).toEqual([]);
    }
  },
);

test('400 m laps take as long as they do on a track', async () => {
  const {recorder} = await start(LAPS_400_M);
  await settle(20_000);
  expect(recorder.lapsOf(mara.id).length).toBeGreaterThan(3);
  for (const {lapMs, hr} of recorder.lapsOf(mara.id)) {
    expect(Math.abs(lapMs - 65_000)).toBeLessThan(10_000);
    expect(Math.abs(hr - 175)).toBeLessThan(10);
  }
});

test('latecomers, spare chips and handed-over chips all run', async () => {
  const {recorder, id, live} = await start(LAPS_400_M);
  const [kofi, noor] = [anAthlete({chipId: 'B2'}), anAthlete({chipId: null})];
  await recorder.amend(id, addLatecomer(kofi));
  await recorder.amend(id, addLatecomer(noor));
  await settle(15_000);
  expect(live().unknownChips).toMatchObject([{chipId: 'SPARE3'}]);
  await recorder.amend(
    id,
    addCorrection({
      kind: 'handOver',
      pass: recorder.lastPassOf('A1'),
      athleteId: noor.id,
    }),
  );
  await settle(20_000);
  expect(live().standings.map(({lapCount}) => lapCount > 0)).toEqual([
    true,
    true,
    true,
  ]);
});

test('Manual sends only what is typed, exactly', async () => {
  const {simulator, recorder} = await start({}, [mara], {manual: true});
  for (const tMs of [0, 12_340, 24_900]) {
    await settle(6000);
    simulator.send({chipId: 'A1', transmitterId: 1, tMs});
  }
  expect(recorder.lapsOf(mara.id).map(({lapMs}) => lapMs)).toEqual([
    12_340, 12_560,
  ]);
});

test('the athletes run on while the page reloads', async () => {
  const before = await start(LAPS_400_M, [mara], {skipsWaits: false});
  await settle(2000);
  const memory = JSON.stringify(before.simulator.memory);
  before.disk.kill();
  jest.clearAllTimers();
  await settle(80_000);

  const {live} = openPage(before.disk, JSON.parse(memory));
  await settle(500);
  expect(live()).toMatchObject({
    epoch: 0,
    lostPasses: 0,
    standings: [{lapCount: 1}],
  });
});
