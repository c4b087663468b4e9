import fc from 'fast-check';
import {
  closed,
  isFull,
  opened,
  renumbered,
  typedDistance,
  withoutTransmitter,
  withTransmitterAdded,
  withTypedDistance,
} from '../../domain/courseDraft';
import {draftOf, withCourse, withMode} from '../../domain/exerciseDraft';
import {TIMING_MODES} from '../../domain/model';
import {isClosed, stopsOf, transmitterCount} from '../../domain/timing';
import {exerciseSchema} from '../../domain/validation';
import {anExercise, course} from '../support/builders';
import {getRunCount} from '../support/runCount';

const draft = changes => draftOf(anExercise(changes));

test.each([
  [course('1→2→3', 30, 70), 2, course('1→3', 100)],
  [course('1→2→3', 30, null), 2, course('1→3')],
  [course('1→2→3', 30, 70), 1, course('2→3', 70)],
  [course('1→2→3', 30, 70), 3, course('1→2', 30)],
  [course('1→2→3→1', 10, 20, 40), 1, course('2→3→2', 20, 50)],
  [course('1→2→1', 100, 300), 2, course('1→1', 400)],
  [course('1→2', 100), 1, course('2→2')],
  [course('1→2', 100), 2, course('1→1')],
])(
  'removing a transmitter keeps every distance that is still known (%#)',
  (before, number, after) =>
    expect(withoutTransmitter(before, number)).toEqual(after),
);

test('a new transmitter takes a free number, and a taken number changes places', () => {
  expect(withTransmitterAdded(course('1→255', 30))).toEqual(
    course('1→255→2', 30),
  );
  expect(withTransmitterAdded(course('4→4', 400))).toEqual(course('4→5→4'));
  expect(renumbered(course('1→2→1', 100, 300), 1, 2)).toEqual(
    course('2→1→2', 100, 300),
  );
});

test('30 m that is shown in miles, changed and typed back is still exactly 30 m', () => {
  const [segment] = course('1→2', 30);
  const changed = withTypedDistance(segment, '0,5', 'mi');
  expect(changed.distanceM).toBe(804.672);
  expect(
    withTypedDistance(changed, typedDistance(segment, 'mi'), 'mi'),
  ).toEqual(segment);
});

test.each([
  ['lap', course('1→2', 400), course('1→1', 400)],
  ['lap', course('1→2→3', 30, 70), course('1→2→3→1', 30, 70)],
  ['intermediate', course('1→1', 400), course('1→2', 400)],
  ['intermediate', [], course('1→2')],
  ['intermediate', course('1→2→1'), course('1→2→1')],
  ['lap', [], []],
] as const)(
  'choosing %s mode makes the course fit it (%#)',
  (mode, before, after) => {
    const original = draft({segments: before});
    expect(withMode(original, mode, original)).toMatchObject({
      mode,
      segments: after,
    });
  },
);

test('a ready sprint’s time limit follows its distance, and a coach’s own stays', () => {
  const lengthened = restAfterS => {
    const original = draft({segments: course('1→2', 30), restAfterS});
    const cleared = withCourse(original, course('1→2'), original);
    return withCourse(cleared, course('1→2', 300), original).restAfterS;
  };
  expect([30, 45, null].map(lengthened)).toEqual(['300', '45', '']);
});

test('no series of taps in the editor leads to an exercise that cannot be saved', () => {
  const original = draft({});
  const stop = (segments, pick) =>
    stopsOf(segments)[pick % (segments.length + 1)];
  const onCourse = change => (last, pick) =>
    withCourse(last, change(last.segments, pick) || last.segments, original);
  const taps = [
    (last, pick) => withMode(last, TIMING_MODES[pick % 3], original),
    onCourse(segments => !isFull(segments) && withTransmitterAdded(segments)),
    onCourse(segments => (isClosed(segments) ? opened : closed)(segments)),
    onCourse((segments, pick) =>
      renumbered(segments, stop(segments, pick), pick),
    ),
    onCourse(
      (segments, pick) =>
        transmitterCount(segments) > 1 &&
        withoutTransmitter(segments, stop(segments, pick)),
    ),
  ];
  fc.assert(
    fc.property(
      fc.array(fc.tuple(fc.constantFrom(...taps), fc.nat(255))),
      series => {
        const edited = series.reduce(
          (last, [tap, pick]) => tap(last, pick),
          original,
        );
        expect(() => exerciseSchema.validateSync(edited)).not.toThrow();
      },
    ),
    {seed: 1, numRuns: getRunCount(300)},
  );
});
