import {act, screen, within} from '@testing-library/react-native';
import {DeviceEventEmitter, ScrollView} from 'react-native';
import {METRICS} from '../../domain/model';
import * as rows from '../../src/screens/Live/AthleteRow';
import {anAthlete, anExercise, aTeam, course} from '../support/builders';
import {openNewSession, screenTitled} from '../support/sessionScreens';

jest.useFakeTimers();

const athlete = [
  anAthlete({name: 'Ada', chipId: 'A', maxHr: 200}),
  anAthlete({name: 'Ben', chipId: 'B'}),
  anAthlete({name: 'Cleo', chipId: null}),
];
const squad = {athlete, team: [aTeam(athlete)]};
const row = (name: string) =>
  screen.getByRole('button', {name: new RegExp(name)});

test('the absent are unticked, one turns up late, and a chip changes hands in two taps', async () => {
  const {press, start, run} = await openNewSession(squad);
  await press('button', /Who is here/);
  await press('checkbox', /Ben/);
  await press('button', 'Done: 2 of 3');
  await start();
  await run('A', '1@0 2@12500');
  await run('B', '1@20000 2@33000');
  expect(screen.getByText('B · 2 passes')).toBeVisible();

  await press('button', /Ada/);
  await press('button', 'Hand chip A to Cleo');
  await run('A', '1@60000 2@72000');
  await press('button', 'More');
  await press('button', /Add a latecomer/);
  await press('button', /Ben/);

  expect(row('Ada')).toHaveTextContent(/^2Ada12.50.*No chip/);
  expect(row('Ben')).toHaveTextContent(/^3Ben13.00/);
  expect(row('Cleo')).toHaveTextContent(/^1Cleo12.00/);

  await press('button', 'Undo');
  expect(screen.getByText('B · 2 passes')).toBeVisible();
});

describe('undoing an assignment from the list of corrections', () => {
  /** Assigns chip `chipId` to `name` in a session without Ben, and undoes it. */
  async function assignAndUndo(chipId: string, name: string) {
    const app = await openNewSession(squad);
    await app.press('button', /Who is here/);
    await app.press('checkbox', /Ben/);
    await app.press('button', 'Done: 2 of 3');
    await app.start();
    await app.run(chipId, '1@0 2@12500');
    await app.press('button', `Assign chip ${chipId}`);
    const sheet = await screen.findByLabelText(`Who wears chip ${chipId}?`);
    await app.user.press(within(sheet).getByText(name));
    await app.press('button', 'More');
    await app.press('button', /Corrections/);
    await app.press('button', /^Undo:/);
    const getOwnerName = () =>
      app.records().athlete.find(each => each.chipId === chipId)?.name;
    return {...app, getOwnerName};
  }

  test('lets another athlete keep the chip', async () => {
    const {press, user, getOwnerName} = await assignAndUndo('X', 'Cleo');

    await press('button', 'Assign chip X');
    await user.paste(await screen.findByLabelText(/^Search/), 'Dev');
    await press('button', /^Add Dev/);

    expect(getOwnerName()).toBe('Dev');
  });

  test('leaves the chip with an athlete who already owned it', async () => {
    const {getOwnerName} = await assignAndUndo('B', 'Ben');

    expect(getOwnerName()).toBe('Ben');
  });
});

test('Add a latecomer does not offer a name that is already in the session', async () => {
  const {press, start, user} = await openNewSession(squad);
  await start();
  await press('button', 'More');
  await press('button', /Add a latecomer/);

  await user.paste(await screen.findByLabelText(/^Search/), 'ada');

  expect(screen.getByText(/^Ada is already in this workout/)).toBeVisible();
  expect(screen.queryByText('Add ada')).toBeNull();
});

test('the sheet of an unfinished run shows its time when the finish arrives', async () => {
  const exercise = anExercise({segments: course('1→2→3', 30, 30)});
  const {press, start, run} = await openNewSession({
    ...squad,
    exercise: [exercise],
  });
  await start();
  await run('A', '1@0 2@4000');
  await press('button', /Ada/);
  await press('button', /^Run 1/);
  await screen.findByText(/^There is no time/);

  await run('A', '3@7500');

  expect(screen.queryByText(/^There is no time/)).toBeNull();
  expect(screen.getByText('30 m · Split 7.50')).toBeVisible();
});

