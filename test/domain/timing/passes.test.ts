import {Timing} from '../../../domain/timing';
import {course, passes} from '../../support/builders';
import {column, setupOf, soloLaps, team} from './session';

describe('on a closed course', () => {
  test('laps run from line to line, and splits from the start', () => {
    expect(soloLaps('1→1', '1@0 1@12340 1@24900')).toMatchObject([
      {number: 1, lapMs: 12340, splitMs: 12340, restMs: null},
      {number: 2, lapMs: 12560, splitMs: 24900, restMs: null},
    ]);
  });

  test('sectors make no laps of their own', () => {
    expect(soloLaps('1→2→1', '1@0 2@5000 1@12340 2@17400')).toMatchObject([
      {lapMs: 12340, segmentsMs: [5000, 7340]},
      {lapMs: null, segmentsMs: [5060, null], segmentSplitsMs: [17400, null]},
    ]);
  });

  test('a late pass takes its place', () => {
    const timing = new Timing(setupOf('1→1', ['A1']));
    const outcomes = passes('1@0 1@24900 1@12340').map(pass =>
      timing.add(pass),
    );
    expect(column(timing.lapsOf('A1'), 'lapMs')).toEqual([12340, 12560]);
    expect(outcomes[2]).toMatchObject({kind: 'finish', lap: {number: 1}});
  });

  test('the same transmitter within a second of a counted pass is a bounce', () => {
    expect(
      column(soloLaps('1→1', '1@0 1@12340 1@12400 1@24900'), 'lapMs'),
    ).toEqual([12340, 12560]);
    expect(column(soloLaps('1→1', '1@0 1@999 1@1000'), 'lapMs')).toEqual([
      1000,
    ]);
  });

  test.each([null, 80])(
    'a missed lap line keeps the count (rest after %s s)',
    restAfterS => {
      const script = '1@0 2@30000 2@90000 1@120000 2@150000 1@181000';
      expect(soloLaps('1→2→1', script, {restAfterS})).toMatchObject([
        {lapMs: null, segmentsMs: [30000, null]},
        {lapMs: null, segmentsMs: [null, 30000]},
        {number: 3, run: 1, lapMs: 61000, splitMs: 181000},
      ]);
    },
  );

  test.each([{lapsPerRun: 2}, {restAfterS: 45}])(
    '%o ends a run, and the rest stands on the next',
    rules => {
      expect(
        soloLaps('1→1', '1@0 1@30000 1@61000 1@121000 1@150000', rules),
      ).toMatchObject([
        {run: 1, numberInRun: 1, lapMs: 30000, restMs: null},
        {run: 1, numberInRun: 2, lapMs: 31000, restMs: null},
        {
          run: 2,
          numberInRun: 1,
          number: 3,
          lapMs: 29000,
          splitMs: 29000,
          restMs: 60000,
        },
      ]);
    },
  );

  test('jogging on after a missed last line adds no lap to the run', () => {
    const laps = soloLaps(
      '1→2→1',
      '1@0 2@30000 2@99000 1@200000 2@230000 1@260000',
      {lapsPerRun: 1},
    );
    expect(laps).toMatchObject([
      {run: 1, lapMs: null},
      {run: 2, lapMs: 60000},
    ]);
  });

  test('without segments, the first transmitter passed is the course', () => {
    expect(soloLaps(null, '4@0 2@5000 4@12000')).toMatchObject([
      {lapMs: 12000, distanceM: null, speedMps: null},
    ]);
  });

  test('nothing spans a receiver restart', () => {
    const timing = new Timing(setupOf('1→1', ['A1']), [
      ...passes('1@0 1@12000'),
      ...passes('1@500 1@13500', {epoch: 1}),
    ]);
    expect(timing.lapsOf('A1')).toMatchObject([
      {lapMs: 12000},
      {run: 2, lapMs: 13000, restMs: null},
    ]);
  });
});

