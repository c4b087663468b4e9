import {encode} from 'iconv-lite';
import {expect, test} from './fixtures';
import {libraryOf} from './support/library';
import {panelOf} from './support/panel';

const csv = text => ({
  name: 'squad.csv',
  mimeType: 'text/csv',
  buffer: Buffer.from(text),
});
const NOTHING_NEW = 'There is nothing to add.';

test('a roster and a MyFreelap workout are imported once, and a wrong file says why not', async ({
  page,
}) => {
  const {main, find, press, field, select, chooseFile, search} =
    libraryOf(page);
  await page.goto('/library/exercises/new');
  await field('Name').fill('Block start');
  await press('Add a transmitter');
  await press('Add a transmitter');
  await field(/from 1 to 2/).fill('10');
  await field(/from 2 to 3/).fill('20');
  await field(/from 3 to 4/).fill('30');
  await press('Save exercise');

  await panelOf(page).setOnline(false);
  await press('Import');
  await chooseFile(csv('Item,Price\nCones,12\n'));
  await expect(main.getByRole('alert')).toContainText(
    'neither a roster nor a MyFreelap export',
  );
  await chooseFile(csv('Name,Chip\nMara,A1\nKofi,a1\n'));
  await expect(main).toContainText(/Line 3.*Chip A1 belongs to Mara/);
  await expect(find('button', 'Import')).toBeHidden();

  await chooseFile('dev/files/roster.csv');
  await expect(main).toContainText('Ready to import 5 athletes and 2 teams.');
  await press('Import');
  await expect(find('button', /^Progress of/)).toHaveCount(5);
  await press('Import');
  await chooseFile('dev/files/roster.csv');
  await expect(main).toContainText(NOTHING_NEW);

  await chooseFile('dev/files/myfreelap.csv');
  await select('Exercise', 'Block start');
  await press('Import');
  await expect(page).toHaveTitle('Workout · Lapbeam');
  await expect(main).toContainText('7.67');

  await search('exercises', 'block');
  await press('Leaderboard of Block start');
  await expect(find('button', /^Rank/)).toHaveText([
    /Björn Halvik.*7\.67/,
    /Zoé Marlin.*8\.13\+0\.46/,
  ]);
  await page.goto('/library/import');
  await chooseFile('dev/files/myfreelap.csv');
  await expect(main).toContainText(NOTHING_NEW);
  await expect(find('button', 'Import')).toBeHidden();
});

test('a roster that is not Unicode is imported once its code page is selected', async ({
  page,
}) => {
  const {main, find, press, chooseFile} = libraryOf(page);
  await page.goto('/library/import');
  // In the default code page, this heading is not recognised.
  await chooseFile(csv(encode('Athlète;Puce\nZoé Marlin;A1\n', 'macintosh')));
  await expect(main).toContainText('Which alphabet are the names in?');
  await expect(find('button', 'Import')).toBeHidden();

  await press('Western European (Mac)');
  await press('Import');

  await expect(find('button', 'Progress of Zoé Marlin')).toBeVisible();
});
