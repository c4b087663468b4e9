import {expect, expectAccessible, test} from './fixtures';
import {panelOf} from './support/panel';
import {sessionOf} from './support/session';

const takeOver = page =>
  page.getByRole('button', {name: 'Use Lapbeam here'}).click();
const shows = (page, words) =>
  expect(page.getByRole('main').getByText(words).first()).toBeVisible();

async function secondTab(page, path) {
  const tab = await page.context().newPage();
  await tab.goto(path);
  await shows(tab, 'Open in another tab');
  return tab;
}

async function timeOneLap(page) {
  const session = sessionOf(page);
  await page.goto('/session');
  await panelOf(page).setMode('Manual');
  await session.choose('Exercise', '400 m laps');
  await session.addAthlete('Mara Velden/A1');
  await session.start();
  await panelOf(page).send('A1', '1@0 1@62340');
  await shows(page, '62.34');
}

test('a second tab takes over a running session in mid-lap, and a reload does not give it back', async ({
  page,
}) => {
  await timeOneLap(page);
  const second = await secondTab(page, '/session');
  await shows(second, 'A session is running there');
  await expectAccessible(second);
  await takeOver(second);
  await shows(page, 'Moved to another tab');
  await shows(second, '62.34');
  await panelOf(second).send('A1', '1@125900');
  await shows(second, '63.56');

  await second.reload();
  await shows(second, '63.56');
  await shows(page, 'Moved to another tab');

  await second.close();
  await page.evaluate(() => window.dispatchEvent(new Event('focus')));
  await shows(page, '62.34');
  await shows(page, '63.56');
});

test('a frozen tab is overruled, and on waking writes nothing over the newer times', async ({
  page,
  context,
}) => {
  await timeOneLap(page);
  const {root} = panelOf(page);
  await root.getByLabel('tMs').fill('133340');
  const devTools = await context.newCDPSession(page);
  await devTools.send('Debugger.enable');
  // The tab hears a pass in the very moment that it wakes.
  const woken = root
    .getByRole('button', {name: 'Send pass'})
    .evaluate((button: HTMLElement) => {
      // eslint-disable-next-line no-debugger
      debugger;
      button.click();
    });
  await new Promise(frozen => devTools.once('Debugger.paused', frozen));

  const second = await secondTab(page, '/session');
  await takeOver(second);
  await panelOf(second).setMode('Manual');
  await shows(second, '62.34');
  await panelOf(second).send('A1', '1@9000000 1@9064120');
  await shows(second, '64.12');

  await devTools.send('Debugger.disable');
  await woken;
  await shows(page, 'Moved to another tab');
  await second.reload();
  await shows(second, '62.34');
  await shows(second, '64.12');
  await expect(second.getByRole('main').getByText('133.34')).toHaveCount(0);
});

test('a takeover discards an unsaved form only after confirmation', async ({
  page,
}) => {
  const nameField = page.getByRole('textbox', {name: 'Name'});
  await page.goto('/library/athletes/new');
  await nameField.waitFor();
  const second = await secondTab(page, '/workouts');
  await nameField.fill('Mara');

  await takeOver(second);
  await shows(second, 'changes that are not saved');
  await expect(nameField).toHaveValue('Mara');

  await second.getByRole('button', {name: 'Discard and carry on here'}).click();
  await shows(page, 'Moved to another tab');
});

test('a tab that cannot save keeps the app until it can', async ({page}) => {
  await page.goto('/settings');
  await page.getByRole('button', {name: /^Distance/}).click();
  const freeSpace = await page.evaluateHandle(() => {
    const {put} = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('No space', 'QuotaExceededError');
    };
    return () => Object.assign(IDBObjectStore.prototype, {put});
  });
  await page.getByRole('radio', {name: 'Yards'}).click();
  await shows(page, 'This device is full');

  const second = await secondTab(page, '/settings');
  await takeOver(second);
  await shows(second, 'That tab cannot save');
  await expect(
    second.getByRole('button', {name: 'Use Lapbeam here'}),
  ).toBeEnabled();

  await freeSpace.evaluate(free => {
    free();
  });
  await expect(page.getByText('This device is full')).toBeHidden();
  await takeOver(second);
  await shows(second, 'Yards');
});
