import fc from 'fast-check';
import type {Correction} from '../../domain/model';
import type {WorkoutSnapshot} from '../../domain/sharing';
import {takeSnapshot} from '../../domain/sharing';
import {Timing} from '../../domain/timing';
import {
  anAthlete,
  aPlan,
  aWorkout,
  course,
  passes,
  rosterOf,
} from '../support/builders';
import {getRunCount} from '../support/runCount';

const PRIVATE = {withHeartRate: false};
const roster = rosterOf([
  anAthlete({name: 'Mara', chipId: 'REAL-Z', maxHr: 190}),
  anAthlete({name: 'Noor', chipId: 'REAL-B'}),
  anAthlete({name: 'Ruben', chipId: null}),
]);

function tableOf({workout, detections}: WorkoutSnapshot) {
  const timing = new Timing(workout, detections);
  return timing.standings().map(({athlete, rank}) => ({
    name: athlete.name,
    rank,
    laps: timing
      .lapsOf(athlete.athleteId)
      .map(lap => [lap.run, lap.lapMs, lap.restMs, !!lap.excluded]),
  }));
}

const chipId = fc.constantFrom('REAL-Z', 'REAL-B', 'REAL-X', 'REAL-Y');
const athleteId = fc.constantFrom(...roster.map(entry => entry.athleteId));

const sessions = fc
  .array(fc.record({chipId, transmitterId: fc.integer({min: 1, max: 2})}), {
    minLength: 30,
    maxLength: 60,
  })
  .map(heard =>
    heard.map((pass, seq) => ({
      ...pass,
      epoch: 0,
      seq,
      tMs: seq * 1_500,
      hr: 150,
    })),
  )
  .chain(detections => {
    const pass = fc.constantFrom(...detections);
    const of = (kind: string, fields: object) =>
      fc.record({
        kind: fc.constant(kind),
        ...fields,
      }) as fc.Arbitrary<Correction>;
    return fc
      .record({
        exercise: fc.constantFrom(
          aPlan({segments: course('1→2', 30)}),
          aPlan({segments: course('1→2→1'), lapsPerRun: 2}),
          aPlan({segments: [], restAfterS: 10}),
        ),
        corrections: fc.array(
          fc.oneof(
            of('excludeLap', {pass}),
            of('excludeRun', {pass}),
            of('giveRun', {pass, athleteId}),
            of('handOver', {pass, athleteId}),
            of('assignChip', {chipId, athleteId}),
            of('hideChip', {chipId}),
          ),
        ),
      })
      .map(changes => ({
        workout: aWorkout({roster, ...changes}, detections),
        detections,
      }));
  });

test('whatever was corrected, a snapshot shows the same table and none of the sender’s ids', () => {
  fc.assert(
    fc.property(sessions, original => {
      const onDevice = takeSnapshot(original, PRIVATE);
      const onServer = takeSnapshot(onDevice, PRIVATE);
      expect(tableOf(onServer)).toEqual(tableOf(original));
      expect(onServer.workout.summary).toEqual(
        new Timing(onServer.workout, onServer.detections).summary(),
      );
      const secrets = [
        'REAL',
        '"hr"',
        '"maxHr":1',
        original.workout.id,
        ...roster.map(entry => entry.athleteId),
      ];
      expect(JSON.stringify(onDevice)).not.toMatch(
        new RegExp(secrets.join('|')),
      );
    }),
    {seed: 4, numRuns: getRunCount(300)},
  );
});

test('passes that belong to nobody stay behind, also those before a hand-over', () => {
  const borrowed = passes('1@0 1@9000 1@20000 1@31000', {chipId: 'REAL-X'});
  const detections = [
    ...borrowed,
    ...passes('1@0 1@8000', {chipId: 'REAL-Y', seq: 4}),
  ];
  const corrections: Correction[] = [
    {kind: 'hideChip', chipId: 'REAL-Y'},
    {kind: 'handOver', pass: borrowed[1], athleteId: roster[2].athleteId},
  ];
  const shared = takeSnapshot(
    {workout: aWorkout({roster, corrections}, detections), detections},
    PRIVATE,
  );
  expect(shared.detections.map(({tMs}) => tMs)).toEqual([20_000, 31_000]);
  expect(shared.workout).toMatchObject({
    detectionCount: 2,
    corrections: [{kind: 'handOver', pass: {chipId: 'CHIP2'}}],
  });
  expect(new Timing(shared.workout, shared.detections).unknownChips()).toEqual(
    [],
  );
});

test.each([
  [false, undefined, ['lapTime']],
  [true, 171, ['lapTime', 'heartRate']],
])(
  'with heart rate switched to %s a pass carries %s',
  (withHeartRate, hr, metrics) => {
    const detections = passes('1@0', {chipId: 'REAL-Z'}).map(pass => ({
      ...pass,
      hr: 171,
    }));
    const workout = aWorkout(
      {roster, exercise: aPlan({metrics: ['lapTime', 'heartRate']})},
      detections,
    );
    const shared = takeSnapshot({workout, detections}, {withHeartRate});
    expect(shared.detections[0].hr).toBe(hr);
    expect(shared.workout.exercise.metrics).toEqual(metrics);
    expect(shared.workout.roster[0].maxHr).toBeNull();
  },
);
