import {formatDay, formatFullDate, formatWhen} from '../../domain/format/dates';
import {
  choicesOf,
  filterWorkouts,
  monthFigures,
  NO_FILTERS,
  spanAround,
  topThree,
} from '../../domain/history';
import {
  anAthlete,
  aPlan,
  aWorkout,
  passes,
  rosterOf,
} from '../support/builders';

const TODAY = '2027-04-22';
const mara = anAthlete();
const kofi = anAthlete({name: 'Kofi', chipId: 'B2'});
const squad = {id: 'squad', name: 'Squad'};
const sprint = {id: 'sprint', name: 'Sprint'};

const sprinting = {exerciseId: sprint.id, exercise: aPlan({name: 'Sprint'})};
const swimming = {exercise: aPlan({name: 'Lengths', sport: 'swimming'})};
const asSquad = {
  teamId: squad.id,
  teamName: squad.name,
  roster: rosterOf([mara, kofi]),
};
const workouts = [
  {title: 'a', localDate: TODAY, ...sprinting, ...asSquad},
  {title: 'b', localDate: '2027-04-16', ...swimming, roster: rosterOf([mara])},
  {title: 'c', localDate: '2027-04-16', ...sprinting, roster: rosterOf([kofi])},
  {title: 'd', localDate: '2027-04-15', ...swimming, ...asSquad},
  {title: 'e', localDate: '2026-04-16', ...sprinting, roster: rosterOf([mara])},
].map(changes => aWorkout(changes, passes('1@0 1@12000 1@25000')));

test.each([
  ['nothing', {}, 'abcde'],
  ['a sport', {sports: ['swimming']}, 'bd'],
  ['either of two sports', {sports: ['bmx', 'trackAndField']}, 'ace'],
  ['an exercise since renamed', {exercise: {...sprint, name: 'Dash'}}, 'ace'],
  ['a shared exercise', {exercise: {id: null, name: 'Lengths'}}, 'bd'],
  ['a team', {team: squad}, 'ad'],
  ['an athlete, alone or in a team', {athlete: kofi}, 'acd'],
  ['seven days, today among them', {dates: 7}, 'abc'],
  [
    'two days, both included',
    {dates: {from: '2027-04-15', to: '2027-04-16'}},
    'bcd',
  ],
  ['a last day alone', {dates: {from: null, to: '2027-04-15'}}, 'de'],
  [
    'sport, athlete and days',
    {sports: ['swimming'], athlete: mara, dates: 7},
    'b',
  ],
  ['what no workout has', {sports: ['swimming'], exercise: sprint}, ''],
])('filtering by %s', (_, filters: object, titles) => {
  const found = filterWorkouts(workouts, {...NO_FILTERS, ...filters}, TODAY);
  expect(found.map(({title}) => title).join('')).toBe(titles);
});

test('a deleted athlete can still be filtered by, once', () => {
  expect(choicesOf('athlete', workouts, [mara])).toEqual([
    {id: mara.id, name: mara.name},
    {id: null, name: 'Kofi'},
  ]);
});

test('a month counts its own workouts, laps and days', () => {
  expect(monthFigures(workouts, TODAY)).toEqual({
    workoutCount: 4,
    lapCount: 6,
    activeDays: 3,
    days: 30,
  });
});

test('a week runs from Monday, across the new year', () => {
  expect(spanAround('2027-01-03', 'isoWeek')).toEqual({
    from: '2026-12-28',
    to: '2027-01-03',
  });
});

test('best times that are shown alike share a place on the card', () => {
  const workout = aWorkout(asSquad, [
    ...passes('1@0 1@12349'),
    ...passes('1@0 1@12331', {chipId: 'B2'}),
  ]);
  expect(topThree(workout)).toEqual([
    {rank: 1, name: 'Kofi', bestMs: 12_331},
    {rank: 1, name: mara.name, bestMs: 12_349},
  ]);
});

test('a date says only as much as its distance from today needs', () => {
  const at = (localDate: string) => ({localDate, localTime: '17:15'});
  expect(
    [TODAY, '2027-04-21', '2027-04-20', '2026-04-20'].map(day =>
      formatWhen(at(day), TODAY),
    ),
  ).toEqual(['Today 17:15', 'Yesterday 17:15', 'Tue 20 Apr', '20 Apr 2026']);
  expect(formatDay(TODAY, TODAY)).toBe('22 Apr');
  expect(formatFullDate(at(TODAY))).toBe('Thu 22 Apr 2027, 17:15');
});
