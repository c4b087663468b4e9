import {expect, expectAccessible, test} from './fixtures';
import {panelOf} from './support/panel';
import {sessionOf} from './support/session';

test('acceptance 2: with Bluetooth denied, a prompt shows and Start stays disabled', async ({
  page,
}) => {
  const [panel, session] = [panelOf(page), sessionOf(page)];
  const prompt = session.main.getByRole('alert');
  await page.goto('/');
  await panel.setPermission(false);
  await session.open();
  await session.addAthlete('Mara Velden/A1');

  await session.startButton.click({force: true});
  await expect(prompt).toContainText('Bluetooth is not allowed');
  await expect(session.main).toContainText('Open Site settings');
  await expect(session.startButton).toBeDisabled();
  await expectAccessible(page);

  await panel.setBluetooth(false);
  await panel.setPermission(true);
  await expect(prompt).toContainText('Bluetooth is off');

  await panel.setSecondReceiver(true);
  await panel.setBluetooth(true);
  await expect(prompt).toContainText('Choose your receiver');
  await expect(session.startButton).toBeDisabled();
  await session.press('Trackside 2');
  await expect(session.startButton).toBeEnabled();
  await expect(prompt).toBeHidden();
});

test('acceptance 3: passes at 0, 12,340 and 24,900 show laps of 12.34 and 12.56', async ({
  page,
}) => {
  const [panel, session] = [panelOf(page), sessionOf(page)];
  await page.goto('/session');
  await panel.setMode('Manual');
  await session.choose('Exercise', 'Laps on one transmitter');
  await session.addAthlete('Mara Velden/A1');
  await session.start();

  await panel.send('A1', '1@0 1@12340 1@24900');
  await expect(session.button(/^Lap 1, Time 12.34/)).toBeVisible();
  await expect(session.button(/^Lap 2, Time 12.56, Split 24.90/)).toBeVisible();
  await panel.send('A1', '7@26000');
  await expect(session.main).toContainText(
    'Transmitter 7 is not on this course',
  );

  await panel.dropLink();
  await expect(session.button('Reconnect')).toBeVisible();
  await session.button(/^Lap 1,/).evaluate(row => row.scrollIntoView());
  await expect(session.button('Reconnect')).toBeInViewport({ratio: 1});
  await expectAccessible(page);
  await panel.send('A1', '1@37000');
  await session.press('Stop');
  await expect(page.getByRole('dialog')).toContainText(
    'The receiver is not connected',
  );
  await session.press('Keep timing');
  await panel.restoreLink();
  await expect(session.button(/^Lap 3, Time 12.10/)).toBeVisible();
  await expect(session.button('Reconnect')).toBeHidden();
});

test('acceptance 4: 100 m in 12.50 s shows 8.00 m/s, then 28.80 km/h', async ({
  page,
}) => {
  const [panel, session] = [panelOf(page), sessionOf(page)];
  await page.goto('/session');
  await panel.setMode('Manual');
  await session.choose('Exercise', '100 m sprint');
  await session.addAthlete('Mara Velden/A1');
  await session.start();

  await panel.send('A1', '1@0 2@12500');
  await expect(session.main).toContainText('12.50');
  await expect(session.main).toContainText('8.00 m/s');
  await expect(session.main).not.toContainText('+0.00');

  await page.getByRole('tab', {name: 'Settings'}).click();
  await session.press(/^Speed/);
  await page.getByRole('radio', {name: 'km/h'}).click();
  await page.getByRole('tab', {name: 'Session, live'}).click();
  await expect(session.main).toContainText('28.80 km/h');
});

test('acceptance 5: with a team of 6 running, full screen shows exactly 4 tiles', async ({
  page,
}) => {
  const [panel, session] = [panelOf(page), sessionOf(page)];
  await page.goto('/session');
  await panel.setMode('Manual');
  await session.addTeam('Sprint squad', [
    'Ada/A',
    'Ben/B',
    'Cleo/C',
    'Dev/D',
    'Eli/E',
    'Fay/F',
  ]);
  await session.start();
  await session.press('Full screen');

  await session.press('Choose tiles');
  await page.getByRole('radio', {name: '4 tiles'}).click();
  await page.getByRole('checkbox', {name: 'Dev'}).click();
  await session.press('Done');
  await expect(session.tiles).toHaveText([/Ada/, /Ben/, /Cleo/, /Dev/]);

  await panel.send('F', '1@0 2@12500');
  await expect(session.tiles).toHaveText([/Ada/, /Ben/, /Fay.*12.50/, /Dev/]);

  await page.mouse.move(320, 300);
  await page.mouse.down();
  await page.mouse.move(80, 300, {steps: 8});
  await page.mouse.up();
  await expect(session.tiles.nth(2)).toHaveText(/Fay.*m\/s8.00/);

  await page.reload();
  await expect(session.tiles).toHaveCount(4);
  await panel.dropLink();
  await expect(session.button('Reconnect')).toBeVisible();
  await session.press('Choose tiles');
  await page.getByRole('radio', {name: '1 tile'}).click();
  await session.press('Done');
  await expect(session.tiles).toHaveText([/Dev/]);
  await session.press('Leave full screen');
  await expect(session.row('Fay')).toContainText('12.50');
});

test('a newcomer times a team across a reload, saves it, and repeats it in two taps', async ({
  page,
}) => {
  const session = sessionOf(page);
  const TIME = /\d+\.\d\d/;
  await page.goto('/');
  await session.open();
  await session.choose('Exercise', '60 m sprint');
  await session.addTeam('Sprint squad', ['Mara Velden/A1', 'Kofi Brandel/A2']);
  await session.start();
  await expect(session.row('Mara Velden')).toContainText(TIME);

  await page.reload();
  await expect(session.row('Mara Velden')).toContainText(TIME);
  await page.goto('/');
  await expect(session.row('Kofi Brandel')).toContainText(TIME);
  await panelOf(page).setMode('Manual');

  await session.stop();
  await expect(session.main).toContainText('Average of all');
  const [best] = (await session.main.innerText()).match(TIME)!;
  await session.save('First day');
  await page.reload();
  await expect(session.main).toContainText('First day');
  await expect(session.main).toContainText(best);

  await page.goto('/');
  await session.open();
  await session.start();
  await expect(session.main).toContainText('Sprint squad');
  await expect(session.main).toContainText('60 m sprint · 2 athletes');
});
