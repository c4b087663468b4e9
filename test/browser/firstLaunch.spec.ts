import {expect, test} from './fixtures';
import {panelOf} from './support/panel';
import {sessionOf} from './support/session';

test.use({firstLaunch: true});

const heading = (page, name) => page.getByRole('heading', {name, exact: true});
const tip = (page, title = '') =>
  page.getByRole('dialog', {name: `Tip: ${title}`});

test('the set-up steps turn by swipe, key and button, lead to Sign-in, and show once', async ({
  page,
}) => {
  await page.goto('/');
  await expect(heading(page, 'Place the transmitters')).toBeInViewport();

  await page.mouse.move(330, 300);
  await page.mouse.down();
  await page.mouse.move(80, 300, {steps: 10});
  await page.mouse.up();
  await expect(heading(page, 'Clip on the chip')).toBeInViewport({ratio: 1});
  await page.keyboard.press('ArrowRight');
  await expect(heading(page, 'Connect by Bluetooth')).toBeInViewport();
  await page.getByRole('button', {name: 'Next'}).press('Enter');
  await expect(page.getByRole('img', {name: 'Step 4 of 4'})).toBeVisible();
  await page.keyboard.press('Enter');

  await page.getByRole('button', {name: 'Continue without an account'}).click();
  await expect(page).toHaveURL('/workouts');
  await page.goto('/');
  await expect(page).toHaveTitle('Workouts · Lapbeam');
});

test('a link reaches Support on a new device, where a search finds an answer or leads to Contact', async ({
  page,
}) => {
  await page.goto('/settings/support');
  await page.getByRole('searchbox').fill('EXCEL');
  await page.getByRole('main').getByRole('button', {expanded: false}).click();
  await expect(page.getByText('a CSV file for Excel')).toBeVisible();
  await expect(page.getByText(/^Version \d+\.\d+/)).toBeVisible();

  await page.getByRole('searchbox').fill('javelin');
  await expect(heading(page, 'No answer matches')).toBeVisible();
  await page.getByRole('button', {name: 'Contact us'}).click();
  await expect(page).toHaveURL('/settings/support/contact');
});

test('the tutorial leads through a first session, which stays usable beneath it', async ({
  page,
}) => {
  const [session, panel] = [sessionOf(page), panelOf(page)];
  const pass = title => tip(page, title).getByRole('button').last().click();
  await page.goto('/');
  await session.press('Skip');
  await panel.setMode('Manual');
  await session.open();
  await session.press('Take the tour');

  await expect(tip(page, 'Choose the exercise')).toBeFocused();
  await session.choose('Exercise', '400 m laps');
  await pass('Choose the exercise');

  // Escape closes a sheet, and only the sheet.
  await session.press(/^Add an? (athlete|team)$/);
  await expect(tip(page)).toBeHidden();
  await expect(page.getByRole('dialog').locator(':focus')).toBeAttached();
  await page.keyboard.press('Escape');
  await expect(tip(page, 'Say who runs')).toBeInViewport({ratio: 1});
  await session.addAthlete('Mara Velden/A1');
  await pass('Say who runs');
  await expect(tip(page, 'Connect and start')).toBeInViewport({ratio: 1});
  await session.start();

  await pass('Times arrive');
  await pass('Read it from the track');
  await expect(tip(page, 'Stop after')).toBeVisible();
  await panel.send('A1', '1@0 1@62340');
  await session.stop();
  await expect(tip(page, 'Keep the workout')).toBeVisible();
  await session.save();
  await expect(tip(page)).toBeHidden();

  await page.goto('/settings');
  await session.press(/^Tutorial/);
  await expect(tip(page, 'Choose the exercise')).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(tip(page)).toBeHidden();
});
