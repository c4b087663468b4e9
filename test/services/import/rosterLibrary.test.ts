import {anAthlete, aTeam} from '../../support/builders';
import {preview, problemsOf} from './importing';

const ada = anAthlete({name: 'Ada Brook', chipId: '007', maxHr: 190});
const ben = anAthlete({name: 'Bén Oake-Hill', chipId: 'B2'});
const library = {athlete: [ada, ben], team: [aTeam([ada], {name: 'Relay'})]};

test('a known athlete is found however the name is typed, and an empty cell erases nothing', async () => {
  const {athletes, edits} = await preview(
    'Name,Chip,Max HR\nADA BROOK,7,\nben oake hill,,',
    library,
  );
  expect(athletes).toEqual([
    {status: 'present', record: ada},
    {status: 'present', record: ben},
  ]);
  expect(edits).toBeNull();
});

test('one file can swap two athletes’ chips, and the preview shows what they had', async () => {
  const {athletes, edits} = await preview(
    'Name,Chip\nAda Brook,B2\nBen Oake-Hill,007',
    library,
  );
  expect(athletes[0]).toMatchObject({status: 'changed', before: ada});
  expect(edits?.athlete).toEqual([
    {...ada, chipId: 'B2'},
    {...ben, chipId: '007'},
  ]);
});

test('a chip that is taken says whose it is', async () => {
  expect(problemsOf(await preview('Name,Chip\nCleo,b2', library))).toEqual([
    '2: Chip B2 belongs to Bén Oake-Hill. Give Cleo another chip, or none.',
  ]);
});

test('an athlete on two rows joins two teams, and a team keeps its members', async () => {
  const {athletes, teams, notes} = await preview(
    'Name,Team\nCleo,relay\nCleo,Hurdles',
    library,
  );
  const [{record: cleo}] = athletes;
  expect(athletes).toHaveLength(1);
  expect(notes).toEqual([
    expect.stringMatching(/^Line 3: .* the same athlete/),
  ]);
  expect(teams).toMatchObject([
    {
      status: 'changed',
      record: {...library.team[0], athleteIds: [ada.id, cleo.id]},
    },
    {status: 'new', record: {name: 'Hurdles', athleteIds: [cleo.id]}},
  ]);
});

test('namesakes in the library are told apart by their chip, or not at all', async () => {
  const twins = {athlete: [ada, anAthlete({name: ada.name, chipId: 'C3'})]};
  expect(
    (await preview('Name,Chip\nAda Brook,C3', twins)).athletes[0].record,
  ).toEqual(twins.athlete[1]);
  expect(problemsOf(await preview('Name\nAda Brook', twins))).toEqual([
    expect.stringMatching(/^2: Your library has 2 athletes called Ada Brook/),
  ]);
});

test('an athlete who was renamed after an import is not added again', async () => {
  const [cleo] = (await preview('Name\nCleo')).edits!.athlete!;
  expect(
    (await preview('Name\nCleo', {athlete: [{...cleo, name: 'Cleo Marsh'}]}))
      .edits,
  ).toBeNull();
});

test('a team takes 50 athletes and no more', async () => {
  const squad = (size: number) =>
    [
      'Name,Team',
      ...Array.from({length: size}, (_, n) => `Runner ${n},Club`),
    ].join('\n');
  expect((await preview(squad(50))).edits?.team?.[0].athleteIds).toHaveLength(
    50,
  );
  expect(problemsOf(await preview(squad(51)))).toEqual([
    expect.stringMatching(/^52: Club is full/),
  ]);
});
