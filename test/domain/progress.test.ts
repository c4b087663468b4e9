import {
  againstEarlierBests,
  disciplineKey,
  disciplinesOfExercise,
  firstDayOf,
  hasNewBest,
  leaderboardOf,
  trendChart,
  trendsOf,
} from '../../domain/progress';
import {takeSnapshot} from '../../domain/sharing';
import {
  anAthlete,
  aPlan,
  aWorkout,
  course,
  passes,
  rosterOf,
} from '../support/builders';

const sprint = (segments, changes = {}) => ({
  exerciseId: 'sprint',
  exercise: aPlan({name: '30 m', segments, ...changes}),
});
const SPRINT = sprint(course('1→2', 30));

/** A workout on this day of April, with each athlete's best lap. */
const onDay = (day, bests, changes = {}) =>
  aWorkout({
    ...SPRINT,
    startedAt: Date.UTC(2027, 3, day, 16),
    summary: Object.entries<number>(bests).map(([athleteId, bestMs]) => ({
      athleteId,
      bestMs,
      lapCount: 1,
      slowestMs: bestMs,
      averageMs: bestMs,
    })),
    ...changes,
  });

const against = (history, workout) =>
  againstEarlierBests(history, {...workout, key: disciplineKey(workout)});

describe('laps are compared', () => {
  const imported = name => ({
    ...sprint(course('1→2', 30), {name}),
    exerciseId: null,
  });

  test.each([
    [
      'a new name, mode or time limit',
      SPRINT,
      sprint(course('1→2', 30), {
        name: 'Fly',
        mode: 'intermediate',
        restAfterS: 9,
      }),
    ],
    [
      'other transmitters over the same distance',
      SPRINT,
      sprint(course('7→4', 30)),
    ],
    ['a distance retyped in yards', SPRINT, sprint(course('1→2', 30.001464))],
    ['two imports of one exercise', imported('Sprint'), imported('SPRINT')],
  ])('across %s', (_, a, b) => expect(disciplineKey(a)).toBe(disciplineKey(b)));

  test.each([
    [
      'two exercises over one course',
      SPRINT,
      {...SPRINT, exerciseId: 'flying'},
    ],
    ['an edited distance', SPRINT, sprint(course('1→2', 40))],
    ['a distance that was filled in later', SPRINT, sprint(course('1→2'))],
    ['a line and a loop', SPRINT, sprint(course('1→1', 30))],
    ['two sports', SPRINT, sprint(course('1→2', 30), {sport: 'swimming'})],
    [
      'a moved intermediate',
      sprint(course('1→2→3', 10, 20)),
      sprint(course('1→2→3', 20, 10)),
    ],
    [
      'other transmitters without a distance',
      sprint(course('1→2')),
      sprint(course('1→3')),
    ],
    ['an import that was kept separate', SPRINT, imported('30 m')],
    ['imports of two exercises', imported('Sprint'), imported('Sled pull')],
  ])('never across %s', (_, a, b) =>
    expect(disciplineKey(a)).not.toBe(disciplineKey(b)),
  );
});

test('an athlete has a trend and a best for each course, the latest course first', () => {
  const trends = trendsOf(
    [
      onDay(2, {mara: 4100}),
      onDay(5, {kofi: 3900}),
      onDay(4, {mara: 5200}, sprint(course('1→2', 40))),
      onDay(3, {mara: 4160, kofi: 4000}),
      onDay(1, {mara: 4200}),
      onDay(6, {mara: 3000}, {endedAt: null}),
    ],
    'mara',
  );
  expect(
    trends.map(({marks, best}) => [
      marks.map(({bestMs}) => bestMs),
      best.bestMs,
    ]),
  ).toEqual([
    [[5200], 5200],
    [[4200, 4100, 4160], 4100],
  ]);
  expect(trends.map(trend => hasNewBest(trend, '2027-04-15'))).toEqual([
    false,
    true,
  ]);
  expect(hasNewBest(trends[1], '2027-04-16')).toBe(false);
});

test('a time that shows the same as the best leaves it with the earlier workout', () => {
  const [first, second] = [onDay(1, {mara: 12_349}), onDay(2, {mara: 12_331})];
  expect(trendsOf([second, first], 'mara')[0].best.workout).toBe(first);
  const beatsBest = against([first, second], second);
  expect([12_331, 12_329].map(lapMs => beatsBest('mara', lapMs))).toEqual([
    false,
    true,
  ]);
});

test('an imported 5.61 stands against 5.62 and falls to 5.60', () => {
  const beatsBest = against(
    [onDay(1, {mara: 5610}, {resolutionMs: 10})],
    onDay(2, {}),
  );
  expect([5610, 5609].map(lapMs => beatsBest('mara', lapMs))).toEqual([
    false,
    true,
  ]);
});

test('a lap is held only against what its athlete did before, on the same course', () => {
  const workout = onDay(5, {mara: 4100, kofi: 3900});
  const beatsBest = against(
    [
      onDay(9, {mara: 4000}),
      workout,
      onDay(2, {mara: 2900}, sprint(course('1→2', 20))),
      onDay(1, {mara: 4200}),
    ],
    workout,
  );
  expect(beatsBest('mara', 4100)).toBe(true);
  expect(beatsBest('mara', null)).toBe(false);
  expect(beatsBest('kofi', 3900)).toBe(false);
});

test('a workout that is shared back adds nothing to progress or to a leaderboard', () => {
  const mara = anAthlete();
  const detections = passes('1@0 2@4100');
  const workout = aWorkout({...SPRINT, roster: rosterOf([mara])}, detections);
  const history = [
    workout,
    takeSnapshot({workout, detections}, {withHeartRate: false}).workout,
  ];
  expect(trendsOf(history, mara.id)).toMatchObject([{marks: [{workout}]}]);
  expect(disciplinesOfExercise(history, 'sprint')).toMatchObject([
    {workouts: [workout]},
  ]);
});

test('a leaderboard has each athlete’s best of the period, and ties share a rank', () => {
  const [discipline] = disciplinesOfExercise(
    [
      onDay(22, {mara: 4095, ines: 4300}),
      onDay(16, {kofi: 4105, mara: 4200}),
      onDay(15, {ines: 3900}),
    ],
    'sprint',
  );
  const over = (period, today = '2027-04-22') =>
    leaderboardOf(discipline, firstDayOf(period, today)).map(
      ({rank, athleteId, gapMs}) => `${rank} ${athleteId} +${gapMs}`,
    );
  expect(over('week')).toEqual(['1 kofi +0', '1 mara +0', '3 ines +200']);
  expect(over('all')).toEqual(['1 ines +0', '2 kofi +200', '2 mara +200']);
  expect(over('month', '2027-05-22')).toEqual([]);
});

test.each([1, 2, 10, 11, 3000])(
  'a trend of %i workouts fits its plot, and its best is a point',
  count => {
    const history = Array.from({length: count}, (_, day) =>
      onDay(day, {mara: 4000 + (((day + 3) * 7919) % 900)}),
    );
    const [{marks, best}] = trendsOf(history, 'mara');
    const {points, ticks} = trendChart(marks, 240, 150);

    expect(points).toHaveLength(Math.min(count, 10));
    expect(points.some(({mark}) => mark === best)).toBe(true);
    // Each point lies in the share of the width that opens its workout.
    expect(points.map(({x}) => Math.floor((x / 240) * points.length))).toEqual([
      ...points.keys(),
    ]);
    expect(
      [...points, ...ticks].filter(({y}) => !(y >= 0 && y <= 150)),
    ).toEqual([]);
    expect(ticks.length).toBeGreaterThan(1);
  },
);
