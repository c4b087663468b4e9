import {act} from '@testing-library/react-native';
import {createTestPlatform} from './createTestPlatform';
import {renderApp} from './renderApp';
import {createScriptedServer, MARA} from './scriptedServer';

export const wait = (ms = 0) => act(() => jest.advanceTimersByTimeAsync(ms));

/** The app with Mara signed in and her first sync done. It needs fake timers. */
export async function renderSignedIn() {
  const server = createScriptedServer();
  const app = await renderApp(createTestPlatform({network: server.network}));
  await act(async () => {
    void app.services.account.signIn(
      {email: MARA.email, password: 'correct horse battery'},
      async () => true,
    );
  });
  await wait(100);
  return {...app, server};
}
