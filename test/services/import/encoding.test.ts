import {encode} from 'iconv-lite';
import {listCodePageOptions, parseImport} from '../../../src/services/import';
import {preview, problemsOf} from './importing';

// chardet takes this header for Central European text, whatever the names are.
const createRoster = (name: string, encoding: string) =>
  encode(`Name,Chip,Team\n${name},A1,Sprint\n`, encoding);

test.each([
  ['windows-1252', 'Søren'],
  ['macintosh', 'Zoé'],
  ['cp850', 'Jürgen'],
  ['windows-1250', 'Łukasz'],
  ['iso-8859-2', 'Tomáš'],
  ['windows-1251', 'Иван'],
  ['windows-1254', 'Çağrı'],
  ['shift_jis', '佐藤'],
  ['euc-kr', '민준'],
])(
  'a roster in %s offers the spelling %s, and imports it',
  (encoding, name) => {
    const bytes = createRoster(name, encoding);
    const options = listCodePageOptions(bytes).filter(
      ({sample}) => sample === name,
    );
    expect(options).toHaveLength(1);
    expect(parseImport(bytes, 'roster.csv', options[0].codePage)).toMatchObject(
      {rows: [{name}]},
    );
  },
);

test.each(['utf-8', 'utf-16', 'utf-16be'])(
  'a roster in %s needs no code page',
  encoding => {
    const bytes = createRoster('Søren', encoding);
    expect(listCodePageOptions(bytes)).toEqual([]);
    expect(parseImport(bytes, 'roster.csv')).toMatchObject({
      rows: [{name: 'Søren'}],
    });
  },
);

test('samples differ even if the code pages disagree on one name only', () => {
  const bytes = encode(
    'Name\nZoé\nRené\nJürgen\nBjörn\nRamón\nGuðrún',
    'windows-1252',
  );
  const samples = listCodePageOptions(bytes).map(({sample}) => sample);
  expect(samples[0]).toContain('Guðrún');
  expect(new Set(samples).size).toBe(samples.length);
});

test('a name with a replacement character is a wrong row', async () => {
  expect(problemsOf(await preview('Name\nZo\ufffd Marlin'))).toEqual([
    '2: Name “Zo\ufffd Marlin” has lost a letter. Type it again.',
  ]);
});
