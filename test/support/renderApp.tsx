import {render, screen, userEvent} from '@testing-library/react-native';
import {App} from '../../App';
import {coreOf} from '../../src/core';
import {createTestPlatform} from './createTestPlatform';

/** Launches the whole app on a device in memory, and waits for its first screen. */
export async function renderApp(platform = createTestPlatform()) {
  const user = userEvent.setup();
  render(<App platform={platform} />);
  await screen.findAllByRole('heading');

  const press = async (role, name) =>
    user.press(await screen.findByRole(role, {name}));

  return {...coreOf(platform), platform, user, press};
}
