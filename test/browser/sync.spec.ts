import {expect, expectAccessible, test as base} from './fixtures';
import {accountOf} from './support/account';
import {createAccount} from './support/accounts';

type Device = ReturnType<typeof accountOf>;

/** Two devices that are signed in to one new account. */
const test = base.extend<{devices: Device[]}>({
  devices: async ({page, newDevice, request}, provide) => {
    const login = await createAccount(request);
    const devices = [page, await newDevice()].map(accountOf);
    await Promise.all(devices.map(device => device.signIn(login)));
    await provide(devices);
  },
});

test('acceptance check 6: a workout recorded offline goes from pending to synced, and reaches a second device', async ({
  devices: [phone, laptop],
}) => {
  await phone.panel.setOnline(false);
  await phone.record('Hill repeats');
  await expect(phone.button('Share')).toBeDisabled();
  await expect(phone.text('You are offline. Connect to share.')).toBeVisible();
  await phone.press('Back');
  const card = phone.workout('Hill repeats');
  await expect(card).toContainText('Pending');

  await phone.open('Settings');
  await phone.press('Sync now, Offline');
  await expect(phone.button(/^Hill repeats Workout/)).toBeVisible();
  await expectAccessible(phone.page);

  await phone.open('Workouts');
  await phone.panel.setOnline(true);
  await expect(card.getByRole('img', {name: 'Synced'})).toBeVisible();

  await laptop.open('Workouts');
  await laptop.page.evaluate(() => window.dispatchEvent(new Event('focus')));
  await laptop.workout('Hill repeats').click();
  await expect(laptop.button(/lap 2.*12\.56/i)).toBeVisible();
});

test('acceptance check 11: a deleted workout is gone on every device after a sync', async ({
  devices: [phone, laptop],
}) => {
  await phone.record('Hill repeats');
  await phone.press('Back');
  await phone.syncNow();
  await laptop.syncNow();

  await laptop.open('Workouts');
  await laptop.workout('Hill repeats').click();
  await laptop.press('Delete workout');
  await laptop.confirm('Delete');

  for (const device of [laptop, phone]) {
    await device.syncNow();
    await device.open('Workouts');
    await expect(device.heading('No workouts yet')).toBeVisible();
  }
  await phone.page.reload();
  await expect(phone.heading('No workouts yet')).toBeVisible();
});

test('an exercise changed on two devices keeps both versions, and says so until it is seen', async ({
  devices: [phone, laptop],
}) => {
  await phone.addExercise('Starts');
  await phone.syncNow();
  await laptop.syncNow();

  await phone.panel.setOnline(false);
  await phone.renameExercise('Starts', 'Standing starts');
  await laptop.renameExercise('Starts', 'Block starts');
  await expect(laptop.exercise('Block starts')).not.toContainText('Pending');
  await phone.panel.setOnline(true);
  await expect(phone.exercise('Block starts')).toContainText('Conflict');

  await phone.open('Settings');
  await phone.press('Sync now, 1 conflict');
  await phone.press(/^Block starts/);
  await expect(phone.heading('Changed on two devices')).toBeVisible();
  await expect(phone.text('then delete the copy')).toBeVisible();
  await expectAccessible(phone.page);
  await phone.press('Open the copy');
  await expect(phone.field('Name')).toHaveValue('Standing starts (copy)');
  await phone.press('Back');
  await phone.press('Mark as seen');
  await phone.press('Back');
  await expect(phone.exercise('Block starts')).not.toContainText('Conflict');

  await laptop.page.reload();
  await expect(laptop.exercise('Standing starts (copy)')).toBeVisible();
});

test('with the server away the app opens, keeps its changes and says what happened', async ({
  page,
  request,
  expectedMessages,
}) => {
  const phone = accountOf(page);
  await phone.signIn(await createAccount(request));
  expectedMessages.push(/ERR_CONNECTION_REFUSED/);
  await page.route(
    ({pathname}) => /^\/(auth|sync|shares)/.test(pathname),
    route => route.abort('connectionrefused'),
  );

  await page.reload();
  await phone.addExercise('Starts');
  await phone.press(/^Shared inbox/);
  await expect(phone.heading('Cannot look for shares')).toBeVisible();
  await phone.open('Settings');
  await phone.press('Sync now, Cannot sync');
  await expect(phone.text(/server cannot be reached/)).toBeVisible();
  await expect(phone.exercise('Starts')).toBeVisible();

  await page.unrouteAll();
  await phone.press('Sync now');
  await expect(phone.heading('Up to date')).toBeVisible();
});
