import {act, screen} from '@testing-library/react-native';
import {
  anAthlete,
  anExercise,
  aTeam,
  aWorkout,
  passes,
  rosterOf,
} from '../support/builders';
import {renderApp} from '../support/renderApp';

jest.useFakeTimers();

const mara = anAthlete();
const exercise = anExercise();
const detections = passes('1@0 1@12340');
const workout = aWorkout(
  {exerciseId: exercise.id, roster: rosterOf([mara])},
  detections,
);

async function openLibrary() {
  const app = await renderApp();
  await act(() =>
    app.services.store.save({
      athlete: [mara],
      team: [aTeam([mara])],
      exercise: [exercise],
      workout: [workout],
      detections: {[workout.id]: detections},
    }),
  );
  await app.press('tab', 'Library');
  return {...app, records: () => app.services.store.records.get()};
}

test('an exercise is edited, and has a leaderboard', async () => {
  const {press, user, records} = await openLibrary();
  await press('button', 'Leaderboard of 100 m laps');
  expect(
    await screen.findByRole('button', {name: /Mara Velden/}),
  ).toHaveTextContent(/12\.34/);

  await press('button', 'Edit exercise');
  await user.type(
    await screen.findByLabelText('Distance from 1 to 1, in m'),
    ',5',
  );
  await user.type(screen.getByLabelText('Laps in a run'), '4');
  await press('button', 'Save exercise');
  expect(records().exercise).toEqual([
    {
      ...exercise,
      lapsPerRun: 4,
      segments: [{fromTx: 1, toTx: 1, distanceM: 100.5}],
      sync: expect.anything(),
    },
  ]);
});

test('a team gains an athlete, who then has a progress page', async () => {
  const {press, user, records} = await openLibrary();
  await press('radio', 'Teams');
  await press('button', /^Sprint squad/);
  await user.type(await screen.findByLabelText('Find or add athlete'), 'Kofi', {
    submitEditing: true,
  });
  await press('button', 'Save team');
  expect(records().team[0].athleteIds).toHaveLength(2);

  await press('radio', 'Athletes');
  await press('button', 'Progress of Kofi');
  expect(await screen.findByText('No times yet')).toBeOnTheScreen();
  await press('button', 'Back');
  await press('button', 'Progress of Mara Velden');
  expect(
    await screen.findByRole('button', {name: /^12\.34 on 22 Apr/}),
  ).toBeOnTheScreen();
});

test('Start a session on an empty leaderboard preselects the exercise', async () => {
  const {press, services} = await openLibrary();
  const lengths = anExercise({name: 'Lengths', sport: 'swimming'});
  await act(() => services.store.save({exercise: [lengths]}));

  await press('button', 'Leaderboard of Lengths');
  await press('button', 'Start a session');

  expect(
    await screen.findByRole('combobox', {name: 'Exercise'}),
  ).toHaveTextContent(/Lengths/);
});

test('Start a session on an empty progress page preselects the athlete', async () => {
  const {press, services} = await openLibrary();
  const zoe = anAthlete({name: 'Zoe', chipId: null});
  await act(() => services.store.save({athlete: [zoe]}));

  await press('radio', 'Athletes');
  await press('button', 'Progress of Zoe');
  await press('button', 'Start a session');

  expect(
    await screen.findByRole('combobox', {name: 'Athlete'}),
  ).toHaveTextContent(/Zoe/);
});

test('an open form follows a change from elsewhere, but never drops what was typed', async () => {
  const {press, user, services, records} = await openLibrary();
  await press('radio', 'Athletes');
  await press('button', /^Mara Velden/);
  const name = await screen.findByLabelText('Name');

  await act(() => services.store.save({athlete: [{...mara, name: 'Mara V'}]}));
  expect(name).toHaveDisplayValue('Mara V');

  await user.type(name, 'os');
  await act(() => services.store.save({athlete: [{...mara, maxHr: 190}]}));
  expect(name).toHaveDisplayValue('Mara Vos');
  await press('button', 'Discard mine');
  expect(screen.getByLabelText('Maximum heart rate')).toHaveDisplayValue('190');

  await user.type(name, ' II');
  await act(() => services.store.remove('athlete', mara.id));
  expect(screen.getByText(/deleted while you were editing/)).toBeOnTheScreen();
  await press('button', 'Save athlete');
  expect(records().athlete).toMatchObject([{name: 'Mara Velden II (copy)'}]);
});

test('a roster is previewed and imported', async () => {
  const {press, platform, records} = await openLibrary();
  jest.spyOn(platform.files, 'pickCsv').mockResolvedValue({
    name: 'squad.csv',
    sizeBytes: 0,
    read: async () => Buffer.from('Name,Chip\nKofi Brandel,B2\n'),
  });
  await press('button', 'Import');
  await press('button', 'Choose a file');
  await screen.findByText('Ready to import 1 athlete.');
  await press('button', 'Import');
  await screen.findByLabelText('Search athletes');
  expect(records().athlete).toMatchObject([{chipId: 'B2'}, mara]);
});

test('a double tap opens the file picker once', async () => {
  const {press, platform} = await openLibrary();
  const pickCsv = jest
    .spyOn(platform.files, 'pickCsv')
    .mockReturnValue(new Promise(() => {}));
  await press('button', 'Import');

  await press('button', 'Choose a file');
  await press('button', 'Choose a file');

  expect(pickCsv).toHaveBeenCalledTimes(1);
});
