import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import fc from 'fast-check';
import {
  athleteSchema,
  teamSchema,
  workoutSchema,
} from '../../../domain/validation';
import {
  ImportRefusal,
  previewImport,
  readImportSource,
} from '../../../src/services/import';
import {IMPORT_LIMITS} from '../../../src/services/import/limits';
import {getRunCount} from '../../support/runCount';
import {picked, preview, readImport, sample} from './importing';

test.each([
  ['', 'This file is empty'],
  ['PK\x03\x04xl/workbook.xml', 'not a CSV file'],
  ['Item,Price\nCones,12', 'neither a roster nor a MyFreelap export'],
  ['Zoé Marlin\nAda Brook', 'needs a column headed Name'],
  [
    'Athlete,Lap,Lap time (s),Split (s)\nAda,1,12.34,12.34',
    'a row for each lap',
  ],
  ['Squad\nName,Chip\n,\n', 'no athletes under the headings on line 2'],
  ['Name,Chip,chip\nAda,A1,A2', 'two columns called “Chip”'],
  ['Name,Chip\nAda,A1\n"Ben,A2\nCleo,A3', 'Line 3 has a quotation mark'],
  ['N;ID;TIME\n1;Ada;5.63', 'lost the lines with its date'],
  ['N;ID;TIME;DIST. (ft)\n1;Ada;5.63;90', 'distances are in “ft”'],
  ['N;ID;TIME;L1;L3\n1;Ada;5.63', 'the leg “L3” is unclear'],
  [
    'N;ID;TIME;DIST. (m);L1 - 10;L2 - 10\n1;Ada;5;40;2;3',
    'distance on line 2 is not the sum',
  ],
])('%j is refused: %s', async (file, cause) => {
  await expect(preview(file)).rejects.toThrow(cause);
});

test('an image is refused before a code page is asked for', async () => {
  const image = readFileSync(
    join(__dirname, '../../../web/public/icon-192.png'),
  );
  await expect(readImportSource(picked(image))).rejects.toThrow(
    'not a CSV file',
  );
});

test('nothing is previewed while old workouts are still loading', async () => {
  const file = await readImport(picked(sample('myfreelap.csv')));
  expect(
    previewImport(file, {
      loaded: 'recent',
      athlete: [],
      team: [],
      exercise: [],
      workout: [],
    }),
  ).toBeNull();
});

describe('limits', () => {
  const roster = (rows: number) =>
    [
      'Name,Chip',
      ...Array.from({length: rows}, (_, n) => `Runner ${n},${n}`),
    ].join('\n');

  test('a file of the largest size, with the most rows, is read', async () => {
    const file = roster(IMPORT_LIMITS.rows).padEnd(IMPORT_LIMITS.sizeBytes);
    expect((await preview(file)).edits?.athlete).toHaveLength(
      IMPORT_LIMITS.rows,
    );
  });

  test('one more row or byte is refused, whatever size the file claims', async () => {
    await expect(preview(roster(IMPORT_LIMITS.rows + 1))).rejects.toThrow(
      'more than 5,000 rows',
    );
    const file = picked(roster(1).padEnd(IMPORT_LIMITS.sizeBytes + 1));
    await expect(readImport({...file, sizeBytes: 0})).rejects.toThrow(
      'larger than 1 MB',
    );
  });

  test('the header may be on line 50, but not on line 51', async () => {
    const previewHeaderOnLine = (line: number) =>
      preview('Title\n'.repeat(line - 1) + roster(1));

    expect((await previewHeaderOnLine(50)).edits?.athlete).toHaveLength(1);
    await expect(previewHeaderOnLine(51)).rejects.toThrow('neither a roster');
  });

  test('a huge file is refused without being read', async () => {
    const read = jest.fn();
    await expect(
      readImport({name: 'film.csv', sizeBytes: 4e9, read}),
    ).rejects.toThrow('larger than 1 MB');
    expect(read).not.toHaveBeenCalled();
  });
});

const SCRAPS = [
  '',
  ';',
  ',',
  '\t',
  '"',
  '\n',
  '-',
  ':',
  '.',
  '0',
  '9',
  '99999',
  '\0',
  'é',
  '😀',
  'L4',
  'Name',
  'x'.repeat(70),
];
const damage = fc.array(
  fc.tuple(fc.nat(), fc.nat(6), fc.constantFrom(...SCRAPS)),
  {minLength: 1, maxLength: 4},
);
const damaged = (text: string) =>
  fc.noBias(damage).map(cuts =>
    cuts.reduce((file, [place, length, scrap]) => {
      const at = place % file.length;
      return file.slice(0, at) + scrap + file.slice(at + length);
    }, text),
  );

test.each<[string, fc.Arbitrary<string | Uint8Array>]>([
  ['a damaged roster', damaged(sample('roster.csv'))],
  ['a damaged MyFreelap export', damaged(sample('myfreelap.csv'))],
  ['noise', fc.uint8Array({size: 'medium'})],
  [
    'noise under a heading',
    fc
      .uint8Array()
      .map(bytes => Buffer.concat([Buffer.from('Name,Team\n'), bytes])),
  ],
])('%s gives valid records, wrong rows or a refusal', async (_, files) => {
  const strict = {strict: true};
  await fc.assert(
    fc.asyncProperty(files, async file => {
      const result = await preview(file).catch(error =>
        error instanceof ImportRefusal ? null : Promise.reject(error),
      );
      expect(!result || result.problems.length > 0).toBe(!result?.edits);
      result?.edits?.athlete?.forEach(athlete =>
        athleteSchema.validateSync(athlete, strict),
      );
      result?.edits?.team?.forEach(team =>
        teamSchema.validateSync(team, strict),
      );
      result?.edits?.workout?.forEach(workout =>
        workoutSchema.validateSync(workout, strict),
      );
    }),
    {seed: 1, numRuns: getRunCount(150)},
  );
});
