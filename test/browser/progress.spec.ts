import {expect, test} from './fixtures';
import {libraryOf} from './support/library';
import {panelOf} from './support/panel';

test.beforeEach(async ({page}) => {
  await page.goto('/library');
  await panelOf(page).loadSampleSeason();
});

test('a personal best is the same on the trend, in its workout and on the leaderboard', async ({
  page,
}) => {
  const {main, find, press, pick, back, search} = libraryOf(page);
  await search('athletes', 'mara velden');
  await press('Progress of Mara Velden');
  await find('button', /^60 m sprint/)
    .first()
    .click();
  await expect(find('combobox', 'Exercise')).toContainText('60 m sprint');
  await pick('All');

  const points = find('group', 'Trend').getByRole('button');
  const times = await points.evaluateAll(all =>
    all.map(point => parseFloat(point.ariaLabel)),
  );
  const best = Math.min(...times).toFixed(2);
  expect(times.length).toBeGreaterThan(1);
  await expect(main).toContainText(`${best}Personal best`);
  await expect(main).toContainText('Best run per workout');

  await points.nth(times.indexOf(Number(best))).click();
  await expect(page).toHaveTitle('Workout · Lapbeam');
  await expect(main).toContainText(best);
  await back();
  await expect(find('radio', 'All')).toBeChecked();

  await search('exercises', '60 m');
  await press('Leaderboard of 60 m sprint');
  await expect(find('button', /Mara Velden/)).toContainText(best);
  await expect(main).toContainText('Each athlete’s best run');
});

test('a new distance, a chip given away and a deleted exercise change no past workout', async ({
  page,
}) => {
  const {main, find, press, field, answer, search} = libraryOf(page);
  await search('exercises', '60 m');
  await press('Leaderboard of 60 m sprint');
  await press(/Mara Velden/);
  await expect(main).toContainText('Speed per');
  const address = page.url();
  const before = await main.textContent();

  await search('exercises', '60 m');
  await press(/^60 m sprint/);
  await field(/from 1 to 2/).fill('80');
  await expect(main).toContainText('Personal bests start afresh');
  await press('Save exercise');
  await expect(find('button', /^60 m sprint.*80 m/)).toBeVisible();

  await search('athletes', 'C-100');
  await press(/^Kofi Brandel/);
  await field('Chip ID').fill('c-1001');
  await press('Save athlete');
  await expect(field('Chip ID')).toHaveAccessibleDescription(
    'Chip C-1001 belongs to Mara Velden',
  );
  await press('Take it from Mara Velden');
  await press('Save athlete');
  await expect(find('button', 'Kofi Brandel Chip C-1001')).toBeVisible();
  await page.goto(address);
  await expect(main).toHaveText(before);

  await search('exercises', '60 m');
  await press('Leaderboard of 60 m sprint');
  await expect(find('combobox', 'Course')).toContainText('Was 60 m');
  await press('Edit exercise');
  await press('Delete exercise');
  await answer('Delete');
  await expect(page.getByText('Deleted the exercise')).toBeVisible();
  await page.goto(address);
  await expect(main).toHaveText(before);

  await search('athletes', 'mara velden');
  await press('Progress of Mara Velden');
  await expect(main).toContainText('No chip');
  await expect(main).toContainText('Deleted, 60 m');
});
