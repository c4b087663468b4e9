import {sampleSeason} from '../../dev/samples/season';
import {
  athleteSchema,
  exerciseSchema,
  teamSchema,
  workoutSchema,
} from '../../domain/validation';

const now = Date.UTC(2027, 5, 1);
const season = sampleSeason({now});

test('every sample record is one that a user could have made', () => {
  const schemas = {
    athlete: athleteSchema,
    team: teamSchema,
    exercise: exerciseSchema,
    workout: workoutSchema,
  };
  for (const [kind, schema] of Object.entries(schemas)) {
    expect(season[kind].map(record => schema.validateSync(record))).toEqual(
      season[kind],
    );
  }
  expect(
    season.workout.filter(
      ({summary, roster}) => summary.length < roster.length,
    ),
  ).toEqual([]);
  expect(new Set(season.workout.map(({exercise}) => exercise.sport)).size).toBe(
    4,
  );
});

test('the seed decides the season', () => {
  const [first, again, other] = [1, 1, 2].map(seed =>
    sampleSeason({seed, now, workoutCount: 3}),
  );
  expect(again).toEqual(first);
  expect(Object.values(other.detections)).not.toEqual(
    Object.values(first.detections),
  );
});

test('the counts are exact, and even the largest club shares no name or chip', () => {
  const {athlete, detections} = sampleSeason({
    workoutCount: 3,
    teamSize: 50,
    detectionsEach: 300,
  });
  expect(Object.values(detections).map(({length}) => length)).toEqual([
    300, 300, 300,
  ]);
  expect(
    new Set(athlete.flatMap(({name, chipId}) => [name, chipId])).size,
  ).toBe(400);
});

test('athletes get faster over the season', () => {
  const firstMs = new Map<string, number>();
  const ratios = season.workout.flatMap(({exerciseId, summary}) =>
    summary.map(({athleteId, averageMs}) => {
      const key = exerciseId + athleteId;
      firstMs.set(key, firstMs.get(key) ?? averageMs);
      return averageMs / firstMs.get(key);
    }),
  );
  expect(
    ratios.slice(-100).reduce((sum, ratio) => sum + ratio) / 100,
  ).toBeLessThan(0.97);
});
