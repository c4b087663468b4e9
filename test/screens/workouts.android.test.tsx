import {
  act,
  fireEvent,
  renderHook,
  screen,
  waitFor,
} from '@testing-library/react-native';
import {createFormatter} from '../../domain/format';
import {DEFAULT_SETTINGS, LIMITS, type Workout} from '../../domain/model';
import {Timing} from '../../domain/timing';
import {workoutSchema} from '../../domain/validation';
import {useLapTable} from '../../src/components/table';
import {useRequestForm} from '../../src/hooks/useRequestForm';
import {
  anAthlete,
  aPlan,
  aWorkout,
  course,
  passes,
  rosterOf,
} from '../support/builders';
import {renderApp} from '../support/renderApp';

jest.useFakeTimers();

async function launchWithWorkout(changes: Partial<Workout> = {}) {
  const app = await renderApp();
  await screen.findByText('No workouts yet');
  const detections = passes('1@0 2@5000 1@12340 2@17400 1@24900');
  const workout = aWorkout(
    {
      exercise: aPlan({
        mode: 'intermediate',
        segments: course('1→2→1', 40, 60),
      }),
      ...changes,
    },
    detections,
  );
  await act(async () => {
    void app.services.store.save({
      athlete: [anAthlete({name: 'Kofi Brandel', chipId: 'B2'})],
      workout: [workout],
      detections: {[workout.id]: detections},
    });
    await jest.advanceTimersByTimeAsync(1000);
  });
  return {...app, saved: () => app.services.store.records.get().workout[0]};
}

test('a workout is filtered for, renamed, exported and deleted', async () => {
  const {press, user, platform, saved} = await launchWithWorkout();
  await press('button', 'Filters');
  await press('checkbox', 'Track and field');
  await press('radio', 'Custom');
  await press('button', 'Show 1 workout');

  await press('button', /Speed day/);
  expect(
    await screen.findByRole('button', {name: /^Lap 1, Time 12.34.*Best/}),
  ).toHaveTextContent(/1 to 25\.005\.008\.00/);
  expect(
    screen.getByRole('img', {name: /the fastest of 2 laps is 8.10 m\/s/}),
  ).toBeOnTheScreen();

  await press('button', 'Edit name and note');
  const name = await screen.findByLabelText('Workout name');
  await user.clear(name);
  await press('button', 'Save');
  await screen.findByText('Enter a name');
  await user.paste(name, ' Tempo ');
  await user.paste(screen.getByLabelText('Note'), 'Headwind');
  await press('button', 'Save');
  await waitFor(() =>
    expect(saved()).toMatchObject({title: 'Tempo', note: 'Headwind'}),
  );

  await press('button', 'Export PDF');
  await press('switch', /Include intermediates/);
  await press('button', 'Export');
  await waitFor(() => expect(platform.files.sentPdfs).toHaveLength(1));
  expect(platform.files.sentPdfs[0].html).toContain('7.34');

  await press('button', 'Delete workout');
  await press('button', 'Delete');
  expect(await screen.findByText('No workouts yet')).toBeOnTheScreen();
});

test('a note can be cleared', async () => {
  const {press, user, saved} = await launchWithWorkout({note: 'Headwind'});
  await press('button', /Speed day/);
  await press('button', 'Edit name and note');

  await user.clear(await screen.findByLabelText('Note'));
  await press('button', 'Save');

  await waitFor(() => expect(saved().note).toBe(''));
});

test('a note over the length limit has its error on the field', async () => {
  const {press, user} = await launchWithWorkout();
  await press('button', /Speed day/);
  await press('button', 'Edit name and note');
  const noteInput = await screen.findByLabelText('Note');

  await user.paste(noteInput, 'x'.repeat(LIMITS.noteLength + 1));
  await press('button', 'Save');

  expect(noteInput).toHaveProp(
    'accessibilityHint',
    'Use at most 2,000 characters',
  );
});

