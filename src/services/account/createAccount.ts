import {EXPORT_FILE_NAME, sessionEnded} from '../../../domain/api';
import {accountApi} from '../api/account.api';
import {authApi} from '../api/auth.api';
import type {ApiClient} from '../api/client';
import {createApiClient} from '../api/client';
import type {Disk} from '../disk';
import type {Platform} from '../ports';
import type {DeviceStore} from '../storage';
import {createAccountMemory} from './accountMemory';
import {AccountSwitch} from './AccountSwitch';
import type {Account} from './types';

export function signedInClient(account: Pick<Account, 'client'>): ApiClient {
  const client = account.client.get();
  if (!client) {
    throw sessionEnded();
  }
  return client;
}

/** Opens the store of whoever used the app last, without asking the server. */
export function createAccount(
  {network, keystore, files}: Pick<Platform, 'network' | 'keystore' | 'files'>,
  disk: Disk,
  store: DeviceStore,
): Account {
  const auth = authApi(createApiClient(network), {usesCookie: !keystore});
  const memory = createAccountMemory(disk.open('account'), keystore);
  const accounts = new AccountSwitch(network, auth, memory, store);
  const api = () => accountApi(signedInClient(accounts));

  return {
    state: accounts.state,
    client: accounts.client,
    signUp: auth.signUp,
    verify: (body, ask) => accounts.enter(() => auth.verify(body), ask),
    signIn: (body, ask) => accounts.enter(() => auth.signIn(body), ask),
    requestReset: auth.requestReset,
    confirmReset: (body, ask) =>
      accounts.enter(() => auth.confirmReset(body), ask),
    signOut: () => accounts.signOut(),
    rename: async body => accounts.update(await api().rename(body)),
    changePassword: async body => api().changePassword(body),
    downloadData: async () =>
      files.sendText({
        name: EXPORT_FILE_NAME,
        mimeType: 'application/json',
        text: await api().exportData(),
      }),
    deleteAccount: body => accounts.erase(() => api().remove(body)),
  };
}
