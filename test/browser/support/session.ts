import type {Page} from '@playwright/test';

/** `'Mara Velden/A1'`: a name and, unless they have none, a chip. */
const nameAndChip = (athlete: string) => {
  const [name = '', chipId = ''] = athlete.split('/');
  return {name, chipId};
};

/** The Session tab: New session, Live, full screen and the summary. */
export function sessionOf(page: Page) {
  const button = (name: string | RegExp) =>
    page.getByRole('button', {name, exact: true});
  const press = (name: string | RegExp) => button(name).click();
  const field = (name: string) =>
    page.getByRole('dialog').getByRole('textbox', {name, exact: true});
  const title = (name: string) =>
    page.getByRole('heading', {name, level: 1, exact: true});
  const time = (name: 'Athlete' | 'Team') =>
    page.getByRole('radio', {name, exact: true}).click();
  const closed = () =>
    page.locator('[aria-modal]').waitFor({state: 'detached'});
  const main = page.getByRole('main');
  const openRun = async (name: string, runNumber: number) => {
    await main.getByRole('button', {name}).click();
    await press(new RegExp(`^Run ${runNumber},`));
  };
  /** Waits for the sheet by its title, because the previous sheet may still be closing. */
  const pickAthlete = async (sheetTitle: string, name: string) => {
    await page
      .getByRole('dialog', {name: sheetTitle})
      .getByRole('button', {name})
      .click();
    await closed();
  };

  return {
    main,
    button,
    press,
    title,
    startButton: button('Start session'),
    /** An athlete's row on a team's Live. */
    row: (name: string) => main.getByRole('button', {name}),
    tiles: page.getByRole('list', {name: 'Tiles'}).getByRole('listitem'),

    open: () => page.getByRole('tab', {name: 'Session'}).click(),
    /** `choose('Exercise', '400 m laps')` */
    async choose(
      name: 'Sport' | 'Exercise' | 'Athlete' | 'Team',
      option: string,
    ) {
      if (name === 'Athlete' || name === 'Team') {
        await time(name);
      }
      await page.getByRole('combobox', {name, exact: true}).click();
      await page.getByRole('option', {name: option}).first().click();
    },
    async addAthlete(athlete: string) {
      const {name, chipId} = nameAndChip(athlete);
      await time('Athlete');
      await press('Add an athlete');
      await field('Name').fill(name);
      await field('Chip ID').fill(chipId);
      await press('Save athlete');
      await closed();
    },
    async addTeam(teamName: string, athletes: string[]) {
      await time('Team');
      await press('Add a team');
      await field('Team name').fill(teamName);
      for (const {name, chipId} of athletes.map(nameAndChip)) {
        await field('Find or add athlete').fill(name);
        await field('Chip ID').fill(chipId);
        await field('Chip ID').press('Enter');
      }
      await press('Save team');
      await closed();
    },
    async untick(...names: string[]) {
      await press(/^Who is here/);
      for (const name of names) {
        await page.getByRole('checkbox', {name}).click();
      }
      await press(/^Done/);
      await closed();
    },
    async start() {
      await press('Start session');
      await title('Live').waitFor();
    },

    async assign(chipId: string, name: string) {
      await press(`Assign chip ${chipId}`);
      await pickAthlete(`Who wears chip ${chipId}?`, name);
    },
    async addLatecomer(name: string) {
      await press('More');
      await press(/^Add a latecomer/);
      await pickAthlete('Add a latecomer', name);
    },
    async handOver(chipId: string, from: string, to: string) {
      await main.getByRole('button', {name: from}).click();
      await press(`Hand chip ${chipId} to ${to}`);
      await closed();
    },
    async excludeRun(name: string, runNumber: number) {
      await openRun(name, runNumber);
      await press(/^Exclude this run/);
      await closed();
    },
    async giveRun(from: string, runNumber: number, to: string) {
      await openRun(from, runNumber);
      await press(/^Give this run to another athlete/);
      await pickAthlete('Whose run was it?', to);
    },
    async stop() {
      await press('Stop');
      await press(/^Stop (session|anyway)$/);
      await title('Summary').waitFor();
    },
    /** From the summary to Workout detail. */
    async save(name?: string) {
      if (name) {
        await page.getByRole('textbox', {name: 'Workout name'}).fill(name);
      }
      await press('Save workout');
      await page.waitForURL(/\/workouts/);
    },
  };
}
