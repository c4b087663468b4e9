import {createAccount} from '../../src/services/account';
import {createDisk} from '../../src/services/disk';
import {createDeviceStore} from '../../src/services/storage';
import {createTestPlatform} from './createTestPlatform';
import {createTestNetwork} from './standIns';
import {waitUntil} from './waitUntil';

/** A phone or a browser with only its store and its account, against the real server. */
export function accountDevice(serverUrl: string, kind = 'phone') {
  const jar = {cookie: ''};
  const paths: string[] = [];
  const network = createTestNetwork(async (path, init) => {
    paths.push(path);
    const response = await fetch(serverUrl + path, {
      ...init,
      headers: {...init.headers, ...jar},
    });
    jar.cookie =
      response.headers.get('set-cookie')?.split(';')[0] ?? jar.cookie;
    return response;
  });
  const {disk: memory, ...ports} = createTestPlatform({network});
  let flush = async () => {};

  /** Closes the app, if it runs, and opens it. */
  async function launch() {
    await flush();
    memory.kill();
    const disk = createDisk({openStorage: memory.mount()});
    flush = disk.flush;
    const store = createDeviceStore(disk, ports.clock);
    const keystore = kind === 'phone' ? ports.keystore : undefined;
    const account = createAccount({...ports, keystore}, disk, store);
    await waitUntil(account.state, ({status}) => status !== 'starting');
    return {
      disk,
      store,
      account,
      signIn: (
        {email, password}: {email: string; password: string},
        ask = async () => true,
      ) => account.signIn({email, password}, ask),
      whoAmI: () => account.client.get()!.request('GET', '/me'),
      athleteNames: () => store.records.get().athlete.map(({name}) => name),
      reaches: (expected: string) =>
        waitUntil(account.state, ({status}) => status === expected),
    };
  }
  return {...ports, memory, jar, paths, launch};
}
