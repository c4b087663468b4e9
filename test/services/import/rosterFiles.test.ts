import {encode} from 'iconv-lite';
import {preview, problemsOf, sample} from './importing';

const ROSTER = sample('roster.csv');
const eachLine = (change: (cells: string[]) => string) =>
  ROSTER.replace(/.+/g, line => change(line.split(',')));
const namesIn = async (file: string | Buffer) =>
  (await preview(file)).edits?.athlete?.map(({name}) => name);

test('a roster gives its athletes and their teams', async () => {
  const {edits, notes} = await preview(ROSTER);
  expect(edits?.athlete).toMatchObject([
    {name: 'Zoé Marlin', chipId: 'R-201', maxHr: 204},
    {name: 'Björn Halvik', chipId: 'R-202', maxHr: null},
    {name: 'Inès Caldero', chipId: 'R-203', maxHr: 198},
    {name: 'Iñaki Orrel', chipId: null, maxHr: 201},
    {name: 'Tess O’Darrow', chipId: '205', maxHr: 196},
  ]);
  const ids = edits!.athlete!.map(({id}) => id);
  expect(edits?.team).toMatchObject([
    {name: 'Junior relay', athleteIds: ids.slice(0, 3)},
    {name: 'Hurdlers', athleteIds: ids.slice(3)},
  ]);
  expect(notes).toEqual([]);
});

test.each(
  Object.entries({
    'in Windows-1252': encode(ROSTER, 'windows-1252'),
    'with a byte order mark': `\ufeff${ROSTER}`,
    'as Unicode text': encode(ROSTER.replaceAll(',', '\t'), 'utf-16'),
    'with accents as macOS stores them': ROSTER.normalize('NFD'),
    'with semicolons': `sep=;\n${ROSTER.replaceAll(',', ';')}`,
    'with old Mac line ends': ROSTER.replaceAll('\n', '\r'),
    'with mixed line ends': ROSTER.replace('\n', '\r\n'),
    'under a title': `"Fast" squad; spring, 2027\nName,Coach\n\n${ROSTER}`,
    'with empty rows and a total': `${ROSTER.replaceAll('\n', '\n,,,\n')}Total,,,799`,
    'with its header repeated': ROSTER + ROSTER,
    'with its columns reversed': eachLine(cells => cells.reverse().join()),
    'with quotes and spaces': eachLine(cells =>
      cells.map(cell => `"${cell}"`).join(', '),
    ),
    'with each line in one cell': eachLine(cells => `"${cells.join()}"`),
    'with other headings': ROSTER.replace(
      /.+/,
      'FULL_NAME,Chip ID,Squad,Max. heart rate (bpm)',
    ),
    'with pasted spaces': ROSTER.replaceAll(' ', '\u00a0 '),
    'with numbers spelled otherwise': ROSTER.replace(
      '205,196',
      '205.0,196 bpm',
    ).replace('204', '２０４'),
  }),
)(
  'saved %s it is the same roster, and adds nothing a second time',
  async (_, file) => {
    const {edits} = await preview(ROSTER);
    expect((await preview(file)).edits).toEqual(edits);
    expect(await preview(file, edits)).toMatchObject({
      edits: null,
      problems: [],
    });
  },
);

test.each([
  'LastName,FirstName\nMarlin,Zoé',
  'Nom;Prénom\nMarlin;Zoé',
  'Name;Vorname;Verein\nMarlin;Zoé;LC Aare',
  'Name,Surname\nZoé,Marlin',
  'Name,Surname\nZoé Marlin,Marlin',
  'FullName,FirstName,LastName\nZoé Marlin,,',
  'Athletes\n\nName\nZoé Marlin',
])(
  '%j names Zoé Marlin, also in a file this short with one accent',
  async file => {
    expect(await namesIn(file)).toEqual(['Zoé Marlin']);
    expect(await namesIn(encode(file, 'windows-1252'))).toEqual(['Zoé Marlin']);
  },
);

test('in a file of one column, a comma is part of the name', async () => {
  expect(await namesIn('Name\nMarlin, Zoé\n"Orrel, Iñaki"')).toEqual([
    'Marlin, Zoé',
    'Orrel, Iñaki',
  ]);
});

test('the preview says which columns are left out', async () => {
  expect((await preview('Bib,Name,Born\n4,Ada,2009')).notes).toEqual([
    'Columns that are not imported: “Bib”, “Born”.',
  ]);
});

test('every wrong row is named by its line, and nothing is added', async () => {
  const result = await preview(
    [
      'Squad list',
      '',
      'Name,Chip,Max HR',
      '"Ada\nBrook",A1,190',
      ',A2,190',
      'Ben,a1,',
      'Cleo,1.23E+11,',
      'Dan,,19',
      'Marlin, Zoé,A5,190',
      '#REF!,,',
      'Ada Brook,A9,',
      'Chip,Name,Max HR',
    ].join('\r\n'),
  );
  expect(problemsOf(result)).toEqual([
    '6: The row with “A2, 190” has no name. Add one, or remove the row.',
    '7: Chip A1 belongs to Ada Brook. Give Ben another chip, or none.',
    expect.stringMatching(
      /^8: Chip “1.23E\+11” was shortened by a spreadsheet/,
    ),
    '9: Maximum heart rate “19”: Enter a whole number from 100 to 250.',
    expect.stringMatching(/^10: “190” is beyond the last column/),
    expect.stringMatching(/^11: “#REF!” is a spreadsheet’s error/),
    expect.stringMatching(/^12: Ada Brook is also on line 4/),
    expect.stringMatching(/^13: A second table/),
  ]);
  expect(result.edits).toBeNull();
});
