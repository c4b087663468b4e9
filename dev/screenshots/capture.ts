import {type Page, test} from '@playwright/test';
import {panelOf} from '../../test/browser/support/panel';
import {sessionOf} from '../../test/browser/support/session';
import {skipOnboarding} from '../../test/browser/support/skipOnboarding';
import {workoutsOf} from '../../test/browser/support/workouts';
import {captureScreen, writeStrip} from './images';

const PHONE = {width: 390, height: 844};
const DESKTOP = {width: 1440, height: 900};
const NOW = new Date('2027-04-22T17:00:00+01:00').getTime();

/** Two rounds of 60 m, in the order of the sample squad's chips. */
const ROUNDS_MS = [
  [7180, 7460, 7160, 7420, 7300, 7820, 8060, 7580],
  [7120, 7520, 7040, 7380, 7340, 7760, 7980, 7600],
];
const FIRST_CHIP_NUMBER = 1001;
const START_INTERVAL_MS = 20_000;

async function recordSprints(page: Page): Promise<void> {
  const [panel, session] = [panelOf(page), sessionOf(page)];
  await session.start();
  let startMs = 0;
  for (const timesMs of ROUNDS_MS) {
    for (const [index, timeMs] of timesMs.entries()) {
      startMs += START_INTERVAL_MS;
      await page.clock.setSystemTime(NOW + startMs + timeMs);
      await panel.send(
        `C-${FIRST_CHIP_NUMBER + index}`,
        `1@${startMs} 2@${startMs + timeMs}`,
      );
    }
  }
}

test('write docs/images', async ({page, context}) => {
  const [panel, session, workouts] = [
    panelOf(page),
    sessionOf(page),
    workoutsOf(page),
  ];
  await skipOnboarding(context);
  await page.clock.setSystemTime(NOW);
  await page.goto('/workouts');
  await panel.setMode('Manual');
  await panel.loadSampleSeason();

  const calendar = await captureScreen(page, PHONE, 'light');
  await workouts.open('Yesterday');
  const detail = await captureScreen(page, PHONE, 'dark');
  const wideWindow = await captureScreen(page, DESKTOP, 'light');

  await page.getByRole('tab', {name: 'Library'}).click();
  await session.press(/^100 m with splits/);
  const editor = await captureScreen(page, PHONE, 'light');
  await session.press('Back');
  await page.getByRole('radio', {name: 'Athletes'}).click();
  await page.getByRole('searchbox').fill('Mara Velden');
  await session.press('Progress of Mara Velden');
  const progress = await captureScreen(page, PHONE, 'light');

  await session.open();
  await session.choose('Exercise', '60 m sprint');
  await session.choose('Team', 'Sprint squad');
  const newSession = await captureScreen(page, PHONE, 'light');
  await recordSprints(page);
  const live = await captureScreen(page, PHONE, 'light');
  await session.press('Full screen');
  const fullScreen = await captureScreen(page, PHONE, 'dark');

  await writeStrip(page, 'phones', [live, fullScreen, calendar, detail]);
  await writeStrip(page, 'wide-window', [wideWindow]);
  await writeStrip(page, 'guide', [newSession, editor, progress]);
});
