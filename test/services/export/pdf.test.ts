import {DEFAULT_SETTINGS} from '../../../domain/model';
import type {Detection, Workout} from '../../../domain/model';
import {exportPdf} from '../../../src/services/export';
import {
  anAthlete,
  aPlan,
  aWorkout,
  passes,
  rosterOf,
} from '../../support/builders';
import {createTestFiles} from '../../support/standIns';

async function htmlOf(
  changes: Partial<Workout>,
  detections: Detection[],
): Promise<string> {
  const files = createTestFiles();
  await exportPdf(files, {
    workout: aWorkout(changes),
    detections,
    units: DEFAULT_SETTINGS,
  });
  return files.sentPdfs[0].html;
}

test('nothing that a user typed becomes markup', async () => {
  const name = '<img src=x>';
  const html = await htmlOf(
    {
      title: name,
      note: name,
      teamName: name,
      exercise: aPlan({name}),
      roster: rosterOf([anAthlete({name}), anAthlete({chipId: 'B2'})]),
    },
    passes('1@0 1@12340'),
  );
  expect(html).toContain('&lt;img src=x&gt;');
  expect(html).not.toContain('<img');
});

test('a workout without laps says so', async () => {
  const html = await htmlOf({}, []);
  expect(html).toContain('No lap of this workout has a time that counts.');
  expect(html).not.toMatch(/NaN|Infinity|undefined|<table/);
});

test('a workout with unreadable passes warns that laps are missing', async () => {
  const html = await htmlOf({detectionCount: 5}, passes('1@0 1@12340'));
  expect(html).toContain('Up to 3 passes could not be read');
});

test('a workout with all of its passes has no warning', async () => {
  const html = await htmlOf({detectionCount: 2}, passes('1@0 1@12340'));
  expect(html).not.toContain('could not be read');
});

const createLapDetections = (lapCount: number) =>
  passes(
    Array.from({length: lapCount + 1}, (_, lap) => `1@${lap * 10_000}`).join(
      ' ',
    ),
  );

test('a PDF includes the last of 20,000 laps', async () => {
  const html = await htmlOf({}, createLapDetections(20_000));
  expect(/>20,?000<\/td>/.test(html)).toBe(true);
});

test('a workout too long for a PDF is pointed to the CSV', async () => {
  await expect(htmlOf({}, createLapDetections(20_001))).rejects.toThrow(
    'A PDF holds at most 20,000 laps, and this workout has 20,001. Export it as CSV.',
  );
});
