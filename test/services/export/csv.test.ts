import Papa from 'papaparse';
import {DEFAULT_SETTINGS} from '../../../domain/model';
import type {Workout} from '../../../domain/model';
import {exportCsv} from '../../../src/services/export';
import type {CsvRequest} from '../../../src/services/export';
import {decimalMarkOf} from '../../../src/services/export/decimalMark';
import {
  anAthlete,
  aPlan,
  aWorkout,
  course,
  passes,
  rosterOf,
} from '../../support/builders';
import {createTestFiles} from '../../support/standIns';

async function exported(
  changes: Partial<Workout> = {},
  request: Partial<CsvRequest> = {},
) {
  const files = createTestFiles();
  const detections = passes('1@0 1@12340 1@24900').map(pass => ({
    ...pass,
    hr: 150 + pass.seq,
  }));
  await exportCsv(files, {
    workout: aWorkout(changes),
    detections,
    units: DEFAULT_SETTINGS,
    decimalMark: '.',
    ...request,
  });
  const [{name, text}] = files.sentTexts;
  return {name, text, lines: text.trim().split('\r\n')};
}

test('the file has a byte order mark, a header with units and a row a lap', async () => {
  expect((await exported()).text).toBe(
    '\ufeffAthlete,Lap,Lap time (s),Split (s),Rest (s),Distance (m),Speed (m/s),HR (bpm)\r\n' +
      'Mara Velden,1,12.34,12.34,,100,8.10,151\r\n' +
      'Mara Velden,2,12.56,24.90,,100,7.96,152\r\n',
  );
});

test('unfinished and excluded laps have no row, and the others keep their numbers', async () => {
  const detections = passes(
    '1@0 2@3000 1@60000 2@63100 3@67000 1@100000 3@105000 1@200000 3@207500',
  );
  const {lines} = await exported(
    {
      exercise: aPlan({segments: course('1→2→3', 20, 40)}),
      corrections: [{kind: 'excludeLap', pass: detections[6]}],
    },
    {detections, intermediates: true},
  );
  expect(lines).toEqual([
    expect.stringContaining(
      'HR (bpm),Intermediate 1 (s),Speed 1 (m/s),Intermediate 2 (s),Speed 2 (m/s)',
    ),
    'Mara Velden,2,7.00,7.00,57.00,60,8.57,,3.10,6.45,3.90,10.26',
    'Mara Velden,4,7.50,7.50,95.00,60,8.00,,,,,',
  ]);
});

test('figures are in the user’s units, and a pace cannot be taken for hours and minutes', async () => {
  const {lines} = await exported(
    {},
    {units: {timeFormat: 'mm:ss.hh', distanceUnit: 'km', speedUnit: 'min/km'}},
  );
  expect(lines.slice(0, 2)).toEqual([
    'Athlete,Lap,Lap time (min:s),Split (min:s),Rest (min:s),Distance (km),Speed (min/km),HR (bpm)',
    'Mara Velden,1,00:12.34,00:12.34,,0.1,0:02:03,151',
  ]);
});

test('decimal commas come with semicolons, and leave names alone', async () => {
  const {lines} = await exported(
    {roster: rosterOf([anAthlete({name: 'M. Velden'})])},
    {decimalMark: ','},
  );
  expect(lines[1]).toBe('M. Velden;1;12,34;12,34;;100;8,10;151');
});

test('the locale decides the decimal mark until the user does', async () => {
  expect(['en-GB', 'ja-JP', 'de-DE', 'fr-FR'].map(decimalMarkOf)).toEqual([
    '.',
    '.',
    ',',
    ',',
  ]);
  expect(await exported({}, {decimalMark: null})).toEqual(
    await exported({}, {decimalMark: decimalMarkOf()}),
  );
});

test.each([
  ['=SUM(A1)', `"'=SUM(A1)"`],
  ['+44 Ada', `"'+44 Ada"`],
  ['-1+1', `"'-1+1"`],
  ['@Ada', `"'@Ada"`],
  ['Ada;=1+1', '"Ada;=1+1"'],
  ['Brook, "Ada"', '"Brook, ""Ada"""'],
  ['山田 太郎', '山田 太郎'],
])('the name %s stays one cell of text', async (name, cell) => {
  const {lines} = await exported({roster: rosterOf([anAthlete({name})])});
  expect(lines[1]).toBe(`${cell},1,12.34,12.34,,100,8.10,151`);
  expect(Papa.parse(lines[1], {delimiter: ','}).data[0]).toHaveLength(8);
});

test.each([
  ['4x100 1/2', '2027-04-22 1630 4x100 1-2.csv'],
  ['..\\Heat #2: 90%?', '2027-04-22 1630 ..-Heat -2- 90.csv'],
  ['***', '2027-04-22 1630.csv'],
  ['走'.repeat(60), `2027-04-22 1630 ${'走'.repeat(50)}.csv`],
])('the title %s makes a valid file name', async (title, name) => {
  expect((await exported({title})).name).toBe(name);
});

test('a distance has no thousands separator, which a spreadsheet could read as a decimal mark', async () => {
  const {lines} = await exported(
    {exercise: aPlan({segments: course('1→1', 1500.5)})},
    {decimalMark: ','},
  );
  expect(lines[1].split(';')[5]).toBe('1500,5');
});
