import {WriteQueue} from '../../../src/services/disk/WriteQueue';
import {settled} from '../../support/settled';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Queues a second value for `key` while the write of the first is in flight. */
async function addDuringWrite() {
  const writes = [];
  const queue = new WriteQueue(
    changes =>
      new Promise((resolve, reject) => writes.push({changes, resolve, reject})),
  );
  void queue.add([['key', 'first']]);
  await settled();
  const onSecondWritten = jest.fn();
  void queue.add([['key', 'second']]).then(onSecondWritten);
  return {writes, onSecondWritten};
}

test('the retry of a failed write stores the newest value', async () => {
  const {writes} = await addDuringWrite();

  writes[0].reject(new Error('disk I/O error'));
  await jest.advanceTimersByTimeAsync(500);

  expect(writes[1].changes).toEqual([['key', 'second']]);
});

test('a change is confirmed by its own write, not by an earlier one', async () => {
  const {writes, onSecondWritten} = await addDuringWrite();

  writes[0].resolve();
  await settled();
  expect(onSecondWritten).not.toHaveBeenCalled();

  writes[1].resolve();
  await settled();
  expect(onSecondWritten).toHaveBeenCalled();
});
