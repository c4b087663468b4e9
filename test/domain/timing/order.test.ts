import fc from 'fast-check';
import {Timing} from '../../../domain/timing';
import {getRunCount} from '../../support/runCount';
import {setupOf} from './session';

const ATHLETES = ['A', 'B', 'C'];

const sessions = fc
  .record({
    path: fc.constantFrom(null, '1→1', '1→2', '1→2→1', '1→2→3', '1→2→3→1'),
    rules: fc.record({
      rankBy: fc.constantFrom('best', 'total'),
      lapsPerRun: fc.option(fc.integer({min: 1, max: 3})),
      restAfterS: fc.option(fc.integer({min: 5, max: 30})),
    }),
    heard: fc.array(
      fc.record({
        epoch: fc.constantFrom(0, 0, 0, 1),
        chipId: fc.constantFrom('A', 'A', 'B', 'X'),
        transmitterId: fc.constantFrom(1, 1, 2, 2, 3, 7),
        tMs: fc.integer({min: 0, max: 200}).map(ticks => ticks * 450),
      }),
      {minLength: 10, maxLength: 60, size: 'max'},
    ),
    mends: fc.array(
      fc.record({
        kind: fc.constantFrom(
          'excludeLap',
          'excludeRun',
          'giveRun',
          'handOver',
          'assignChip',
        ),
        at: fc.nat(),
        athleteId: fc.constantFrom(...ATHLETES),
      }),
      {maxLength: 8},
    ),
  })
  .chain(({path, rules, heard, mends}) => {
    const detections = heard.map((pass, seq) => ({...pass, seq}));
    const corrections = mends.map(({at, ...mend}) => ({
      ...mend,
      chipId: 'X',
      pass: detections[at % detections.length],
    }));
    const twice = [...detections, ...detections];
    return fc.record({
      setup: fc.constant(setupOf(path, ATHLETES, {...rules, corrections})),
      detections: fc.constant(detections),
      arrivals: fc.oneof(
        fc.shuffledSubarray(twice, {minLength: twice.length}),
        fc.constant(
          [...twice].sort((a, b) => a.epoch - b.epoch || a.tMs - b.tMs),
        ),
      ),
    });
  });

const results = timing =>
  JSON.stringify({
    standings: timing.standings(),
    laps: ATHLETES.map(id =>
      timing.lapsOf(id).map(lap => [lap, timing.lapGapMs(lap)]),
    ),
    unknown: timing.unknownChips(),
    summary: timing.summary(),
  });

test('any order and repetition gives the same results, step by step as all at once', () => {
  fc.assert(
    fc.property(sessions, ({setup, detections, arrivals}) => {
      const live = new Timing(setup);
      arrivals.forEach((pass, index) => {
        live.add(pass);
        expect(results(live)).toBe(
          results(new Timing(setup, arrivals.slice(0, index + 1))),
        );
      });
      expect(results(live)).toBe(results(new Timing(setup, detections)));
    }),
    {seed: 20270107, numRuns: getRunCount(150)},
  );
});