describe('on an open course', () => {
  test('speed is distance over time', () => {
    expect(
      soloLaps('1→2', '1@0 2@12500', {segments: course('1→2', 100)}),
    ).toMatchObject([{lapMs: 12500, distanceM: 100, speedMps: 8}]);
  });

  test('one blank distance leaves the lap without a speed', () => {
    const [lap] = soloLaps('1→2→3', '1@0 2@3000 3@7000', {
      segments: course('1→2→3', 30, null),
    });
    expect(lap).toMatchObject({lapMs: 7000, distanceM: null, speedMps: null});
  });

  test('the last start counts, the first finish counts, and walking back does not', () => {
    expect(
      soloLaps('1→2', '1@0 2@12500 2@20000 1@90000 1@190000 2@202500'),
    ).toMatchObject([{lapMs: 12500}, {lapMs: 12500, restMs: 177500}]);
  });

  test('a missed intermediate keeps the lap', () => {
    expect(soloLaps('1→2→3', '1@0 3@7000')).toMatchObject([
      {lapMs: 7000, segmentsMs: [null, null]},
    ]);
  });

  test('a missed finish gives no time', () => {
    expect(
      soloLaps('1→2→3', '1@0 2@3000 1@60000 2@63100 3@67000'),
    ).toMatchObject([
      {lapMs: null, segmentsMs: [3000, null]},
      {number: 2, lapMs: 7000},
    ]);
  });

  test('a missed start gives no time, and a transmitter off the course is ignored', () => {
    expect(soloLaps('1→2', '2@5000 1@9000 7@10000 2@14000')).toMatchObject([
      {lapMs: 5000},
    ]);
  });

  test('a start expires', () => {
    expect(
      soloLaps('1→2', '1@0 2@12500 1@90000 2@202500', {restAfterS: 100}),
    ).toMatchObject([{lapMs: 12500}]);
  });

  test('two transmitters heard at once make no lap of zero', () => {
    expect(soloLaps('1→2', '1@0 2@0 2@6000')).toMatchObject([{lapMs: 6000}]);
  });
});

test('a repeat of chip and seq is dropped', () => {
  const [start, finish] = passes('1@0 1@12340');
  const timing = new Timing(setupOf('1→1', ['A1']), [start, finish, finish]);
  expect(timing.add({...finish, tMs: 30000})).toMatchObject({reason: 'repeat'});
  expect(timing.lapsOf('A1')).toHaveLength(1);
});

test('a pass says why it gave no time', () => {
  const timing = new Timing(setupOf('1→2→3', ['A1'], {restAfterS: 60}));
  const all = [
    ...passes('3@0 1@2000 1@2100 7@3000 2@4000 2@6000 3@99000'),
    ...passes('1@0', {chipId: 'X'}),
  ];
  expect(
    all.map(pass => timing.add(pass)).map(({kind, reason}) => reason ?? kind),
  ).toEqual([
    'noStart',
    'start',
    'bounce',
    'offCourse',
    'intermediate',
    'outOfOrder',
    'startExpired',
    'unknownChip',
  ]);
});

test('heart rate is that of the pass that closes the lap', () => {
  const beats = passes('1@0 2@5000 1@12000 2@17000').map((pass, index) => ({
    ...pass,
    hr: 150 + index,
  }));
  expect(
    column(new Timing(setupOf('1→2→1', ['A1']), beats).lapsOf('A1'), 'hr'),
  ).toEqual([152, null]);
});

test('an athlete is under way from a start, and rests from a finish', () => {
  const timing = team(
    '1→2',
    {A: '1@0 2@7000', B: '1@0 2@8000 1@50000', C: ''},
    {restAfterS: 60},
  );
  expect(column(timing.athletes(), 'activity')).toEqual([
    {epoch: 0, underWay: null, restingSinceMs: 7000},
    {
      epoch: 0,
      underWay: {runStartMs: 50000, lapStartMs: 50000, expiresMs: 110000},
      restingSinceMs: 8000,
    },
    null,
  ]);
});
