import {readFile} from 'node:fs/promises';
import {MAILBOX_PATH} from '../../dev/mail/caughtMail';
import {expect, expectAccessible, test} from './fixtures';
import {accountOf} from './support/account';
import {createAccount, mailedCode, newLogin} from './support/accounts';

// Chromium logs each request that the server refuses.
const REFUSAL = /status of 40[013]/;
const NEW_PASSWORD = 'a longer horse battery';

test('an account’s life: sign-up with the mailed code, sign-out, reset and deletion', async ({
  page,
  request,
  expectedMessages,
}) => {
  expectedMessages.push(REFUSAL);
  const {email, password, displayName} = newLogin();
  const phone = accountOf(page);

  await test.step('sign up, and bring along what was made before', async () => {
    await page.goto('/library');
    await phone.addExercise('Starts');
    await phone.open('Settings');
    await phone.press('Account, Sign in');
    await phone.press('Create an account');
    await phone.submit({'Your name': displayName});
    await expect(phone.field('E-mail')).toBeFocused();
    await phone.submit({'E-mail': email, Password: password});
    await phone.press('Send a new code');
    await expect(phone.toast('We sent a new code')).toBeVisible();

    const code = await mailedCode(request, email);
    await phone.submit({Code: code === '000000' ? '000001' : '000000'});
    await expect(phone.text('That code is wrong')).toBeVisible();
    await page.reload();
    await expect(phone.text(email)).toBeVisible();
    await phone.submit({Code: code, Password: password});
    await phone.confirm('Move it in');
    await phone.syncNow();
  });

  await test.step('change the name, and download the data', async () => {
    await phone.open('Settings');
    await phone.press('Account, Signed in');
    await phone.press(/^Change name/);
    await phone.submit({'Your name': 'Noor Brandel'});
    await expect(phone.heading('Noor Brandel')).toBeVisible();

    const download = page.waitForEvent('download');
    await phone.press(/^Download your data/);
    const file = await readFile(await (await download).path(), 'utf8');
    expect(file).toContain('"Starts"');
  });

  await test.step('sign out with a change still pending', async () => {
    await phone.panel.setOnline(false);
    await phone.renameExercise('Starts', 'Block starts');
    await phone.open('Settings');
    await phone.press('Account, Signed in');
    await phone.press('Sign out');
    await expect(phone.text('1 change is still pending')).toBeVisible();
    await phone.confirm('Sign out');
    await expect(phone.heading('This device')).toBeVisible();
    await phone.panel.setOnline(true);
    await phone.open('Library');
    await expect(phone.exercise('Block starts')).toBeHidden();
  });

  await test.step('reset the password, and find the change again', async () => {
    await phone.press(/^Shared inbox/);
    await phone.press('Sign in');
    await phone.submit({'E-mail': email, Password: 'forgotten'});
    await expect(phone.text('address or password is wrong')).toBeVisible();
    await phone.press('Forgot password?');
    await phone.press('Send the code');
    await phone.heading('Check your e-mail').waitFor();
    await phone.submit({
      Code: await mailedCode(request, email),
      'New password': NEW_PASSWORD,
    });
    await expect(phone.exercise('Block starts')).toBeVisible();
  });

  await test.step('delete the account', async () => {
    await phone.open('Settings');
    await phone.press('Account, Signed in');
    await phone.press('Delete account');
    await phone.submit({Password: password});
    await expect(phone.text('not your current password')).toBeVisible();
    await phone.submit({Password: NEW_PASSWORD});
    await phone.press('Account, Sign in');
    await phone.submit({'E-mail': email, Password: NEW_PASSWORD});
    await expect(phone.text('address or password is wrong')).toBeVisible();
  });
});

test('a new password sends the other device to Sign-in, where nothing is lost', async ({
  page,
  newDevice,
  request,
  expectedMessages,
}) => {
  expectedMessages.push(REFUSAL);
  const login = await createAccount(request);
  const [phone, laptop] = [page, await newDevice()].map(accountOf);
  await Promise.all([phone.signIn(login), laptop.signIn(login)]);
  await phone.addExercise('Starts');

  await laptop.press('Account, Signed in');
  await laptop.press(/^Change password/);
  await laptop.submit({
    'Current password': login.password,
    'New password': NEW_PASSWORD,
  });
  await expect(laptop.toast('Password changed')).toBeVisible();

  await page.reload();
  await phone.press('Continue without syncing');
  await phone.renameExercise('Starts', 'Block starts');
  await phone.open('Settings');
  await phone.press('Sync now, Not syncing');
  await phone.press('Sign in again');
  await page.reload();
  await expect(phone.field('E-mail')).toHaveValue(login.email);
  await phone.submit({Password: NEW_PASSWORD});
  await phone.syncNow();

  await laptop.page.goto('/library');
  await expect(laptop.exercise('Block starts')).toBeVisible();
});

test('in a wide window, a screen left open shows the next account nothing', async ({
  page,
  request,
}) => {
  await page.setViewportSize({width: 1800, height: 900});
  const laptop = accountOf(page);
  await laptop.signIn(await createAccount(request, 'Mara Velden'));
  await laptop.addExercise('Starts');
  await laptop.exercise('Starts').click();
  await laptop.field('Name').fill('Secret starts');

  await laptop.press('Mara Velden, your account');
  await laptop.press('Sign out');
  await laptop.confirm('Sign out');
  await laptop.press('Sign in to sync');
  const {email, password} = await createAccount(request, 'Ruben Halvik');
  await laptop.submit({'E-mail': email, Password: password});
  await expect(laptop.button(/^Synced \d\d:\d\d$/)).toBeVisible();

  await page.getByRole('tab', {name: 'Library'}).click();
  await expect(page).toHaveURL('/library');
  await expect(laptop.button('New exercise')).toBeVisible();
  await expect(laptop.exercise('Starts')).toBeHidden();
});

test('the contact form keeps its text until it has been sent', async ({
  page,
  request,
}) => {
  const {email} = newLogin();
  const message = 'My receiver drops the link at the far bend.';
  const phone = accountOf(page);
  await page.goto('/settings/support/contact');
  await phone.field('Your e-mail').fill(email);
  await phone.field('Message').fill(message);

  await phone.panel.setOnline(false);
  await phone.press('Send message');
  await expect(phone.text('Connect and try again')).toBeVisible();
  await expectAccessible(page);
  await phone.press('Back');
  await phone.confirm('Keep editing');

  await phone.panel.setOnline(true);
  await phone.press('Send message');
  await expect(phone.heading('Message sent')).toBeVisible();
  const mails = await (await request.get(MAILBOX_PATH)).json();
  expect(mails.find(({text}) => text.includes(email)).text).toContain(message);
});
