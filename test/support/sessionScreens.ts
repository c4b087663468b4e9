import {act, screen} from '@testing-library/react-native';
import type {Edits} from '../../src/services/storage';
import {passes} from './builders';
import {createTestPlatform} from './createTestPlatform';
import {renderApp} from './renderApp';

export const screenTitled = (name: string) =>
  screen.findByRole('heading', {name});

/** The app on New session, with these records in its store. */
export async function openNewSession(
  records: Edits,
  platform = createTestPlatform(),
) {
  const app = await renderApp(platform);
  await act(() => app.services.store.save(records));
  await app.press('tab', 'Session');
  await screenTitled('New session');

  return {
    ...app,
    records: () => app.services.store.records.get(),
    async start() {
      await app.press('button', 'Start session');
      await screenTitled('Live');
    },
    run: (chipId: string, script: string, hr?: number) =>
      act(async () =>
        platform.receiver.play(
          passes(script, {chipId}).map(pass => ({...pass, hr})),
        ),
      ),
    async stop() {
      await app.press('button', 'Stop');
      await app.press('button', 'Stop session');
      await screenTitled('Summary');
    },
  };
}
