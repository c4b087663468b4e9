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

test('a workout too long for a PDF is pointed to the CSV', async () => {
  const script = Array.from(
    {length: 20_002},
    (_, lap) => `1@${lap * 10_000}`,
  ).join(' ');
  await expect(htmlOf({}, passes(script))).rejects.toThrow(
    'A PDF holds at most 20,000 laps, and this workout has 20,001. Export it as CSV.',
  );
});
