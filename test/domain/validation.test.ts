import {signUpSchema} from '../../domain/api';
import {derivedId, newId, SPORTS} from '../../domain/model';
import {templatesFor} from '../../domain/templates';
import {
  athleteSchema,
  chipClash,
  exercisePlanSchema,
  exerciseSchema,
  idField,
  teamSchema,
} from '../../domain/validation';
import {anAthlete, anExercise, aTeam, course} from '../support/builders';

function problems(schema, value) {
  try {
    schema.validateSync(value, {abortEarly: false});
    return {};
  } catch ({inner}) {
    return Object.fromEntries(inner.map(({path, message}) => [path, message]));
  }
}
const inLine = count =>
  course(Array.from({length: count + 1}, (_, tx) => tx).join('→'));

test('an athlete is tidied as typed', () => {
  const typed = anAthlete({name: ' Zoé ', chipId: ' c-12 ', maxHr: '190'});
  expect(athleteSchema.validateSync(typed)).toMatchObject({
    name: 'Zoé',
    chipId: 'C-12',
    maxHr: 190,
  });
  expect(
    athleteSchema.validateSync({...typed, chipId: ' ', maxHr: ''}),
  ).toMatchObject({chipId: null, maxHr: null});
});

test.each([
  [{name: 'x'.repeat(60), chipId: '12345678'}, []],
  [{name: '  '}, ['name']],
  [{name: 'x'.repeat(61)}, ['name']],
  [{chipId: '123456789'}, ['chipId']],
  [{chipId: 'É1'}, ['chipId']],
  [{maxHr: 'fast'}, ['maxHr']],
  [{maxHr: 400}, ['maxHr']],
])('an athlete with %o is faulted at %o', (changes, fields) => {
  expect(Object.keys(problems(athleteSchema, anAthlete(changes)))).toEqual(
    fields,
  );
});

test('a chip that is taken says whose it is', () => {
  const mara = anAthlete();
  const library = [mara, anAthlete({chipId: null})];
  expect(chipClash({id: newId(), chipId: ' a1'}, library)).toBe(
    'Chip A1 belongs to Mara Velden',
  );
  expect(chipClash(mara, library)).toBeNull();
  expect(chipClash({id: newId(), chipId: null}, library)).toBeNull();
});

test.each([
  [0, false],
  [1, true],
  [50, true],
  [51, false],
])('a team of %d is valid: %s', (size, valid) => {
  expect(
    teamSchema.isValidSync(
      aTeam(Array.from({length: size}, () => anAthlete())),
    ),
  ).toBe(valid);
});

test.each([
  ['the longest distance', {segments: course('1→2', 100_000)}, []],
  ['no segments', {segments: [], mode: 'lap'}, []],
  ['32 segments', {segments: inLine(32)}, []],
  ['33 segments', {segments: inLine(33)}, ['segments']],
  ['a distance of 0', {segments: course('1→2', 0)}, ['segments[0].distanceM']],
  [
    'too long a distance',
    {segments: course('1→2', 100_001)},
    ['segments[0].distanceM'],
  ],
  ['transmitter 256', {segments: course('1→256')}, ['segments[0].toTx']],
  [
    'a break in the course',
    {segments: [...course('1→2'), ...course('3→4')]},
    ['segments'],
  ],
  ['a transmitter twice', {segments: course('1→2→3→2')}, ['segments']],
  ['the start in the middle', {segments: course('1→2→1→3→1')}, ['segments']],
  ['laps on an open course', {segments: course('1→2'), mode: 'lap'}, ['mode']],
  ['intermediates on one transmitter', {mode: 'intermediate'}, ['mode']],
  ['nothing to show', {metrics: []}, ['metrics']],
])('an exercise with %s', (_, changes, fields) => {
  expect(Object.keys(problems(exerciseSchema, anExercise(changes)))).toEqual(
    fields,
  );
});

test.each(SPORTS)('every ready exercise for %s is valid', sport => {
  const templates = templatesFor(sport);
  expect(templates.length).toBeGreaterThanOrEqual(3);
  expect(
    templates.map(template => exercisePlanSchema.validateSync(template)),
  ).toEqual(templates);
});

test('a derived id is a UUID that depends on every part', () => {
  const ids = [
    derivedId('a', 'bc'),
    derivedId('ab', 'c'),
    derivedId('a', 'bç'),
    derivedId('a', 'bc'),
  ];
  expect(ids.every(id => idField.isValidSync(id))).toBe(true);
  expect(new Set(ids).size).toBe(3);
});

test('an empty new password is rejected with the length rule', () => {
  expect(() => signUpSchema.validateSyncAt('password', {password: ''})).toThrow(
    'Use at least 8 characters',
  );
});
