import {render, screen, userEvent} from '@testing-library/react-native';
import {App} from '../../App';
import {coreOf} from '../../src/core';
import {createTestPlatform} from './createTestPlatform';
import {RETURNING_USER} from './returningUser';

/**
 * Launches the whole app on a device in memory, and waits for its first screen. It starts past
 * onboarding and the tutorial, unless this is to be a `firstLaunch`.
 */
export async function renderApp(
  platform = createTestPlatform(),
  {firstLaunch = false} = {},
) {
  const {storage, key, text} = RETURNING_USER;
  const preferences = platform.disk.contents(storage);
  if (!firstLaunch && !preferences.has(key)) {
    preferences.set(key, text);
  }

  const user = userEvent.setup();
  render(<App platform={platform} />);
  await screen.findAllByRole('heading');

  const press = async (role, name) =>
    user.press(await screen.findByRole(role, {name}));

  return {...coreOf(platform), platform, user, press};
}
