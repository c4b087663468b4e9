import {expect, type Page} from '@playwright/test';
import {panelOf} from './panel';
import {sessionOf} from './session';

/** What a signed-in coach does on one device. */
export function accountOf(page: Page) {
  const session = sessionOf(page);
  const panel = panelOf(page);
  const {button, press, title} = session;
  const dialog = page.getByRole('dialog');
  const field = (name: string) =>
    page.getByRole('textbox', {name, exact: true});
  const heading = (name: string) =>
    session.main.getByRole('heading', {name, exact: true});

  /** Opens a tab at its first screen, which takes a second press where another was left open. */
  async function open(name: 'Workouts' | 'Library' | 'Settings') {
    await page.getByRole('tab', {name}).click();
    await page.getByRole('tab', {name, selected: true}).click();
    await title(name).waitFor();
  }

  /** Fills the fields by their labels, and presses Enter in the last. */
  async function submit(values: Record<string, string>) {
    for (const [label, value] of Object.entries(values)) {
      await field(label).fill(value);
    }
    await page.keyboard.press('Enter');
  }

  return {
    ...{page, panel, dialog, button, press, field, heading, open, submit},
    text: (words: string | RegExp) =>
      page.getByRole('main').or(dialog).getByText(words),
    toast: (words: string) => page.getByRole('status').filter({hasText: words}),
    confirm: (name: string) =>
      dialog.getByRole('button', {name, exact: true}).click(),
    workout: (name: string) =>
      page
        .getByRole('region', {name: 'List of workouts'})
        .getByRole('button', {name}),
    exercise: (name: string) =>
      page
        .getByRole('button')
        .filter({has: page.getByText(name, {exact: true})}),

    async signIn({email, password}) {
      await page.goto('/settings');
      await press('Account, Sign in');
      await submit({'E-mail': email, Password: password});
      await button('Sync now, Up to date').waitFor();
    },
    async syncNow() {
      await open('Settings');
      await press(/^Sync now,/);
      await press('Sync now');
      await expect(page.getByText('Sync finished')).toBeVisible();
    },
    async addExercise(name: string) {
      await open('Library');
      await press('New exercise');
      await field('Name').fill(name);
      await press('Save exercise');
      await title('Library').waitFor();
    },
    async renameExercise(from: string, to: string) {
      await open('Library');
      await this.exercise(from).click();
      await field('Name').fill(to);
      await press('Save exercise');
      await title('Library').waitFor();
    },
    /** Times laps of 12.34 and 12.56, and leaves the workout open. */
    async record(name: string) {
      await panel.setMode('Manual');
      await session.open();
      await session.choose('Exercise', '400 m laps');
      await session.addAthlete('Kofi Brandel/A1');
      await session.start();
      await panel.send('A1', '1@0 1@12340 1@24900');
      await session.main.getByText('12.56').first().waitFor();
      await session.stop();
      await session.save(name);
    },
  };
}
