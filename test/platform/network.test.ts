import {connection} from '../support/libraries';
import {browser} from '../support/libraries/browser';
import {createNetwork} from '../../src/platform/native/network';
import {createNetwork as createWebNetwork} from '../../src/platform/web/network';

const createPhoneNetwork = () => createNetwork('https://club.example/');

afterEach(() => jest.restoreAllMocks());

describe.each([
  {
    on: 'a phone',
    create: createPhoneNetwork,
    setOnline: (online: boolean) => connection.set(online),
    address: 'https://club.example/sync/push',
  },
  {
    on: 'the web',
    create: createWebNetwork,
    setOnline: browser.setOnline,
    address: '/sync/push',
  },
])('the network on $on', ({create, setOnline, address}) => {
  test('tells when it goes and when it returns', () => {
    const {online} = create();
    const heard = [online.get()];
    online.subscribe(value => heard.push(value));
    setOnline(false);
    setOnline(true);
    expect(heard).toEqual([true, false, true]);
  });

  test("calls Lapbeam's server", async () => {
    const reply = new Response();
    const fetch = jest.spyOn(globalThis, 'fetch').mockResolvedValue(reply);
    expect(await create().request('/sync/push', {method: 'POST'})).toBe(reply);
    expect(fetch).toHaveBeenCalledWith(
      address,
      expect.objectContaining({method: 'POST'}),
    );
  });
});

test('a phone calls no other host to learn whether it is online', () => {
  createPhoneNetwork();
  connection.set(true);
  expect(connection.probedGoogle).toBe(false);
});

test('a phone that does not know yet tries the server', () => {
  connection.set(null);
  expect(createPhoneNetwork().online.get()).toBe(true);
});
