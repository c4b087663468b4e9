import {expect, expectAccessible, test} from './fixtures';
import {panelOf} from './support/panel';
import {sessionOf} from './support/session';
import {workoutsOf} from './support/workouts';

const NOW = new Date('2027-04-22T17:00:00+01:00');

async function openSeason(page) {
  await page.clock.setSystemTime(NOW);
  await page.goto('/workouts');
  await panelOf(page).loadSampleSeason();
  return workoutsOf(page);
}

/** Scrolls far down the list, and gives a card that is then in view. */
async function scrollToOlder(page, cards) {
  await cards.first().hover();
  await page.mouse.wheel(0, 9000);
  const drawn = cards.filter({hasText: /\d (Feb|Mar)/}).first();
  const older = cards.filter({hasText: await drawn.textContent()});
  await older.hover();
  return older;
}

test('acceptance check 1: a fresh install shows the empty state and a start button', async ({
  page,
}) => {
  await page.goto('/workouts');
  await expect(page.getByText('No workouts yet')).toBeVisible();

  await page.setViewportSize({width: 360, height: 640});
  const start = page.getByRole('button', {name: 'Start a session'});
  await expect(start).toBeInViewport({ratio: 1});
  await start.click();
  await expect(sessionOf(page).title('New session')).toBeVisible();
  await expect(sessionOf(page).button('Add a team')).toBeInViewport({ratio: 1});
});

test('acceptance check 8: filtering by one of two sports leaves only its workouts', async ({
  page,
}) => {
  const session = sessionOf(page);
  const {cards, button, dialog, confirm, showList} = workoutsOf(page);
  await page.goto('/session');
  await panelOf(page).setMode('Manual');
  await session.addAthlete('Mara Velden/A1');
  for (const [sport, title] of [
    ['Track and field', 'On the track'],
    ['Swimming', 'In the pool'],
  ]) {
    await session.choose('Sport', sport);
    await session.start();
    await panelOf(page).send('A1', '1@0 2@12500 1@25000');
    await session.stop();
    await session.save(title);
    await page.getByRole('button', {name: 'Back'}).click();
    await session.open();
  }

  await showList();
  await expect(cards).toHaveCount(2);
  await button('Filters').click();
  await dialog.getByRole('checkbox', {name: 'Swimming'}).click();
  await confirm('Show 1 workout');
  await expect(cards).toHaveText([/In the pool/]);

  await button('Remove filter: Swimming').click();
  await expect(cards).toHaveCount(2);
});

test('the calendar and the filters narrow a season together', async ({
  page,
}) => {
  const {main, cards, button, dialog, confirm} = await openSeason(page);
  const days = main.getByRole('checkbox');
  await expect(days).toHaveCount(35);
  await main.getByRole('checkbox', {name: '21 April 2027, 1 workout'}).click();
  await expect(cards).toHaveText([/Yesterday/]);
  await main.getByRole('checkbox', {name: /^Today.* 0 workouts/}).click();
  await expect(main.getByText('No workouts match')).toBeVisible();
  await button('Show all workouts').click();

  await button(/show one week/).click();
  await expect(days).toHaveText(['19', '20', '21', '22', '23', '24', '25']);

  await button('Filters').click();
  await dialog.getByRole('radio', {name: 'Custom'}).click();
  await dialog.getByLabel('From').fill('2027-03-01');
  await dialog.getByLabel('To', {exact: true}).fill('2027-02-01');
  await expect(dialog.getByText('Pick a later day')).toBeVisible();
  await dialog.getByLabel('To', {exact: true}).fill('2027-03-31');
  await dialog.getByRole('combobox', {name: 'Team'}).click();
  await page.getByRole('option', {name: 'Sprint squad'}).click();
  await confirm(/^Show \d+ workouts/);
  await expect(button('Filters · 2')).toBeVisible();
  await expect(cards.first()).toBeVisible();
  await expect(
    cards.filter({hasNotText: /Sprint squad · \w+ \d+ Mar/}),
  ).toHaveCount(0);
  await expectAccessible(page);
});

test('the calendar is one tab stop, in which keys move between days', async ({
  page,
}) => {
  await page.clock.setSystemTime(NOW);
  await page.goto('/workouts');
  const {main, button} = workoutsOf(page);
  const getDay = (name: string) => main.getByRole('checkbox', {name});

  await button('Next month').press('Tab');
  await expect(getDay('Today')).toBeFocused();
  for (const [key, expectedDay] of [
    ['ArrowDown', 'Thursday 29 April 2027'],
    ['ArrowRight', 'Friday 30 April 2027'],
    ['End', 'Sunday 2 May 2027'],
    ['PageDown', 'Wednesday 2 June 2027'],
    ['ArrowLeft', 'Tuesday 1 June 2027'],
    ['ArrowUp', 'Tuesday 25 May 2027'],
    ['Home', 'Monday 24 May 2027'],
    ['Shift+PageUp', 'Sunday 24 May 2026'],
  ]) {
    await page.keyboard.press(key);
    await expect(getDay(expectedDay)).toBeFocused();
  }
  await page.keyboard.press('Tab');
  await expect(button('Start a session')).toBeFocused();
});

test('the list keeps its scroll position, focus and card count under an open workout', async ({
  page,
}) => {
  const {cards, button} = await openSeason(page);
  const older = await scrollToOlder(page, cards);
  // In one task, so that the scroll's last event arrives once the list is covered.
  await older.evaluate(card => {
    card.scrollIntoView({block: 'end'});
    card.focus();
    card.click();
  });
  await button('Export CSV').waitFor();
  await page.goBack();
  await expect(older).toBeInViewport();
  await expect(older).toBeFocused();
  expect(await cards.count()).toBeLessThan(30);
});

test('the card that recycles a deleted workout’s element does not get its focus', async ({
  page,
}) => {
  const workouts = await openSeason(page);
  const {cards} = workouts;
  const olderCard = await scrollToOlder(page, cards);
  await olderCard.press('Enter');
  await workouts.delete();
  await cards.first().waitFor();
  await expect(cards.and(page.locator(':focus'))).toHaveCount(0);
});

test('a wide window shows calendar, list and workout side by side, through back and reload', async ({
  page,
}) => {
  await page.setViewportSize({width: 1800, height: 900});
  const workouts = await openSeason(page);
  const {main, cards, button} = workouts;
  const pane = main.getByRole('region', {name: 'Open workout'});
  const shown = (text: string | RegExp) =>
    expect(pane.getByText(text).filter({visible: true})).toBeVisible();

  await workouts.open('Yesterday');
  await shown('Wed 21 Apr 2027');
  await expect(page).toHaveTitle('Workout · Lapbeam');
  await expect(button('Previous month')).toBeInViewport();
  await expectAccessible(page);
  const address = page.url();

  const older = await scrollToOlder(page, cards);
  await older.click();
  await shown(/(Feb|Mar) 2027/);
  await expect(older).toHaveAttribute('aria-current', 'true');
  await expect(older).toBeInViewport();

  await page.goBack();
  await expect(page).toHaveURL(address);
  await shown('Wed 21 Apr 2027');
  await page.reload();
  await shown('Wed 21 Apr 2027');

  await workouts.delete();
  await shown('Pick a workout');
  await expect(main.getByText('119 workouts')).toBeVisible();
  await expect(page.getByText('Deleted the workout')).toBeVisible();
  await page.goto(address);
  await shown('This workout is not here');
});