test('useRequestForm submits an empty field that its schema allows', async () => {
  const send = jest.fn();
  const {result} = renderHook(() =>
    useRequestForm({
      schema: workoutSchema.pick(['note']),
      initialValues: {note: ''},
      send,
    }),
  );

  await act(() => result.current.submitForm());

  expect(send).toHaveBeenCalledWith({note: ''});
});

describe('Name and note, while its write is pending', () => {
  async function saveOnFullDisk() {
    const app = await launchWithWorkout();
    await app.press('button', /Speed day/);
    await app.press('button', 'Edit name and note');
    const nameInput = await screen.findByLabelText('Workout name');
    await app.user.paste(nameInput, 'Tempo');
    app.platform.disk.writes = 'full';
    await app.press('button', 'Save');
    return {...app, nameInput};
  }

  test('makes no copy on Enter', async () => {
    const {user, services, nameInput} = await saveOnFullDisk();

    await user.type(nameInput, '2', {submitEditing: true});

    expect(services.store.records.get().workout).toMatchObject([
      {title: 'Tempo'},
    ]);
  });

  test('closes without a question', async () => {
    const {press} = await saveOnFullDisk();

    await press('button', 'Close');

    await waitFor(() => expect(screen.queryByLabelText('Note')).toBeNull());
  });
});

test('a double tap on an athlete pushes one screen', async () => {
  const roster = rosterOf([
    anAthlete(),
    anAthlete({name: 'Zoe', chipId: null}),
  ]);
  const {press} = await launchWithWorkout({roster});
  await press('button', /Speed day/);
  await screen.findByText('Standings');
  const athleteRow = screen.getByText('Zoe');

  fireEvent.press(athleteRow);
  fireEvent.press(athleteRow);
  await press('button', 'Back');
  await press('button', 'Back');

  expect(screen.getByRole('button', {name: 'Filters'})).toBeVisible();
});

test('a run goes to an athlete of the library, who leaves again with Undo', async () => {
  const {press, saved} = await launchWithWorkout();
  const before = saved();
  await press('button', /Speed day/);
  await press('button', /^Lap 2,/);
  await press('button', /Give this run/);
  await press('button', /Kofi Brandel/);
  expect(await screen.findByText('Standings')).toBeOnTheScreen();
  expect(saved().roster[1]).toMatchObject({name: 'Kofi Brandel', chipId: null});

  await press('button', 'Undo: Run given to Kofi Brandel');
  await screen.findByRole('button', {name: /^Lap 2,/});
  expect(saved()).toEqual({...before, sync: expect.anything()});
});

test('a workout with damaged passes keeps its card, and says what is missing', async () => {
  const {press, platform} = await launchWithWorkout();
  platform.disk.corrupt(/batch/);
  expect(await screen.findByText('12.34')).toBeOnTheScreen();
  await press('button', /Speed day/);
  expect(await screen.findByText(/5 passes.*not be read/)).toBeOnTheScreen();
});

test('hiding the warning of unreadable data hides it on every screen', async () => {
  const {press, platform} = await launchWithWorkout();
  platform.disk.corrupt(/batch/);
  await press('button', /Speed day/);
  await press('button', 'Hide');
  await press('button', 'Back');
  await screen.findByRole('button', {name: 'Filters'});
  expect(screen.queryByText('Some saved data could not be read')).toBeNull();
});

test('the lap-number column fits the largest number, however few rows are shown', () => {
  const script = Array.from({length: 104}, (_, index) => `1@${index * 30_000}`);
  const workout = aWorkout({exercise: aPlan({lapsPerRun: 60})});
  const timing = new Timing(workout, passes(script.join(' ')));
  const [figures] = timing.athletes();
  const allLaps = timing.lapsOf(figures.athlete.athleteId);
  const subject = {
    exercise: workout.exercise,
    format: createFormatter(DEFAULT_SETTINGS, workout.resolutionMs),
    figures,
    gapOf: () => null,
  };
  const getColumnWidth = (laps: typeof allLaps) =>
    renderHook(() => useLapTable({...subject, laps})).result.current
      .lapNumberWidth;

  expect(getColumnWidth(allLaps.slice(-6))).toBe(getColumnWidth(allLaps));
});
