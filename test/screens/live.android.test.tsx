import {act, fireEvent, screen} from '@testing-library/react-native';
import {DeviceEventEmitter} from 'react-native';
import {anAthlete, aTeam} from '../support/builders';
import {openNewSession, screenTitled} from '../support/sessionScreens';

jest.useFakeTimers();

const athletes = [
  anAthlete({name: 'Ada', chipId: 'A'}),
  anAthlete({name: 'Ben', chipId: null}),
];
const records = {athlete: athletes, team: [aTeam(athletes)]};

const getRow = (name: string) =>
  screen.getByRole('button', {name: new RegExp(name)});

async function startSession() {
  const app = await openNewSession(records);
  await app.start();
  return app;
}

describe('a disabled Start', () => {
  test('asks for a team while there is none', async () => {
    await openNewSession({});
    expect(screen.getByText('Add a team to start.')).toBeVisible();
    expect(screen.getByRole('button', {name: 'Start session'})).toBeDisabled();
  });

  test('says that it waits for the receiver', async () => {
    const {platform} = await openNewSession(records);
    act(() => platform.receiver.dropLink());
    expect(screen.getByText('Waiting for the receiver…')).toBeVisible();
    expect(screen.getByRole('button', {name: 'Start session'})).toBeDisabled();
  });
});

test('one tap hides several unknown chips, and their later passes', async () => {
  const {press, run} = await startSession();
  await run('X', '1@0');
  await run('Y', '1@1000');

  await press('button', 'Hide 2 unknown chips');
  await run('X', '2@12000');
  await act(() => jest.advanceTimersByTimeAsync(6000));

  expect(screen.queryByText(/unknown chip|belongs to nobody/i)).toBeNull();
});

test('an assignment is undone from the list of corrections', async () => {
  const {press, run, user} = await startSession();
  await run('X', '1@0 2@12000');
  await run('Y', '1@20000 2@33000');
  await press('button', 'Assign 2 unknown chips');
  await press('button', 'Assign chip Y');
  const [firstCandidate] = await screen.findAllByText('In this workout');
  await user.press(firstCandidate);
  expect(await screen.findByText('X · 2 passes')).toBeVisible();

  await press('button', 'More');
  await press('button', /Corrections/);
  await press('button', 'Undo: Chip Y assigned to Ada');

  expect(await screen.findByText('2 unknown chips')).toBeVisible();
});

test('a hand-over waits for the runs that the receiver still holds', async () => {
  const {platform, press, run} = await startSession();
  act(() => platform.receiver.dropLink());
  await run('A', '1@0 2@12500');

  await press('button', /Ada/);
  expect(screen.queryByRole('button', {name: /Hand chip/})).toBeNull();
  act(() => platform.receiver.restoreLink());
  await press('button', 'Hand chip A to Ben');

  expect(getRow('Ada')).toHaveTextContent(/12.50.*No chip/);
});

test('a note from Live is saved on the workout', async () => {
  const {press, user, records: getRecords} = await startSession();
  await press('button', 'More');
  await press('button', /Name and note/);
  await user.paste(await screen.findByLabelText('Note'), 'Headwind');
  await press('button', 'Save');

  expect(getRecords().workout).toMatchObject([{note: 'Headwind'}]);
});

test('a second Save on Summary during a pending write makes no copy', async () => {
  const {
    platform,
    press,
    run,
    stop,
    user,
    records: getRecords,
  } = await startSession();
  await run('A', '1@0 2@12500');
  await stop();
  const nameInput = screen.getByLabelText('Workout name');
  platform.disk.writes = 'full';
  await user.paste(nameInput, 'Tempo');
  await press('button', 'Save workout');

  await user.paste(nameInput, 'Tempo 2');
  fireEvent(nameInput, 'submitEditing');
  await press('button', 'Save workout');

  expect(screen.getByRole('button', {name: 'Save workout'})).toBeBusy();
  expect(getRecords().workout).toMatchObject([{title: 'Tempo'}]);
});

test('Summary does not say that the workout is kept until it is written', async () => {
  const {platform, run, services, stop} = await startSession();
  await run('A', '1@0 2@12500');
  platform.disk.writes = 'full';
  await stop();
  await screen.findByText('This device is full');
  expect(screen.queryByText(/^Kept on this device/)).toBeNull();

  platform.disk.writes = 'ok';
  await act(() => services.disk.flush());

  expect(await screen.findByText(/^Kept on this device/)).toBeVisible();
});

test('a Save that finishes after the user has left Summary does not open the workout', async () => {
  const {platform, press, run, services, stop} = await startSession();
  await run('A', '1@0 2@12500');
  await stop();
  platform.disk.writes = 'full';
  fireEvent.changeText(screen.getByLabelText('Workout name'), 'Tempo');
  await press('button', 'Save workout');
  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
  await press('tab', 'Library');

  platform.disk.writes = 'ok';
  await act(() => services.disk.flush());

  expect(screen.getByRole('tab', {name: 'Library'})).toBeSelected();
});

test('Discard deletes the workout only after confirmation', async () => {
  const {press, run, stop, records: getRecords} = await startSession();
  await run('A', '1@0 2@12500');
  await stop();

  await press('button', 'Discard');
  await press('button', 'Keep it');
  expect(getRecords().workout).toHaveLength(1);

  await press('button', 'Discard');
  await press('button', 'Discard workout');
  await screenTitled('New session');
  expect(getRecords().workout).toEqual([]);
});

test('Undo of a hand-over returns the later runs to the first wearer', async () => {
  const {press, run} = await startSession();
  await run('A', '1@0 2@12500');
  await press('button', /Ada/);
  await press('button', 'Hand chip A to Ben');
  await run('A', '1@60000 2@72000');

  await press('button', 'Undo');

  expect(getRow('Ada')).toHaveTextContent(/^1Ada12.00/);
});

test('the voice is off until it is switched on from Live', async () => {
  const {platform, press, run} = await startSession();
  const say = jest.spyOn(platform.speech, 'say');
  await run('A', '1@0 2@12500');

  await press('switch', 'Voice');
  await run('A', '1@60000 2@72000');

  expect(say.mock.calls.flat()).toEqual(['Voice on', 'Ada, 12.00']);
});
