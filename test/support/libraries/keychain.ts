import {perTest} from './perTest';

export const keychain = perTest(() => ({
  items: new Map<string, {password: string; accessible: string}>(),
  phoneLocked: false,
  restoredFromBackup: false,
}));

export const ACCESSIBLE = {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
    'AccessibleAfterFirstUnlockThisDeviceOnly',
};
export const STORAGE_TYPE = {AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth'};

export async function setGenericPassword(
  username: string,
  password: string,
  {service = '', accessible = ''},
) {
  if (!username || !password) {
    throw new Error('you passed empty or null username/password');
  }
  keychain.items.set(service, {password, accessible});
  keychain.restoredFromBackup = false;
  return {service};
}

export async function getGenericPassword({service = ''}) {
  const item = keychain.items.get(service);
  if (item && keychain.restoredFromBackup) {
    throw new Error(
      'Decryption failed: Authentication tag verification failed.',
    );
  }
  if (
    item &&
    keychain.phoneLocked &&
    !item.accessible.includes('AfterFirstUnlock')
  ) {
    throw new Error('User interaction is not allowed.');
  }
  return item ?? false;
}

export const resetGenericPassword = async ({service = ''}) =>
  keychain.items.delete(service);
