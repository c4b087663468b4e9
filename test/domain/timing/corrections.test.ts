import {Timing} from '../../../domain/timing';
import {passes} from '../../support/builders';
import {column, setupOf, team} from './session';

const pass = (chipId, seq) => ({epoch: 0, chipId, seq});
const times = (timing, athleteId) => column(timing.lapsOf(athleteId), 'lapMs');

test('an excluded lap keeps its number and leaves every figure', () => {
  const corrections = [{kind: 'excludeLap', pass: pass('A', 1)}];
  const timing = team(
    '1→1',
    {A: '1@0 1@3000 1@15000', B: '1@0 1@11000'},
    {corrections},
  );
  expect(timing.lapsOf('A')).toMatchObject([
    {number: 1, excluded: 'lap'},
    {number: 2, excluded: null},
  ]);
  expect(timing.summary()).toMatchObject([
    {athleteId: 'B'},
    {athleteId: 'A', lapCount: 1, bestMs: 12000},
  ]);
  expect(timing.lapGapMs(timing.lapsOf('B')[0])).toBe(0);
});

test('an exclusion stays with its lap when a late pass shifts the numbers', () => {
  const timing = team(
    '1→1',
    {A: '1@0 1@20000 1@33000'},
    {corrections: [{kind: 'excludeLap', pass: pass('A', 2)}]},
  );
  timing.add(passes('1@10000', {chipId: 'A', seq: 3})[0]);
  expect(timing.lapsOf('A').filter(lap => lap.excluded)).toMatchObject([
    {number: 3, lapMs: 13000},
  ]);
});

test('an excluded run takes all its laps with it', () => {
  const corrections = [{kind: 'excludeRun', pass: pass('A', 2)}];
  const timing = team(
    '1→1',
    {A: '1@0 1@9000 1@19000 1@60000 1@71000'},
    {corrections, lapsPerRun: 2},
  );
  expect(column(timing.lapsOf('A'), 'excluded')).toEqual(['run', 'run', null]);
});

test("a run given to another athlete takes its place among that athlete's own", () => {
  const corrections = [{kind: 'giveRun', pass: pass('A', 3), athleteId: 'B'}];
  const timing = team(
    '1→2',
    {A: '1@0 2@7000 1@60000 2@68000', B: '1@0 2@7500 1@120000 2@127600'},
    {corrections},
  );
  expect(times(timing, 'A')).toEqual([7000]);
  expect(timing.lapsOf('B')).toMatchObject([
    {lapMs: 7500},
    {run: 2, lapMs: 8000, restMs: 52500},
    {run: 3, lapMs: 7600, restMs: 52000},
  ]);
});

test('a run given to one who ran beside it mixes no passes', () => {
  const corrections = [{kind: 'giveRun', pass: pass('A', 1), athleteId: 'B'}];
  const timing = team(
    '1→2',
    {A: '1@0 2@7000', B: '1@100 2@7600'},
    {corrections},
  );
  expect(timing.lapsOf('B')).toMatchObject([
    {lapMs: 7000},
    {lapMs: 7500, restMs: null},
  ]);
});

test('a handed-over chip leaves earlier laps where they were, and starts a new run', () => {
  const corrections = [
    {kind: 'handOver', pass: pass('A', 3), athleteId: 'A'},
    {kind: 'handOver', pass: pass('A', 1), athleteId: 'B'},
  ];
  const scripts = {A: '1@0 1@30000 1@90000 1@125000 1@200000 1@231000', B: ''};
  const timing = team('1→1', scripts, {corrections});
  expect(times(timing, 'A')).toEqual([30000, 31000]);
  expect(times(timing, 'B')).toEqual([35000]);
  const lent = team('1→1', scripts, {corrections: corrections.slice(1)});
  expect(column(lent.athletes(), 'chipIds')).toEqual([[], ['A', 'B']]);
});

describe('an unknown chip', () => {
  const heard = corrections =>
    new Timing(
      setupOf('1→1', ['A'], {corrections}),
      passes('1@0 1@9000', {chipId: 'X'}),
    );

  test('is listed with its passes', () => {
    expect(heard([]).unknownChips()).toEqual([
      {chipId: 'X', passCount: 2, hidden: false},
    ]);
  });

  test('gives its athlete all its passes when assigned', () => {
    const timing = heard([{kind: 'assignChip', chipId: 'X', athleteId: 'A'}]);
    expect(times(timing, 'A')).toEqual([9000]);
    expect(timing.unknownChips()).toEqual([]);
  });

  test('stays unknown when its athlete is not on the roster', () => {
    expect(
      heard([
        {kind: 'assignChip', chipId: 'X', athleteId: 'GONE'},
      ]).unknownChips(),
    ).toHaveLength(1);
  });

  test('can be hidden', () => {
    expect(
      heard([{kind: 'hideChip', chipId: 'X'}]).unknownChips(),
    ).toMatchObject([{hidden: true}]);
  });
});
