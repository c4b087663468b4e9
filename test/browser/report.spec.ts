import {expect, test} from '@playwright/test';
import type {Page} from '@playwright/test';
import {extractText} from 'unpdf';
import {DEFAULT_SETTINGS} from '../../domain/model';
import type {Detection, Workout} from '../../domain/model';
import {exportPdf} from '../../src/services/export';
import {anAthlete, aWorkout, passes, rosterOf} from '../support/builders';
import {createTestFiles} from '../support/standIns';

/** The text of each page of the report, as a PDF reader finds it. */
async function printed(page: Page, workout: Workout, detections: Detection[]) {
  const files = createTestFiles();
  await exportPdf(files, {workout, detections, units: DEFAULT_SETTINGS});
  await page.setContent(files.sentPdfs[0].html);
  const {text} = await extractText(
    new Uint8Array(await page.pdf({preferCSSPageSize: true})),
  );
  return text.map(words => words.normalize('NFKC').replace(/\s+/g, ' '));
}

test('one athlete’s PDF has the summary, the chart and the laps on one page', async ({
  page,
}) => {
  const pages = await printed(
    page,
    aWorkout({note: 'Head wind'}),
    passes('1@0 1@12340 1@24900'),
  );
  expect(pages).toHaveLength(1);
  for (const words of [
    'Speed day',
    'Mara Velden · 100 m laps · Track and field · Thu 22 Apr 2027, 16:30',
    '12.34 Best 12.56 Slowest 12.46 Average 8.10 Top m/s',
    'Speed per lap',
    'Mara Velden 1 12.34 12.34 100 8.10 Mara Velden 2 12.56 24.90 100 7.96',
    'Head wind',
  ]) {
    expect(pages[0]).toContain(words);
  }
});

test('a full team’s PDF has every rank and lap, and a header on each page', async ({
  page,
}) => {
  const unusual = ['<img src=x>', '山田 太郎', 'ليلى الحسن', 'W'.repeat(60)];
  const athletes = Array.from({length: 50}, (_, place) =>
    anAthlete({
      name: unusual[place] ?? `Runner ${place + 1}`,
      chipId: `C${place}`,
    }),
  );
  const detections = athletes.flatMap((_, place) =>
    passes(
      [0, 1, 2, 3].map(lap => `1@${lap * (10 + place) * 1000}`).join(' '),
      {chipId: `C${place}`},
    ),
  );
  const pages = await printed(
    page,
    aWorkout({roster: rosterOf(athletes).reverse()}),
    detections,
  );
  const text = pages.join(' ');

  expect(pages.length).toBeGreaterThan(4);
  for (const later of pages.slice(1)) {
    expect(later).toMatch(/(Standings|Laps)(, continued)? Athlete Lap/);
  }
  expect(text).toContain('<img src=x> 1 10.00 10.00 100 10.00');
  for (let rank = unusual.length + 1; rank <= athletes.length; rank++) {
    const lap = `${rank + 9}.00`;
    expect(text).toContain(
      `${rank} Runner ${rank} 3 ${lap} ${lap} ${lap} +${rank - 1}.00`,
    );
    expect(text).toContain(`Runner ${rank} 3 ${lap} ${3 * (rank + 9)}.00 100`);
  }
  // Read from the page, since which letters reach a PDF depends on the fonts that are installed.
  for (const name of unusual) {
    await expect(page.locator('th bdi', {hasText: name})).toHaveCount(4);
  }
});
