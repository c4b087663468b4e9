import {expect, test} from './fixtures';
import {libraryOf} from './support/library';
import {panelOf} from './support/panel';

test('a coach lays out a course, duplicates the exercise and deletes the copy', async ({
  page,
}) => {
  const {main, find, press, field, pick, back, answer} = libraryOf(page);
  await page.goto('/library');
  await expect(find('heading', 'No exercises yet')).toBeVisible();

  await press('New exercise');
  await field(/from 1 to 2/).fill('0');
  await press('Save exercise');
  await expect(field('Name')).toHaveAccessibleDescription('Enter a name');
  await expect(main).toContainText('Enter a distance above 0');

  await field('Name').fill('Hill repeats');
  await field(/from 1 to 2/).fill('30,5');
  await press('Add a transmitter');
  await press('Transmitter 3, finish');
  await page.getByRole('textbox', {name: 'Number'}).fill('7');
  await answer('Done');
  await field(/from 2 to 7/).fill('69.5');
  await pick('Lap');
  await field(/from 7 to 1/).fill('100');
  await expect(main).toContainText('200 m a lap');
  await find('switch', 'Loop back to the start').click();
  await expect(find('radio', 'Split')).toBeChecked();

  await back();
  await answer('Keep editing');
  await press('Save exercise');
  await press('Hill repeats Split · 100 m');
  await press('Duplicate exercise');
  await expect(field('Name')).toHaveValue('Hill repeats (copy)');
  await press('Transmitter 2');
  await answer('Remove');
  await expect(field(/from 1 to 7/)).toHaveValue('100');
  await press('Save exercise');

  await find('searchbox', 'Search exercises').fill('COPY hill');
  await expect(find('button', /^Hill/)).toHaveCount(1);
  await press(/^Hill/);
  await press('Delete exercise');
  await answer('Delete');
  await expect(find('heading', 'No exercises match')).toBeVisible();
  await press('Clear search');
  await expect(find('button', /^Hill/)).toHaveText([/Hill repeatsSplit/]);
});

test('a coach types a team in one go, and gives out the chips later', async ({
  page,
}) => {
  const {main, find, press, field, pick, answer} = libraryOf(page);
  await page.goto('/library/teams/new');
  await field('Team name').fill('Relay');
  await press('Save team');
  await expect(main).toContainText('Choose at least one athlete');

  await field('Find or add athlete').pressSequentially('Zoé Marlin\nKofi');
  await page.keyboard.press('Tab');
  await page.keyboard.type('k1\nzoe marlin\nInes');
  await field('Chip ID').pressSequentially('K1\n');
  await expect(field('Chip ID')).toHaveAccessibleDescription(
    'Chip K1 belongs to Kofi',
  );
  await field('Chip ID').clear();
  await press('Save team');
  await expect(main).toContainText('Add the athlete that you typed');
  await press('Add to the team');
  await expect(main.getByRole('checkbox', {checked: true})).toHaveCount(3);
  await press('Save team');
  await expect(find('button', 'Relay 3 athletes')).toBeVisible();

  await pick('Athletes');
  await press('Zoé Marlin No chip');
  await field('Maximum heart rate').fill('30');
  await press('Use the next chip heard');
  await expect(field('Maximum heart rate')).toHaveAccessibleDescription(
    /100 to 250/,
  );
  await expect(main).toContainText('Listening');
  await panelOf(page).sendUnknownChip();
  await expect(field('Chip ID')).toHaveValue('C-2291');
  await field('Maximum heart rate').fill('201');
  await press('Save athlete');
  await expect(find('button', 'Zoé Marlin Chip C-2291')).toBeVisible();

  await press('Ines No chip');
  await press('Delete athlete');
  await answer('Delete');
  await pick('Teams');
  await expect(find('button', 'Relay 2 athletes')).toBeVisible();
});

test('Keep editing restores the URL after a reload and the browser’s Back', async ({
  page,
}) => {
  const {press, field, answer} = libraryOf(page);
  await page.goto('/library');
  await press('New exercise');
  await field('Name').waitFor();
  const editorUrl = page.url();
  await page.reload();
  await field('Name').fill('Hill repeats');

  await page.goBack();
  await answer('Keep editing');

  await expect(page).toHaveURL(editorUrl);
});
