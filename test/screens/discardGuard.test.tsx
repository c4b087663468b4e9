import {act, screen} from '@testing-library/react-native';
import {anAthlete} from '../support/builders';
import {renderApp} from '../support/renderApp';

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
