import {encode} from 'iconv-lite';
import {Timing} from '../../../domain/timing';
import {anAthlete, anExercise, aTeam, course} from '../../support/builders';
import {preview, problemsOf, sample} from './importing';

const EXPORT = sample('myfreelap.csv');
const withRuns = (...lines: string[]) =>
  EXPORT.replace(/^N;[^]*/m, lines.join('\n'));

async function lapsIn(file: string) {
  const {workout, detections} = await preview(file);
  const timing = new Timing(workout!.record, detections);
  return workout!.record.roster.flatMap(({athleteId}) =>
    timing.lapsOf(athleteId),
  );
}

test('an export becomes a workout with its hundredths, its legs and blank rests', async () => {
  expect((await preview(EXPORT)).edits?.workout).toMatchObject([
    {
      title: 'Workout - 04/03/2026 n1',
      localDate: '2026-03-04',
      localTime: '09:05',
      teamName: 'Junior relay',
      resolutionMs: 10,
      exercise: {name: 'Sprint', segments: course('1→2→3→4', 10, 20, 30)},
      roster: [{name: 'Zoé Marlin'}, {name: 'Björn Halvik'}],
      summary: [{bestMs: 7670}, {bestMs: 8130, slowestMs: 8210}],
    },
  ]);
  expect(await lapsIn(EXPORT)).toMatchObject([
    {lapMs: 8210, segmentsMs: [2010, 2570, 3630], restMs: null},
    {lapMs: 8130, segmentsMs: [1990, 2550, 3590], restMs: null},
    {lapMs: 7670, segmentsMs: [1900, 2410, 3360], distanceM: 60},
  ]);
});

