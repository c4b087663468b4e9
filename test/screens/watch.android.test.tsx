import {act, render, screen} from '@testing-library/react-native';
import type {WatchSession} from '../../domain/watch';
import {
  WATCH_HEARTBEAT_MS,
  WATCH_SILENCE_MS,
  watchMessage,
} from '../../domain/watch';
import {WatchApp} from '../../watch/WatchApp';
import {createLocalWatchLink} from '../support/localWatchLink';

const LAP = {
  lapSerial: 1,
  latest: '30.66',
  best: '29.84',
  athlete: '',
  receiverLost: false,
};

jest.useFakeTimers();

function wearWatch() {
  const link = createLocalWatchLink();
  render(<WatchApp platform={link.wrist} round size={192} />);
  const hear = (change: Partial<WatchSession> | null) =>
    act(() => link.send(watchMessage(change && {...LAP, ...change})));
  return {...link.wrist, link, hear};
}

const wait = (ms: number) => act(() => jest.advanceTimersByTime(ms));
const face = () => screen.getAllByText(/./).map(text => text.props.children);

test('it shows a session from its start to its end, and stays lit only for that long', () => {
  const {hear, keepAwake} = wearWatch();
  expect(face()).toEqual(['Open the phone app', 'No session running']);

  hear({lapSerial: 0, latest: '', best: ''});
  expect(face()).toEqual(['No lap yet', 'Ready']);
  hear({});
  expect(face()).toEqual(['Latest lap', '30.66', 'Best', '29.84']);
  hear({athlete: 'Noor Aldany', receiverLost: true});
  expect(face()).toEqual([
    'Noor Aldany',
    '30.66',
    'Best',
    '29.84',
    'Receiver lost',
  ]);
  expect(keepAwake.isHeld()).toBe(true);

  hear(null);
  wait(WATCH_SILENCE_MS);
  expect(face()).toEqual(['Open the phone app', 'No session running']);
  expect(keepAwake.isHeld()).toBe(false);
});

test('it buzzes for a new lap, even of the same time, but not on opening or for a correction', () => {
  const {hear, buzz} = wearWatch();
  hear({});
  hear({});
  hear({latest: '31.02'});
  expect(buzz).not.toHaveBeenCalled();
  hear({latest: '31.02', lapSerial: 2});
  expect(buzz).toHaveBeenCalledTimes(1);
});

test('it rides out lost heartbeats, but shows no stale time once the phone is silent', () => {
  const {hear, keepAwake} = wearWatch();
  hear({});
  wait(4 * WATCH_HEARTBEAT_MS);
  hear({});
  wait(4 * WATCH_HEARTBEAT_MS);
  expect(face()).toContain('30.66');

  wait(WATCH_HEARTBEAT_MS);
  expect(face()).toEqual(['Open the phone app', 'Phone out of reach']);
  expect(keepAwake.isHeld()).toBe(false);
  hear({});
  expect(face()).toContain('30.66');
});

test.each([
  {version: 2, session: LAP},
  {version: 1, session: {latest: 30.66}},
  null,
])('it asks for an update rather than guess at %j', message => {
  const {link} = wearWatch();
  act(() => link.send(message as never));
  expect(face()).toEqual(['Open the phone app', 'Update both apps']);
});
