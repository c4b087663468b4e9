import {codeIn} from '../../dev/mail/caughtMail';
import {expect, test} from './fixtures';
import {newLogin} from './support/accounts';
import {startProductionSite} from './support/productionSite';

// One worker, and so one build, for the whole file.
test.describe.configure({mode: 'default'});

let site: Awaited<ReturnType<typeof startProductionSite>>;
test.beforeAll(async () => {
  test.setTimeout(300_000);
  site = await startProductionSite();
});
test.afterAll(() => site?.stop());

test('the release opens at a deep link under its security headers, without the simulator', async ({
  page,
}) => {
  const script = page.waitForResponse(/assets\/index-.*\.js$/);
  await page.goto(`${site.url}/settings`);
  await expect(page.getByRole('button', {name: /^Time format/})).toBeVisible();
  await expect(page.getByLabel('Simulator')).toHaveCount(0);
  expect((await script).headers()).toMatchObject({
    'content-encoding': 'br',
    'cache-control': expect.stringContaining('immutable'),
  });

  // A report is printed from such a frame, which inherits the page's policy.
  await page.evaluate(() =>
    document.body.insertAdjacentHTML(
      'beforeend',
      '<iframe sandbox="allow-same-origin" srcdoc="<style>p{font-size:9px}</style><p>Report"></iframe>',
    ),
  );
  await expect(page.frameLocator('iframe').getByText('Report')).toHaveCSS(
    'font-size',
    '9px',
  );
});

test('a new user signs up with the mailed code, and the page never sees the refresh token', async ({
  page,
}) => {
  await page.goto(site.url);
  const post = (path: string, data: object) =>
    page.evaluate(
      ([url, body]) =>
        fetch(url, {
          method: 'POST',
          body,
          headers: {
            'content-type': 'application/json',
            'lapbeam-session': 'cookie',
          },
        }).then(response => response.json()),
      [path, JSON.stringify(data)],
    );
  const login = newLogin();
  const session = {
    accessToken: expect.any(String),
    user: expect.objectContaining({email: login.email}),
  };

  await post('/auth/signup', login);
  expect(
    await post('/auth/verify', {...login, code: codeIn(site.mails[0])}),
  ).toEqual(session);
  await page.reload();
  expect(await post('/auth/refresh', {})).toEqual(session);
  expect(await page.context().cookies()).toMatchObject([
    {httpOnly: true, sameSite: 'Strict'},
  ]);
});
