import {accountDevice} from '../support/accountDevice';
import {backendForTests} from '../support/backend';
import {settled} from '../support/settled';

const backend = backendForTests();
let device;

beforeEach(async () => {
  device = accountDevice(backend.server.url);
  const app = await device.launch();
  await app.signIn(await backend.signUp());
  await app.disk.flush();
});

test('tokens that outlive a reinstall sign nobody in, are wiped, and their session is ended', async () => {
  const {refreshToken} = JSON.parse(device.keystore.secret);
  device.memory.contents('account').clear();
  const {account, signIn} = await device.launch();
  await settled();
  expect([account.state.get().status, device.keystore.secret]).toEqual([
    'guest',
    null,
  ]);

  await signIn(await backend.signUp());
  const reply = await backend.server.call('POST', '/auth/refresh', {
    refreshToken,
  });
  expect(reply.status).toBe(401);
});

test('a launch that fails to read who is signed in is no reinstall', async () => {
  device.memory.failingReads = /^account$/;
  await device.launch();
  await settled();
  device.memory.failingReads = null;
  expect(await (await device.launch()).whoAmI()).toHaveProperty('email');
});
