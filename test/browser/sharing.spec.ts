import {expect, expectAccessible, test as base} from './fixtures';
import {accountOf} from './support/account';
import {createAccount} from './support/accounts';

type Coach = ReturnType<typeof accountOf> & {email: string};

async function coach(page, request, name: string): Promise<Coach> {
  const login = await createAccount(request, name);
  const device = accountOf(page);
  await device.signIn(login);
  return {...device, email: login.email};
}

const test = base.extend<{mara: Coach; ruben: Coach}>({
  mara: async ({page, request}, provide) =>
    provide(await coach(page, request, 'Mara Velden')),
  ruben: async ({newDevice, request}, provide) =>
    provide(await coach(await newDevice(), request, 'Ruben Halvik')),
});

async function share(sender: Coach, email: string) {
  await sender.press('Share');
  await sender.submit({'Their e-mail': email});
  await sender.page.locator('[aria-modal]').waitFor({state: 'detached'});
  await expect(sender.toast('it is in their inbox')).toBeVisible();
}

test('acceptance check 10: an accepted exercise joins the library, and editing it leaves the sender’s unchanged', async ({
  mara,
  ruben,
}) => {
  await mara.addExercise('Block starts');
  await mara.exercise('Block starts').click();
  await share(mara, ruben.email.toUpperCase());

  await ruben.page.reload();
  await ruben.page.getByRole('tab', {name: 'Library, 1 new'}).click();
  await ruben.press(/^Shared inbox 1 exercise waiting/);
  await expect(ruben.text('From Mara Velden')).toBeVisible();
  await ruben.press('Accept Block starts');
  await expect(ruben.heading('Nothing waiting')).toBeVisible();

  await ruben.renameExercise('Block starts', 'Club starts');
  await ruben.syncNow();
  await mara.press('Back');
  await mara.syncNow();
  await mara.open('Library');
  await expect(mara.exercise('Block starts')).toBeVisible();
  await expect(mara.exercise('Club starts')).toBeHidden();
});

test('without an account, Share is disabled with the reason', async ({
  page,
}) => {
  const guest = accountOf(page);
  await page.goto('/library');
  await guest.addExercise('Block starts');
  await guest.exercise('Block starts').click();
  await expect(guest.button('Share')).toBeDisabled();
  await expect(guest.text('To share, sign in under Settings.')).toBeVisible();
});

test('a shared workout opens with its laps, and a dismissed one leaves nothing', async ({
  mara,
  ruben,
}) => {
  await mara.record('Hill repeats');
  await mara.press('Share');
  await expect(mara.dialog.getByRole('switch')).not.toBeChecked();
  await mara.submit({'Their e-mail': 'ruben'});
  await expect(mara.text(/^Enter an address like/)).toBeVisible();
  await expectAccessible(mara.page);
  await mara.confirm('Cancel');

  await share(mara, ruben.email);
  await ruben.open('Library');
  await ruben.press(/^Shared inbox/);
  await expect(ruben.text('12.34')).toBeVisible();
  await ruben.press('Dismiss Hill repeats');
  await ruben.confirm('Dismiss');
  await expect(ruben.heading('Nothing waiting')).toBeVisible();

  await share(mara, ruben.email);
  await ruben.page.reload();
  await ruben.press('Accept Hill repeats');
  await ruben.press('Open');
  await expect(ruben.button(/lap 2.*12\.56/i)).toBeVisible();
  await ruben.press('Back');
  await expect(ruben.workout('Hill repeats')).toHaveCount(1);
});
