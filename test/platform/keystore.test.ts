import {keychain} from '../support/libraries';
import {keystore} from '../../src/platform/native/keystore';

test('a secret is there from when it is written until it is cleared', async () => {
  expect(await keystore.read()).toBeNull();
  await keystore.write('tokens');
  expect(await keystore.read()).toBe('tokens');
  await keystore.clear();
  expect(await keystore.read()).toBeNull();
});

test('a phone locked in a pocket can still read it', async () => {
  await keystore.write('tokens');
  keychain.phoneLocked = true;
  expect(await keystore.read()).toBe('tokens');
});

test('a restored phone is signed out, and can sign in again', async () => {
  await keystore.write('old');
  keychain.restoredFromBackup = true;
  expect(await keystore.read()).toBeNull();
  await keystore.write('new');
  expect(await keystore.read()).toBe('new');
});
