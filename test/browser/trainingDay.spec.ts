import type {Page} from '@playwright/test';
import {expect, test} from './fixtures';
import {accountOf} from './support/account';
import {createAccount} from './support/accounts';
import {libraryOf} from './support/library';
import {panelOf} from './support/panel';
import {sessionOf} from './support/session';
import {workoutsOf} from './support/workouts';

const WORKOUT_NAME = 'Speed day';
const ATHLETES = [
  'Ada/A',
  'Ben/B',
  'Cleo/C',
  'Dev/D',
  'Eli/E',
  'Fay',
  'Gus',
  'Hana',
];

// Times round half up to 0.02 s, so 7,510 and 7,529 ms tie. Speeds use the raw times.
const EXPECTED_TOP_THREE = /1Gus7\.402Ada7\.522Cleo7\.52$/;
const EXPECTED_CSV_ROWS = [
  'Ada,1,7.52,7.52,,60,7.99,',
  'Ben,1,7.84,7.84,,60,7.66,',
  'Ben,2,7.70,7.70,292.18,60,7.79,',
  'Cleo,2,7.52,7.52,242.00,60,7.97,',
  'Dev,1,8.04,8.04,,60,7.45,',
  'Dev,2,7.96,7.96,291.96,60,7.55,',
  'Fay,1,7.66,7.66,,60,7.83,',
  'Gus,1,7.40,7.40,,60,8.11,',
  'Hana,1,8.20,8.20,,60,7.32,',
];
const EXPECTED_RANKING = [
  /^1Gus.*7\.40/,
  /^2Ada.*7\.52/,
  /^2Cleo.*7\.52/,
  /^4Fay.*7\.66/,
  /^5Ben.*7\.70/,
  /^6Dev.*7\.96/,
  /^7Hana.*8\.20/,
];

const getRankedRows = (page: Page) =>
  page.getByRole('main').getByRole('button', {name: /^Rank \d/});

async function expectSavedResults(page: Page) {
  const [account, workouts, library] = [
    accountOf(page),
    workoutsOf(page),
    libraryOf(page),
  ];

  await test.step('the card shows the top three', async () => {
    await account.open('Workouts');
    await expect(workouts.card(WORKOUT_NAME)).toHaveText(EXPECTED_TOP_THREE);
  });

  await test.step('the CSV has a row for each run that counts', async () => {
    await workouts.open(WORKOUT_NAME);
    const [, ...rows] = await workouts.exportCsv();
    expect(rows.sort()).toEqual(EXPECTED_CSV_ROWS);
    await library.back();
  });

  await test.step('the leaderboard ranks the seven who ran', async () => {
    await account.open('Library');
    await library.press('Leaderboard of 60 m sprint');
    await expect(getRankedRows(page)).toHaveText(EXPECTED_RANKING);
  });

  await test.step('Ben’s personal best is his own run, not the one by Gus', async () => {
    await library.back();
    await library.pick('Athletes');
    await library.press('Progress of Ben');
    await expect(library.main).toContainText('7.70Personal best');
  });
}

test('a coach corrects a training day, and every screen and device shows the same results', async ({
  page,
  request,
  newDevice,
}) => {
  test.slow();
  const [panel, session, account] = [
    panelOf(page),
    sessionOf(page),
    accountOf(page),
  ];
  const login = await createAccount(request);
  await account.signIn(login);
  await panel.setMode('Manual');

  await test.step('8 athletes share 5 chips; Eli is absent and Hana is late', async () => {
    await session.open();
    await session.choose('Exercise', '60 m sprint');
    await session.addTeam('Sprint squad', ATHLETES);
    await session.untick('Eli', 'Hana');
    await session.start();
    await expect(session.main).toContainText('60 m sprint · 6 athletes');
  });

  await test.step('a bounce at Ada’s start does not shorten her time', async () => {
    await panel.send('A', '1@0 1@400 2@7510');
    await expect(session.row('Ada')).toContainText('7.52');
  });

  await test.step('Ben and Dev run', async () => {
    await panel.send('B', '1@10000 2@17830');
    await panel.send('D', '1@20000 2@28049');
  });

  await test.step('Cleo’s finish is missed, so the time of her walk back is excluded', async () => {
    await panel.send('C', '1@40000 2@58000');
    await expect(session.row('Cleo')).toContainText('18.00');
    await session.excludeRun('Cleo', 1);
    await expect(session.row('Cleo')).not.toContainText('18.00');
  });

  await test.step('Fay runs with Eli’s chip, which is assigned to her afterwards', async () => {
    await panel.send('E', '1@80000 2@87660');
    await session.assign('E', 'Fay');
    await expect(session.row('Fay')).toContainText('7.66');
  });

  await test.step('another club’s chip is hidden', async () => {
    await panel.send('X9', '1@100000 2@106900');
    await session.press('Hide chip X9');
    await expect(session.main).not.toContainText('Unknown chip');
  });

  await test.step('Hana arrives and takes over Ada’s chip', async () => {
    await session.addLatecomer('Hana');
    await session.handOver('A', 'Ada', 'Hana');
    await panel.send('A', '1@200000 2@208200');
    await expect(session.row('Hana')).toContainText('8.20');
    await expect(session.row('Ada')).toContainText('7.52');
  });

  await test.step('Gus runs under Ben’s name, and is given the run', async () => {
    await panel.send('B', '1@220000 2@227400');
    await expect(session.row('Ben')).toContainText('7.40');
    await session.giveRun('Ben', 2, 'Gus');
    await expect(session.row('Gus')).toContainText('7.40');
    await expect(session.row('Ben')).toContainText('7.84');
  });

  await test.step('three runs made while the link is down arrive on reconnection', async () => {
    await panel.dropLink();
    await expect(session.button('Reconnect')).toBeVisible();
    await panel.send('C', '1@300000 2@307529');
    await panel.send('B', '1@310000 2@317700');
    await panel.send('D', '1@320000 2@327950');
    await panel.restoreLink();
    await expect(getRankedRows(page)).toHaveText(EXPECTED_RANKING);
  });

  await test.step('the workout is saved', async () => {
    await session.stop();
    await expect(session.main).toContainText('9 runs');
    await session.save(WORKOUT_NAME);
    await page.goto('/settings');
    await account.syncNow();
  });

  await test.step('on the coach’s device', () => expectSavedResults(page));

  await test.step('on a second device', async () => {
    const secondPage = await newDevice();
    await accountOf(secondPage).signIn(login);
    await expectSavedResults(secondPage);
  });
});
