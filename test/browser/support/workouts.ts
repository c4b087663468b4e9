import {readFile} from 'node:fs/promises';
import type {Page} from '@playwright/test';

/** The Workouts tab: the list, and the workout that is open. */
export function workoutsOf(page: Page) {
  const main = page.getByRole('main');
  const dialog = page.getByRole('dialog');
  const button = (name: string | RegExp) =>
    main.getByRole('button', {name, exact: true});
  const cards = page
    .getByRole('region', {name: 'List of workouts'})
    .getByRole('button')
    .filter({has: page.locator('h2')});
  const card = (title: string) => cards.filter({hasText: title});
  /** Presses the button of a sheet or a dialog that closes it. */
  const confirm = async (name: string | RegExp) => {
    await dialog.getByRole('button', {name}).click();
    await page.locator('[aria-modal]').waitFor({state: 'detached'});
  };

  return {
    main,
    dialog,
    button,
    confirm,
    /** Only those near the view are drawn. */
    cards,
    card,
    /** `lap('Run 2')`, `lap('Run 2, lap 3')`, or `lap('Lap 3')` where there is one run. */
    lap: (name: string) => button(new RegExp(`^${name},`)),
    showList: () => page.goto('/workouts'),
    async open(title: string) {
      await card(title).first().click();
      await button('Export CSV').waitFor();
    },
    showLapsOf: (name: string) =>
      button(new RegExp(`^(Rank \\d+|No rank yet) ${name}`)).click(),
    /** The file's lines. `choose` can set options in the sheet first. */
    async exportCsv(choose?: () => Promise<unknown>) {
      await button('Export CSV').click();
      await choose?.();
      const download = page.waitForEvent('download');
      await confirm(/^Export$/);
      const text = await readFile(await (await download).path(), 'utf8');
      return text.trim().split('\r\n');
    },
    async delete() {
      await button('Delete workout').click();
      await confirm(/^Delete$/);
    },
  };
}
