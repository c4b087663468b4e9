import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type {Keystore} from '../../services/ports';

const service = 'app.lapbeam.account';

export const keystore: Keystore = {
  async read() {
    // A read rejects when the key that sealed the secret is gone, as on a restored phone.
    const stored = await getGenericPassword({service}).catch(() => null);
    return stored ? stored.password : null;
  },

  async write(secret) {
    await setGenericPassword('tokens', secret, {
      service,
      // Both let a locked phone sync, and neither lets the secret move to another device.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },

  async clear() {
    await resetGenericPassword({service});
  },
};
