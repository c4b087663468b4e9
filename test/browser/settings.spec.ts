import {expect, test} from './fixtures';

const CHOICES = [
  ['Time format', 'mm:ss.hh'],
  ['Distance', 'Yards'],
  ['Speed', 'km/h'],
  ['Full screen', '2 tiles'],
  ['Tile metric', 'Speed'],
  ['Theme', 'Dark'],
];

const tile = (page, words) =>
  page.getByRole('button', {name: new RegExp(`^${words}`)});

test('all six preferences take effect and outlive a reload', async ({page}) => {
  await page.goto('/settings');
  await expect(page).toHaveTitle('Settings · Lapbeam');

  for (const [title, choice] of CHOICES) {
    await tile(page, title).click();
    await page
      .getByRole('dialog', {name: title})
      .getByRole('radio', {name: choice})
      .click();
  }
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.reload();

  for (const [title, choice] of CHOICES) {
    await expect(tile(page, `${title}, ${choice}`)).toBeVisible();
  }
  await expect(tile(page, 'Theme')).toHaveCSS(
    'background-color',
    'rgb(39, 46, 55)',
  );
  await tile(page, 'Theme').click();
  await expect(page.getByRole('radio', {name: 'Dark'})).toBeChecked();
});

test('the keyboard alone changes tabs and a preference, and Back retraces the tabs', async ({
  page,
}) => {
  await page.goto('/library');
  await page.getByRole('tab', {name: 'Library'}).press('ArrowRight');
  await page.keyboard.press('Enter');
  await expect(page).toHaveURL('/settings');

  await tile(page, 'Distance').press('Enter');
  await page.getByRole('radio', {name: 'Yards'}).press('ArrowDown');
  await page.keyboard.press('Space');
  await expect(tile(page, 'Distance, Miles')).toBeFocused();

  await page.keyboard.press('Enter');
  await expect(page.getByRole('dialog').locator(':focus')).toBeAttached();
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();

  await page.goBack();
  await expect(page).toHaveTitle('Library · Lapbeam');
});

test('the browser’s Back closes a sheet of the screen that it leaves', async ({
  page,
}) => {
  await page.goto('/library');
  await page.getByRole('tab', {name: 'Settings'}).click();
  await tile(page, 'Theme').click();
  await page.getByRole('dialog').waitFor();

  await page.goBack();

  await expect(page.getByRole('dialog')).toBeHidden();
});
