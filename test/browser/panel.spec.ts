import {expect, expectAccessible, test} from './fixtures';
import {panelOf} from './support/panel';

test('the simulator keeps clear of the app, and keeps its switches across a reload', async ({
  page,
}) => {
  const panel = panelOf(page);
  const app = page.locator('#app');
  await page.goto('/');
  await panel.setMode('Manual');
  await panel.send('A1', '300@0');
  await expect(panel.root).toContainText('a whole number from 0 to 255');
  await panel.send('a1', '1@12340');
  await expect(panel.root).toContainText('Sent A1 at transmitter 1, tMs 12340');
  await panel.dropLink();
  await panel.setOnline(false);
  await panel.loadSampleSeason();
  await expectAccessible(page, {rootSelector: '#panel'});

  await page.reload();
  await expect(page.getByRole('radio', {name: 'Manual'})).toBeChecked();
  await expect(page.getByRole('switch', {name: 'Network'})).not.toBeChecked();
  await panel.restoreLink();

  expect(await app.boundingBox()).toMatchObject({x: 0, width: 400});
  expect(await panel.root.boundingBox()).toMatchObject({x: 400, width: 360});
  await panel.fold();
  expect(await app.boundingBox()).toMatchObject({width: 716});
  await panel.unfold();

  await page.setViewportSize({width: 390, height: 844});
  expect(await app.boundingBox()).toEqual({
    x: 0,
    y: 0,
    width: 390,
    height: 844,
  });
  expect(await panel.root.boundingBox()).toMatchObject({y: 844});
  await panel.setOnline(true);
});
