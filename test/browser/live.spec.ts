import {expect, expectAccessible, test} from './fixtures';
import {panelOf} from './support/panel';
import {sessionOf} from './support/session';

const NAMES = 'Ada Ben Cleo Dev Eli Fay Gus Hana Ivo Jon Kai Lea'.split(' ');
const PANEL_WIDTH = 360;

test.beforeEach(async ({page}) => {
  const session = sessionOf(page);
  await page.goto('/session');
  await panelOf(page).setMode('Manual');
  await session.addTeam(
    'Sprint squad',
    NAMES.map(name => `${name}/${name[0]}`),
  );
  await session.start();
});

test('column headings and unknown chips stay visible while the team scrolls', async ({
  page,
}) => {
  const session = sessionOf(page);
  await panelOf(page).send('X9', '1@0');

  await session.row('Lea').scrollIntoViewIfNeeded();

  await expect(session.row('Ada')).not.toBeInViewport();
  await expect(session.main.getByText('Best')).toBeInViewport();
  await expect(session.button('Assign chip X9')).toBeInViewport();
});

test('a phone in landscape shows five athletes beside the controls', async ({
  page,
}) => {
  const session = sessionOf(page);

  await page.setViewportSize({width: 844 + PANEL_WIDTH, height: 390});

  await expect(session.row('Eli')).toBeInViewport({ratio: 1});
  await expect(session.button('Stop')).toBeInViewport({ratio: 1});
  await expectAccessible(page);
});
