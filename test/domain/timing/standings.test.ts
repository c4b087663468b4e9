import {isDoubtful} from '../../../domain/timing';
import {passes} from '../../support/builders';
import {column, team} from './session';

const table = timing =>
  timing
    .standings()
    .map(({athlete, rank, gapMs}) => [athlete.name, rank, gapMs]);
const lapGaps = (timing, athleteId) =>
  timing.lapsOf(athleteId).map(lap => timing.lapGapMs(lap));

test('times that look the same share a rank, and no lap means no rank', () => {
  const timing = team('1→2', {
    A: '1@0',
    B: '1@0 2@13000',
    C: '1@0 2@12349',
    D: '1@0 2@12331',
    E: '1@0 2@12000',
  });
  expect(table(timing)).toEqual([
    ['E', 1, 0],
    ['C', 2, 340],
    ['D', 2, 340],
    ['B', 4, 1000],
    ['A', null, null],
  ]);
});

test('a race ranks the furthest first, then the lowest split', () => {
  const scripts = {
    FAST: '1@0 2@10000 1@20000 2@40000 1@62000',
    EVEN: '1@0 2@15000 1@30000 2@45000 1@60000',
    HALF: '1@0 2@16000 1@32000 2@50000',
    QUIT: '1@0 2@9000 1@18000',
    NONE: '1@0 2@8000',
  };
  expect(table(team('1→2→1', scripts, {rankBy: 'total'}))).toEqual([
    ['EVEN', 1, 0],
    ['FAST', 2, 2000],
    ['HALF', 3, null],
    ['QUIT', 4, null],
    ['NONE', null, null],
  ]);
});

test("a lap's gap is to the fastest lap of that number, and follows new passes", () => {
  const timing = team('1→1', {A: '1@0 1@10000 1@23000', B: '1@0 1@11000'});
  expect(lapGaps(timing, 'A')).toEqual([0, 0]);
  timing.add(passes('1@23000', {chipId: 'B', seq: 9})[0]);
  expect(lapGaps(timing, 'A')).toEqual([0, 1000]);
  expect(lapGaps(timing, 'B')).toEqual([1000, 0]);
});

test('a lone athlete sees the gap to their own best', () => {
  expect(lapGaps(team('1→1', {A: '1@0 1@12560 1@24900'}), 'A')).toEqual([
    220, 0,
  ]);
});

test('the summary has best, slowest and average for each athlete with a lap, best first', () => {
  expect(
    team('1→1', {
      A: '1@0 1@12001 1@26000',
      B: '1@0 1@11000',
      C: '1@0',
    }).summary(),
  ).toEqual([
    {
      athleteId: 'B',
      lapCount: 1,
      bestMs: 11000,
      slowestMs: 11000,
      averageMs: 11000,
    },
    {
      athleteId: 'A',
      lapCount: 2,
      bestMs: 12001,
      slowestMs: 13999,
      averageMs: 13000,
    },
  ]);
});

test.each([
  ['1@0 1@10000 1@40000', [false, false]],
  ['1@0 1@10000 1@28000 1@33500', [false, false, false]],
  ['1@0 1@10000 1@28001 1@33500', [false, true, true]],
])(
  'from three laps on, one far from the median is doubtful and still counts: %s',
  (script, marks) => {
    const timing = team('1→1', {A: script});
    const [{medianMs, lapCount}] = timing.athletes();
    expect(timing.lapsOf('A').map(lap => isDoubtful(lap, medianMs))).toEqual(
      marks,
    );
    expect(lapCount).toBe(marks.length);
  },
);

test("a pass leaves the other athletes' figures untouched", () => {
  const timing = team('1→1', {A: '1@0 1@10000', B: '1@0 1@11000'});
  const [, before] = timing.athletes();
  timing.add(passes('1@5000', {chipId: 'A', seq: 9})[0]);
  expect(column(timing.athletes(), 'lapCount')).toEqual([2, 1]);
  expect(timing.athletes()[1]).toBe(before);
});
