import {act, screen} from '@testing-library/react-native';
import {Dimensions} from 'react-native';
import {anAthlete} from '../support/builders';
import {renderApp} from '../support/renderApp';
import {renderSignedIn} from '../support/renderSignedIn';

jest.useFakeTimers();

/** Edits an athlete, pushes Progress above the editor, and presses the tab to pop both screens. */
async function popPastUnsavedEditor() {
  const app = await renderApp();
  await act(() => app.services.store.save({athlete: [anAthlete()]}));
  await app.press('tab', 'Library');
  await app.press('radio', 'Athletes');
  await app.press('button', /^Mara Velden/);
  await app.user.paste(await screen.findByLabelText('Name'), 'Mara Vos');
  await app.press('button', /^Progress/);
  await screen.findByRole('heading', {name: 'Progress'});
  await app.press('tab', 'Library');
  return app;
}

test('Keep editing returns to an editor that was below another screen', async () => {
  const {press} = await popPastUnsavedEditor();

  await press('button', 'Keep editing');

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Mara Vos');
});

test('Discard completes the navigation past that editor', async () => {
  const {press} = await popPastUnsavedEditor();

  await press('button', 'Discard');

  expect(await screen.findByRole('heading', {name: 'Library'})).toBeVisible();
});

describe('on a tablet, where an editor leaves the tabs visible', () => {
  const defaultWindow = Dimensions.get('window');
  beforeAll(() => Dimensions.set({window: {...defaultWindow, width: 1000}}));
  afterAll(() => Dimensions.set({window: defaultWindow}));

  /** Edits Ada, and then opens Ben from the pending records under Settings. */
  async function openAboveUnsavedEditor() {
    const {press, user, server, services} = await renderSignedIn();
    server.failure = 'unavailable';
    const athlete = [
      anAthlete({name: 'Ada'}),
      anAthlete({name: 'Ben', chipId: null}),
    ];
    await act(() => services.store.save({athlete}));
    await press('tab', 'Library');
    await press('radio', 'Athletes');
    await press('button', /^Ada/);
    await user.paste(await screen.findByLabelText('Name'), 'Ada Vos');

    await press('tab', 'Settings');
    await press('button', /^Sync now/);
    await press('button', /^Ben/);
    const nameInput = await screen.findByDisplayValue('Ben');
    return {press, user, nameInput};
  }

  test('opening another athlete keeps the unsaved editor below it', async () => {
    const {press} = await openAboveUnsavedEditor();

    await press('button', 'Back');

    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Ada Vos');
  });

  test('reopening the lower editor asks about the unsaved one above it', async () => {
    const {press, user, nameInput} = await openAboveUnsavedEditor();
    await user.paste(nameInput, 'Ben Vos');

    await press('tab', 'Settings');
    await press('button', /^Ada/);

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});
