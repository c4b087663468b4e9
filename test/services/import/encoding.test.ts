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
  'a roster in %s imports %s once that code page is selected',
  (codePage, name) => {
    const bytes = createRoster(name, codePage);
    expect(listCodePageOptions(bytes)).toContainEqual(
      expect.objectContaining({codePage}),
    );
    expect(parseImport(bytes, 'roster.csv', codePage)).toMatchObject({
      rows: [{name}],
    });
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

test('a name with a replacement character is a wrong row', async () => {
  expect(problemsOf(await preview('Name\nZo\ufffd Marlin'))).toEqual([
    '2: Name “Zo\ufffd Marlin” has lost a letter. Type it again.',
  ]);
});