test('a doubtful lap is marked, excluded from its athlete’s sheet, and brought back by Undo', async () => {
  const {platform, press, start, run} = await openNewSession(squad);
  await start();
  await run('A', '1@0 2@12500 1@100000 2@112600 1@200000 2@203000');
  expect(row('Ada')).toHaveTextContent(/Ada3.00.*Check/);
  await run('A', '1@300000 2@312700');
  expect(row('Ada')).toHaveTextContent(/Ada12.70.*3.00.*Check run 3/);

  await press('button', /Ada/);
  await press('button', /^Run 3/);
  await press('button', /Exclude this run/);
  expect(row('Ada')).toHaveTextContent(/Ada12.70–12.50/);
  await press('button', 'Undo');
  expect(row('Ada')).toHaveTextContent(/Ada12.70–3.00/);

  act(() => platform.receiver.losePasses(3));
  expect(screen.getByText(/no longer held 3 passes/)).toBeVisible();
});

test('a row shows each of the eleven metrics that its exercise chose', async () => {
  const exercise = anExercise({
    mode: 'lap',
    segments: course('1→2→1', 40, 60),
    lapsPerRun: 1,
    metrics: [...METRICS],
  });
  const {start, run} = await openNewSession({...squad, exercise: [exercise]});
  await start();
  await run('B', '1@0 2@4000 1@11000 1@50000 2@54000 1@62000');
  await run('A', '1@0 2@6000 1@14000 1@74000 2@79000 1@86500', 174);

  expect(row('Ada')).toHaveTextContent(
    /^2Ada12.50.*\+0.50.*12.50.*Split 12.50Slowest 14.00200 m174 bpm 87%Intermediates 5.00 · 7.50$/,
  );
  expect(row('Ada')).toHaveTextContent(/Rest 0:008.00 m\/s/);
});

test('a pass redraws its own row, and the clocks redraw none', async () => {
  const drawRow = jest.spyOn(rows, 'AthleteRow');
  const drawn = () =>
    drawRow.mock.calls.map(([{now}]) => now.standing.athlete.name);
  const {platform, start, run} = await openNewSession(squad);
  await start();
  await run('A', '1@0 2@12500');
  drawRow.mockClear();

  await run('B', '1@20000 2@33000');
  platform.receiver.setClock(54_500);
  await act(() => jest.advanceTimersByTimeAsync(1000));

  expect(row('Ada')).toHaveTextContent(/Rest 0:42/);
  expect(drawn()).toEqual(['Ben']);
  drawRow.mockRestore();
});

test('the back button leaves Live, and the session goes on', async () => {
  const {press, start, run} = await openNewSession(squad);
  await start();
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await screenTitled('Workouts');

  await run('A', '1@0 2@12500');
  await press('tab', 'Session, live');
  expect(row('Ada')).toHaveTextContent(/12.50/);
});

test('the link banner stops saying that all times are saved once a write fails', async () => {
  const {platform, start, run} = await openNewSession(squad);
  const savedMessage = 'All times so far are saved.';
  await start();
  act(() => platform.receiver.dropLink());
  expect(screen.getByText(savedMessage)).toBeVisible();
  await act(async () => platform.receiver.restoreLink());

  platform.disk.writes = 'full';
  await run('A', '1@0 2@12500');
  act(() => platform.receiver.dropLink());

  await screen.findByText('This device is full');
  expect(screen.queryByText(savedMessage)).toBeNull();
});

test('the low-battery warning cannot scroll out of view', async () => {
  const {platform} = await openNewSession(squad);

  act(() => platform.receiver.setBatteryPercent(9));

  expect(screen.getByText(/battery is low/)).toBeVisible();
  for (const scrollView of screen.UNSAFE_getAllByType(ScrollView)) {
    expect(within(scrollView).queryByText(/battery is low/)).toBeNull();
  }
});
