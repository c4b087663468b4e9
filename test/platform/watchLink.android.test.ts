import {wearable} from '../support/libraries';
import {isWatchMessage, watchMessage} from '../../domain/watch';
import {createWatchLink} from '../../src/platform/native/watchLink.android';
import {createWatchPlatform} from '../../src/platform/native/watchPlatform';

const message = watchMessage({
  lapSerial: 3,
  latest: '30.66',
  best: '29.84',
  athlete: 'Zoé "Z" 佐藤',
  receiverLost: false,
});

test('the watch reads what the phone sends', () => {
  const received: unknown[] = [];
  createWatchPlatform().onMessage(each => received.push(each));
  const link = createWatchLink();
  link.send(message);
  link.send(watchMessage(null));
  expect(received.filter(isWatchMessage)).toMatchObject([
    message,
    {session: null},
  ]);
});

test('a watch that hangs or goes away holds nothing up, and is found again', () => {
  const link = createWatchLink();
  const reachable = (['hanging', 'nearby', 'missing', 'nearby'] as const).map(
    watch => {
      wearable.watch = watch;
      link.send(message);
      return link.reachable.get();
    },
  );
  expect(reachable).toEqual([false, true, false, true]);
});