test.each(
  Object.entries({
    'in Windows-1252': encode(EXPORT, 'windows-1252'),
    'in UTF-16': encode(EXPORT, 'utf-16'),
    'with commas': EXPORT.replaceAll(';', ','),
    'with decimal commas': EXPORT.replace(/(\d)\.(\d)/g, '$1,$2'),
    'without the zeros that a spreadsheet drops': EXPORT.replace(
      /;0(\d)/g,
      ';$1',
    ).replace(/(\.\d)0;/g, '$1;'),
    'with each line in one cell': EXPORT.replace(/^[^"\n]+$/gm, '"$&"'),
    'with the date as a spreadsheet rewrites it': EXPORT.replace(
      '03/04/2026;09:05',
      '3/4/26;9:05:00 AM',
    ),
    'with the day first': EXPORT.replace('03/04/2026', '04/03/2026'),
    'with the year first': EXPORT.replace('03/04/2026', '2026-03-04'),
    'with retyped headings': EXPORT.replace(/^N;.*/m, line =>
      line.toLowerCase().replaceAll('-', ' '),
    ),
    'with units in its cells': EXPORT.replaceAll(';60;', ';60 m;'),
    'sorted another way': EXPORT.replace(/^(1;.*)([^]*)(^3;.*)/m, '$3$2$1'),
  }),
)(
  'saved %s it is the same workout, and adds nothing a second time',
  async (_, file) => {
    const {edits} = await preview(EXPORT);
    expect((await preview(file)).edits).toEqual(edits);
    expect(await preview(file, edits)).toMatchObject({
      edits: null,
      problems: [],
      workout: {status: 'present'},
    });
  },
);

test('a French export with times over a minute and no distances is read', async () => {
  const file = [
    'Entraînement - 14/05/2026',
    'Date;Heure;Exercice;Équipe',
    '14/05/2026;17:40;Boucle;',
    'N;ID;TEMPS;ÉCART;L1;L2',
    '1;12;02:05.63 (2);-;01:20.10;45.53',
    '2;12;1:02:05.00 (2);+59:59.37;1:00:00.00;02:05.00',
  ].join('\n');
  expect((await preview(file)).workout?.record).toMatchObject({
    localDate: '2026-05-14',
    exercise: {name: 'Boucle'},
  });
  expect(await lapsIn(file)).toMatchObject([
    {lapMs: 125_630, segmentsMs: [80_100, 45_530], speedMps: null},
    {lapMs: 3_725_000, segmentsMs: [3_600_000, 125_000]},
  ]);
});

test('runs without legs take their distance in the unit of its column', async () => {
  expect(
    await lapsIn(withRuns('N;ID;TIME;DIST. (yd)', '1;Ada;04.87;40')),
  ).toMatchObject([{lapMs: 4870, distanceM: 36.576}]);
});

test('a run keeps its own time where its rounded legs are a hundredth off', async () => {
  expect(
    await lapsIn(withRuns('N;ID;TIME;L1;L2', '1;Ada;5.63;3.39;2.25')),
  ).toMatchObject([{lapMs: 5630}]);
});

test('a run that stopped short comes in excluded, and makes no false best', async () => {
  const file = `${EXPORT}4;Zoé Marlin;02.00 (1);;10;5.00;02.00;02.00;5.00\n5;Zoé Marlin;-`;
  const {workout, notes} = await preview(file);
  expect(workout?.record.summary).toMatchObject([
    {bestMs: 7670},
    {bestMs: 8130, lapCount: 2},
  ]);
  expect((await lapsIn(file))[2]).toMatchObject({lapMs: 2000, excluded: 'run'});
  expect(notes).toEqual([
    'Line 15: a run without a time is left out.',
    expect.stringMatching(/^Line 14: .* imported as excluded/),
  ]);
});

test('every wrong run is named by its line, and nothing is added', async () => {
  const result = await preview(
    withRuns(
      'N;ID;TIME;DIST. (m);L1 - 20.0;L2 - 20.0',
      '1;Ada;5.63;40;3.39;2.24',
      '2;Ada;1:05;40',
      '3;Ada;5.63;40;3.39;3.24',
      '4;;5.63;40',
      '5;Ada;5.63;1,000',
    ),
  );
  expect(problemsOf(result)).toEqual([
    expect.stringMatching(/^9: “1:05” is not a clear time/),
    expect.stringMatching(
      /^10: The legs add up to 6.63 s, but the row says 5.63 s/,
    ),
    expect.stringMatching(/^11: .* has no ID/),
    expect.stringMatching(/^12: “1,000” is not a clear distance/),
  ]);
  expect(result.edits).toBeNull();
});

test('a date that reads two ways is settled by the file’s name, or said aloud, or refused', async () => {
  const untitled = EXPORT.replace('Workout - 04/03/2026 n1', 'Starts');
  expect(
    await preview(untitled, {}, {name: 'MyFreelap_2026-04-03_09-05.csv'}),
  ).toMatchObject({
    workout: {record: {localDate: '2026-04-03'}},
    notes: [],
  });
  expect((await preview(untitled)).notes).toEqual([
    expect.stringContaining('“03/04/2026” was read as 4 March 2026'),
  ]);
  await expect(preview(untitled.replace('TIME', 'TEMPS'))).rejects.toThrow(
    'date, “03/04/2026”, is not clear',
  );
});

test('the runs go to the library’s athletes, team and chosen exercise', async () => {
  const zoe = anAthlete({name: 'Zoe MARLIN'});
  const team = aTeam([zoe], {name: 'Junior Relay'});
  const sixty = anExercise({
    name: '60 m',
    sport: 'skating',
    segments: course('5→6→7→8', 10, 20, 30),
    restAfterS: 8,
  });
  const exercise = [sixty, anExercise({segments: course('1→2', 60)})];
  const {edits, fittingExercises} = await preview(
    EXPORT,
    {athlete: [zoe], team: [team], exercise},
    {exerciseId: sixty.id},
  );
  expect(fittingExercises).toMatchObject([sixty]);
  expect(edits?.athlete).toMatchObject([{name: 'Björn Halvik', chipId: null}]);
  expect(edits?.workout).toMatchObject([
    {
      teamId: team.id,
      exerciseId: sixty.id,
      exercise: {name: '60 m', sport: 'skating', segments: sixty.segments},
      summary: [{bestMs: 7670}, {athleteId: zoe.id, bestMs: 8130}],
    },
  ]);
});

test('a later export of the same session is pointed out', async () => {
  const {edits} = await preview(EXPORT);
  expect((await preview(`${EXPORT}4;Ada;08.00;;60`, edits)).notes).toEqual([
    expect.stringContaining('another workout that began at this time'),
  ]);
});
