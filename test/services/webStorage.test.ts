// Not in test/platform, where the library would resolve to its build for phones.
import 'fake-indexeddb/auto';
import {openStorage} from '../../src/platform/web/storage';
import {testStorage} from '../support/storageSuite';

// As in Firefox, which answers only when the user does.
const persist = jest.fn(() => new Promise(() => {}));
Object.defineProperty(globalThis, 'navigator', {value: {storage: {persist}}});

describe('storage on the web', () => testStorage(openStorage));

test('the first write asks the browser to keep the data, and does not wait for the answer', async () => {
  persist.mockClear();
  const storage = openStorage('persisted');
  await storage.getAllKeys();
  expect(persist).not.toHaveBeenCalled();
  await storage.setMany({a: '1'});
  await storage.setMany({a: '2'});
  expect(persist).toHaveBeenCalledTimes(1);
});
