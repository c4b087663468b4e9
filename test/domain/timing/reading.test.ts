import type {ExercisePlan} from '../../../domain/model';
import {readingOf, stopwatchAt, Timing} from '../../../domain/timing';
import {aPlan, aWorkout, course, passes} from '../../support/builders';

function after(script: string, plan: Partial<ExercisePlan>) {
  const exercise = aPlan(plan);
  const [figures] = new Timing(aWorkout({exercise}), passes(script)).athletes();
  return {
    reading: readingOf(exercise, figures),
    at: (clockMs: number) =>
      stopwatchAt(figures.activity!, clockMs, exercise.mode),
  };
}

test.each([
  ['lap', {metric: 'lapTime', timeMs: 12_500, speedMps: 8}],
  ['split', {metric: 'split', timeMs: 16_500, speedMps: 10}],
  ['intermediate', {metric: 'intermediate', timeMs: 4000, speedMps: 10}],
] as const)(
  'in %s mode, that figure leads in the middle of a lap',
  (mode, expected) => {
    const {reading} = after('1@0 2@5000 1@12500 2@16500', {
      mode,
      segments: course('1→2→1', 40, 60),
    });
    expect(reading).toMatchObject(expected);
  },
);

test('after a missed intermediate, the lap leads', () => {
  const {reading} = after('1@0 3@7000', {
    mode: 'intermediate',
    segments: course('1→2→3'),
  });
  expect(reading).toMatchObject({
    metric: 'lapTime',
    timeMs: 7000,
    speedMps: null,
  });
});

test('the running time is the lap’s in lap mode, and the run’s in split mode', () => {
  expect(after('1@0 1@30000', {mode: 'lap'}).at(35_900)).toEqual({
    state: 'running',
    elapsedMs: 5000,
  });
  expect(after('1@0 1@30000', {mode: 'split'}).at(35_900)).toEqual({
    state: 'running',
    elapsedMs: 35_000,
  });
});

test('the rest goes on once a walk back over the start has expired', () => {
  const {at} = after('1@0 2@12000 1@60000', {
    segments: course('1→2'),
    restAfterS: 30,
  });
  expect(at(90_000)).toEqual({state: 'running', elapsedMs: 30_000});
  expect(at(91_000)).toEqual({state: 'resting', elapsedMs: 79_000});
});
