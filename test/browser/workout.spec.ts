import {expect, expectAccessible, test} from './fixtures';
import {panelOf} from './support/panel';
import {sessionOf} from './support/session';
import {workoutsOf} from './support/workouts';

/** Times 100 m sprints, given as passes by `Name/chip`, and leaves the workout open. */
async function record(
  page,
  athletes: Record<string, string>,
  unknownChips: Record<string, string> = {},
) {
  const session = sessionOf(page);
  const names = Object.keys(athletes);
  await page.goto('/session');
  await panelOf(page).setMode('Manual');
  await (names.length > 1
    ? session.addTeam('Squad', names)
    : session.addAthlete(names[0]));
  await session.start();
  for (const [name, script] of Object.entries({...athletes, ...unknownChips})) {
    await panelOf(page).send(name.split('/').at(-1)!, script);
  }
  await session.stop();
  await session.save('Speed day');
  return workoutsOf(page);
}

const back = page =>
  page.getByRole('button', {name: 'Back', exact: true}).click();

test('acceptance check 7: a team’s card shows the three lowest best times in order', async ({
  page,
}) => {
  const {card, lap, showLapsOf} = await record(page, {
    'Ada/A': '1@0 2@12900',
    'Ben/B': '1@20000 2@32100 1@40000 2@52000',
    'Cleo/C': '1@60000 2@73500',
    'Dev/D': '1@80000 2@91800',
    'Eli/E': '1@100000 2@112400',
  });
  await showLapsOf('Ben');
  await expect(lap('Run 2')).toHaveAccessibleName(/12\.00, 8\.33 m\/s.*Best/);
  await back(page);
  await back(page);
  await expect(card('Speed day')).toHaveText(/1Dev11\.802Ben12\.003Eli12\.40$/);
});

test('acceptance check 9: the CSV has a header and one row for each lap', async ({
  page,
}) => {
  const {exportCsv, dialog} = await record(page, {
    'Mara/A': '1@0 2@12500 1@60000 2@72340',
  });
  expect(await exportCsv()).toEqual([
    'Athlete,Lap,Lap time (s),Split (s),Rest (s),Distance (m),Speed (m/s),HR (bpm)',
    'Mara,1,12.50,12.50,,100,8.00,',
    'Mara,2,12.34,12.34,47.50,100,8.10,',
  ]);

  const withCommas = await exportCsv(() =>
    dialog.getByRole('radio', {name: 'Comma'}).click(),
  );
  expect(withCommas[1]).toBe('Mara;1;12,50;12,50;;100;8,00;');
  await page.reload();
  expect(await exportCsv()).toEqual(withCommas);
});

test('the PDF button prints the report alone, under the workout’s file name', async ({
  page,
}) => {
  const {button} = await record(page, {'Mara/A': '1@0 2@12500'});
  await page.evaluate(() =>
    document.addEventListener(
      'load',
      ({target: frame}) =>
        frame.contentWindow?.addEventListener('beforeprint', () => {
          window.printJob = {
            fileName: document.title,
            text: frame.contentDocument.body.textContent,
          };
        }),
      {capture: true},
    ),
  );

  await button('Export PDF').click();

  await expect
    .poll(() => page.evaluate(() => window.printJob))
    .toEqual({
      fileName: expect.stringMatching(/^\d{4}-\d\d-\d\d \d{4} Speed day$/),
      text: expect.stringContaining('12.50 Best'),
    });
  await expect(page).toHaveTitle('Workout · Lapbeam');
});

test('a typed note outlives a change to the side-by-side layout', async ({
  page,
}) => {
  const {main, button, dialog, confirm} = await record(page, {
    'Mara/A': '1@0 2@12500',
  });
  await button('Edit name and note').click();
  await dialog.getByRole('textbox', {name: 'Note'}).fill('Head wind');

  await page.setViewportSize({width: 1400, height: 844});
  await page.getByText('Sign in to sync').last().waitFor({state: 'attached'});
  await confirm('Save');

  await expect(main.getByRole('region', {name: 'Open workout'})).toContainText(
    'Head wind',
  );
});

test('the browser’s Back asks before dropping a typed note', async ({page}) => {
  const {button} = await record(page, {'Mara/A': '1@0 2@12500'});
  await back(page);
  await workoutsOf(page).open('Speed day');
  await button('Edit name and note').click();
  const noteInput = page.getByRole('textbox', {name: 'Note'});
  await noteInput.fill('Head wind');

  await page.goBack();
  await page.getByRole('button', {name: 'Keep editing'}).click();

  await expect(noteInput).toHaveValue('Head wind');
  await expect(page).toHaveURL(/\/workouts\/./);
});

test('the PDF report has a layout in print media only', async ({page}) => {
  const {button} = await record(page, {'Mara/A': '1@0 2@12500'});
  const reportBody = page.frameLocator('#printed-report').locator('body');

  await button('Export PDF').click();

  await expect(reportBody).toHaveCSS('display', 'none');
  await page.emulateMedia({media: 'print'});
  await expect(reportBody).toHaveCSS('display', 'block');
});

test('corrections after the fact reach the card and the CSV, and each can be undone', async ({
  page,
}) => {
  const {main, dialog, button, confirm, card, lap, open, exportCsv} =
    await record(
      page,
      {
        'Mara/A':
          '1@0 2@12500 1@60000 2@64000 1@120000 2@132700 1@180000 2@191900',
      },
      {X9: '1@200000 2@212200'},
    );
  const times = async () =>
    (await exportCsv())
      .slice(1)
      .map(line => line.split(',').slice(0, 3).join(' '));

  await expect(lap('Run 2')).toHaveAccessibleName(/4\.00.*Check this/);
  await lap('Run 1').click();
  await confirm('Exclude this run');
  await expect(lap('Run 1')).toHaveAccessibleName(/Excluded/);
  await page.getByRole('button', {name: 'Undo', exact: true}).click();
  await lap('Run 2').click();
  await confirm('Exclude this run');

  await button('Assign chip X9').click();
  await dialog.getByRole('searchbox').fill('Kofi');
  await confirm('Add Kofi');
  await workoutsOf(page).showLapsOf('Mara');
  await lap('Run 4').click();
  await dialog.getByRole('button', {name: 'Give this run'}).click();
  await confirm('Kofi');
  expect(await times()).toEqual([
    'Kofi 1 11.90',
    'Kofi 2 12.20',
    'Mara 1 12.50',
    'Mara 3 12.70',
  ]);
  await page.goto('/workouts');
  await expect(card('Speed day')).toHaveText(/1Kofi11\.902Mara12\.50$/);

  await open('Speed day');
  await button('Undo: Chip X9 assigned to Kofi').click();
  await button('Undo: Run given to Kofi').click();
  await button('Hide chip X9').click();
  await expect(main.getByText('Unknown chip')).toBeHidden();
  await expectAccessible(page);
  await back(page);
  await expect(card('Speed day')).toHaveText(
    /11\.90Best12\.70Slowest12\.36Average$/,
  );
});
