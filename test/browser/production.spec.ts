import {codeIn} from '../../dev/mail/caughtMail';
import {expect, test} from './fixtures';
import {newLogin} from './support/accounts';
import {
  buildRelease,
  RELEASE_SERVER_PATH,
  startBuiltServer,
} from './support/productionSite';

// One worker, and so one build, for the whole file.
test.describe.configure({mode: 'default'});
test.use({firstLaunch: true});

let site: Awaited<ReturnType<typeof startBuiltServer>>;
test.beforeAll(async () => {
  test.setTimeout(300_000);
  buildRelease();
  site = await startBuiltServer(RELEASE_SERVER_PATH);
});
test.afterAll(() => site?.stop());

const press = (page, name) =>
  page.getByRole('button', {name, exact: true}).click();

async function visit(page) {
  await page.goto(`${site.url}/workouts`);
  await expect
    .poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state))
    .toBe('activated');
}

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
  context,
}) => {
  const {displayName, email, password} = newLogin();
  const fill = (label, text) =>
    page.getByLabel(label).and(page.locator('input:visible')).fill(text);
  await page.goto(site.url);
  for (const name of [
    'Next',
    'Next',
    'Next',
    'Get started',
    'Create an account',
  ]) {
    await press(page, name);
  }
  await fill('Your name', displayName);
  await fill('E-mail', email);
  await fill('Password', password);
  await press(page, 'Create account');
  await expect(page).toHaveURL(/sign-up\/code/);
  await fill('Code', codeIn(site.mails[0]));
  await press(page, 'Finish signing up');
  await expect(page).toHaveTitle('Workouts · Lapbeam');

  const refresh = page.waitForResponse(/auth\/refresh/);
  await page.goto(`${site.url}/settings`);
  await expect(page.getByText(email)).toBeVisible();
  expect(await (await refresh).json()).toEqual({
    accessToken: expect.any(String),
    user: expect.objectContaining({email}),
  });
  expect(await context.cookies()).toMatchObject([
    {httpOnly: true, sameSite: 'Strict'},
  ]);
});

test('after one visit the app opens offline, where a second tab can take over', async ({
  page,
  context,
}) => {
  await visit(page);
  await context.setOffline(true);
  await page.getByRole('tab', {name: 'Library'}).click();
  await expect(page).toHaveTitle('Library · Lapbeam');

  const second = await context.newPage();
  await second.goto(`${site.url}/settings/support`);
  await press(second, 'Use Lapbeam here');
  await expect(second).toHaveTitle('Support · Lapbeam');
  await expect(page.getByText('Moved to another tab')).toBeVisible();
});

test('the app can be installed, an update waits for the open tab, and the API is left alone', async ({
  page,
  context,
}) => {
  await visit(page);
  const devTools = await context.newCDPSession(page);
  const {errors, data} = await devTools.send('Page.getAppManifest');
  expect(errors).toEqual([]);
  expect(JSON.parse(data!)).toMatchObject({
    name: 'Lapbeam',
    display: 'standalone',
  });

  // A worker at another address counts as a new version.
  await page.evaluate(() => navigator.serviceWorker.register('/sw.js?next'));
  const workers = () =>
    page.evaluate(async () => {
      const {active, waiting} = await navigator.serviceWorker.ready;
      return [active?.scriptURL, waiting?.scriptURL];
    });
  const oldAndNew = [`${site.url}/sw.js`, `${site.url}/sw.js?next`];
  await expect.poll(workers).toEqual(oldAndNew);
  await page.getByRole('tab', {name: 'Settings'}).click();
  await expect(page).toHaveTitle('Settings · Lapbeam');
  expect(await workers()).toEqual(oldAndNew);

  const health = await page.goto(`${site.url}/health`);
  expect(health!.headers()['content-type']).toContain('json');
});

test('a browser without Bluetooth says so on the Session tab', async ({
  page,
}) => {
  await page.addInitScript(() =>
    Reflect.deleteProperty(Navigator.prototype, 'bluetooth'),
  );
  await page.goto(`${site.url}/session`);
  await expect(page.getByText('Bluetooth is not available here')).toBeVisible();
  await expect(
    page.getByRole('button', {name: 'Start session'}),
  ).toBeDisabled();
});
