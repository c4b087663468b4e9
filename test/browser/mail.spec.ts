import {expect, test} from './fixtures';
import {createAccount, mailedCode} from './support/accounts';

test('a code that the app asks for shows in the panel', async ({
  page,
  request,
}) => {
  const {email} = await createAccount(request);
  await page.goto('/');
  const newest = page.locator('summary', {hasText: email}).first();
  await expect(newest).toContainText('sign-up code');

  await page.evaluate(
    body =>
      fetch('/auth/reset', {
        method: 'POST',
        body,
        headers: {'content-type': 'application/json'},
      }).then(response => response.text()),
    JSON.stringify({email}),
  );
  await expect(newest).toContainText(await mailedCode(request, email));
});
