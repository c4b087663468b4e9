import {encode} from 'iconv-lite';
import {
  CODE_PAGE_OPTIONS,
  readImportSource,
} from '../../../src/services/import';
import {picked, preview, problemsOf} from './importing';

// chardet takes this header for Central European text, whatever the names are.
const readRosterSource = (name: string, encoding: string) =>
  readImportSource(
    picked(encode(`Name,Chip,Team\n${name},A1,Sprint\n`, encoding)),
  );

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
  async (codePage, name) => {
    const source = await readRosterSource(name, codePage);
    expect(source.isUnicode).toBe(false);
    expect(CODE_PAGE_OPTIONS).toContainEqual(
      expect.objectContaining({codePage}),
    );
    expect(source.parse(codePage)).toMatchObject({rows: [{name}]});
  },
);

test.each(['utf-8', 'utf-16', 'utf-16be'])(
  'a roster in %s needs no code page',
  async encoding => {
    const source = await readRosterSource('Søren', encoding);
    expect(source.isUnicode).toBe(true);
    expect(source.parse()).toMatchObject({rows: [{name: 'Søren'}]});
  },
);

test('a name with a replacement character is a wrong row', async () => {
  expect(problemsOf(await preview('Name\nZo\ufffd Marlin'))).toEqual([
    '2: Name “Zo\ufffd Marlin” has lost a letter. Type it again.',
  ]);
});
