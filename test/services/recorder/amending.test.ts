import {
  addCorrection,
  addLatecomer,
  findChipKeeper,
  undoCorrection,
} from '../../../src/services/recorder';
import {anAthlete, aWorkout, rosterOf} from '../../support/builders';
import {settle} from '../../support/trackside';
import {kofi, launch, mara, startSession} from './session';

const bests = ({standings}) =>
  standings.map(({athlete, bestLap}) => [athlete.name, bestLap?.lapMs]);

test('assigning an unknown chip gives its athlete the earlier passes too, for good', async () => {
  const app = await startSession();
  app.play('X9', '1@0 1@11000');
  expect(app.live().unknownChips).toEqual([
    {chipId: 'X9', passCount: 2, hidden: false},
  ]);
  await app.recorder.amend(
    app.id,
    addCorrection({kind: 'assignChip', chipId: 'X9', athleteId: kofi.id}),
  );
  expect(app.live()).toMatchObject({
    unknownChips: [],
    ignoredPass: null,
    latestFinisherIds: [kofi.id],
  });
  await settle();
  expect(bests((await launch(app)).live())[0]).toEqual([kofi.name, 11_000]);
});

describe('findChipKeeper', () => {
  const ben = anAthlete({name: 'Ben', chipId: 'X9'});
  const workout = aWorkout({startedAt: 1000});

  const findKeeper = ({isKept = true, athlete = ben, laterWorkouts = []}) =>
    findChipKeeper(
      {athlete: [athlete], workout: [...laterWorkouts, workout]},
      workout,
      {kind: 'assignChip', chipId: 'X9', athleteId: ben.id, isKept},
    );

  test('returns the athlete who kept the chip', () => {
    expect(findKeeper({})).toBe(ben);
  });

  test.each([
    ['did not get the chip by keeping it', {isKept: false}],
    ['now has another chip', {athlete: {...ben, chipId: 'B2'}}],
    [
      'started a later workout with the chip',
      {laterWorkouts: [aWorkout({startedAt: 3000, roster: rosterOf([ben])})]},
    ],
  ])('ignores an athlete who %s', (_, scenario) => {
    expect(findKeeper(scenario)).toBeUndefined();
  });
});

test('a latecomer is timed, and takes no run from one who wears the same chip', async () => {
  const {play, recorder, id, live} = await startSession();
  const ines = anAthlete({name: 'Ines', chipId: 'C3'});
  const noor = anAthlete({name: 'Noor', chipId: 'A1'});
  play('A1', '1@0 1@12000');
  for (const latecomer of [ines, ines, noor]) {
    await recorder.amend(id, addLatecomer(latecomer));
  }
  play('C3', '1@20000 1@33000');
  await recorder.amend(
    id,
    addCorrection({
      kind: 'handOver',
      pass: recorder.lastPassOf('A1'),
      athleteId: noor.id,
    }),
  );
  play('A1', '1@40000 1@54000');
  expect(bests(live())).toEqual([
    [mara.name, 12_000],
    ['Ines', 13_000],
    ['Noor', 14_000],
    [kofi.name, undefined],
  ]);
});

test('corrections to a finished workout, also two at once, and their undoing all reach its summary', async () => {
  const {play, recorder, id, saved} = await startSession();
  play('A1', '1@0 1@5000 1@17000 1@47000');
  const [short, , long] = recorder
    .lapsOf(mara.id)
    .map(({pass}) => ({kind: 'excludeLap', pass}) as const);
  recorder.stop();

  await Promise.all(
    [short, long, short].map(each => recorder.amend(id, addCorrection(each))),
  );
  expect(saved().summary).toMatchObject([
    {lapCount: 1, bestMs: 12_000, slowestMs: 12_000},
  ]);
  await recorder.amend(id, undoCorrection({...short}));
  expect(saved().summary).toMatchObject([{lapCount: 2, bestMs: 5000}]);
});

test('a title or a note is saved without reading a detection', async () => {
  const {play, recorder, id, saved, store} = await startSession();
  play('A1', '1@0 1@12000');
  await recorder.amend(id, () => ({note: 'Headwind'}));
  recorder.stop();
  const loads = jest.spyOn(store, 'loadDetections');
  await recorder.amend(id, () => ({title: ' Speed day '}));
  expect(saved()).toMatchObject({
    title: 'Speed day',
    note: 'Headwind',
    summary: [{bestMs: 12_000}],
  });
  expect(loads).not.toHaveBeenCalled();
});

test('a change that breaks a rule is refused in words, and changes nothing', async () => {
  const {recorder, id, saved, store} = await startSession();
  const before = saved();
  await expect(recorder.amend(id, () => ({title: ' '}))).rejects.toThrow(
    'Enter a name',
  );
  await expect(
    recorder.amend(id, ({roster}) => ({roster: Array(101).fill(roster[0])})),
  ).rejects.toThrow('at most 100 athletes');
  expect(saved()).toBe(before);
  await store.remove('workout', id);
  await expect(recorder.amend(id, () => ({note: ''}))).rejects.toThrow(
    'deleted',
  );
});

test('amending a finished workout resolves only after the write', async () => {
  const app = await startSession();
  app.recorder.stop();
  await settle();
  let finishWrite = () => {};
  jest
    .spyOn(app.store, 'save')
    .mockReturnValue(new Promise<void>(resolve => (finishWrite = resolve)));
  const onResolved = jest.fn();

  void app.recorder
    .amend(app.id, () => ({title: 'Speed day'}))
    .then(onResolved);
  await settle();
  expect(onResolved).not.toHaveBeenCalled();

  finishWrite();
  await settle();
  expect(onResolved).toHaveBeenCalled();
});
