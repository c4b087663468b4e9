import {createLapChart, createTeamChart, niceTicks} from '../../domain/chart';
import type {Chart} from '../../domain/chart';
import {createFormatter, getLapNoun} from '../../domain/format';
import {DEFAULT_SETTINGS} from '../../domain/model';
import type {ExercisePlan, Units} from '../../domain/model';
import {Timing} from '../../domain/timing';
import {
  anAthlete,
  aPlan,
  aWorkout,
  course,
  passes,
  rosterOf,
} from '../support/builders';

const PHONE = {width: 340, height: 160, fontSize: 12};

function chartOf(
  script: string,
  {
    plan = {} as Partial<ExercisePlan>,
    units = {} as Partial<Units>,
    excluded = [] as number[],
  } = {},
) {
  const detections = passes(script);
  const workout = aWorkout({
    exercise: aPlan(plan),
    corrections: excluded.map(seq => ({
      kind: 'excludeLap',
      pass: detections[seq],
    })),
  });
  const laps = new Timing(workout, detections).lapsOf(
    workout.roster[0].athleteId,
  );
  return createLapChart(
    laps,
    getLapNoun(workout.exercise),
    createFormatter({...DEFAULT_SETTINGS, ...units}, 20),
    PHONE,
  )!;
}

const roles = ({shapes}: Chart) => shapes.map(({role}) => role);
const figures = ({labels}: Chart) => labels.filter(({role}) => role !== 'axis');
const axis = ({labels}: Chart, anchor: string) =>
  labels
    .filter(label => label.role === 'axis' && label.anchor === anchor)
    .map(({text}) => text);

test('the chart of an open course refers to runs, as its table does', () => {
  const chart = chartOf('1@0 2@12500', {plan: {segments: course('1→2', 100)}});
  expect(chart.description).toBe(
    'Speed per run: the fastest of 1 run is 8.00 m/s',
  );
});

test('two laps are two bars from zero, with their speeds, the faster one marked', () => {
  const chart = chartOf('1@0 1@20000 1@30000');
  expect(chart.description).toBe(
    'Speed per lap: the fastest of 2 laps is 10.00 m/s',
  );
  expect(roles(chart)).toEqual(['grid', 'lap', 'fastest']);
  expect(figures(chart)).toMatchObject([
    {text: '5.00'},
    {text: '10.00', role: 'fastest'},
  ]);
  expect(axis(chart, 'end')).toEqual(['0', '2', '4', '6', '8', '10']);
  expect(axis(chart, 'middle')).toEqual(['Lap 1', 'Lap 2']);
  const [zero, , , , , ten] = chart.labels;
  const [slow, fast] = figures(chart);
  expect(slow.y - fast.y).toBeCloseTo((zero.y - ten.y) / 2, 0);
});

test('the laps of a run stand together', () => {
  const chart = chartOf('1@0 1@30000 1@61000 1@121000 1@150000 1@180000', {
    plan: {lapsPerRun: 2},
  });
  const [first, second, third] = figures(chart);
  expect(axis(chart, 'middle')).toEqual(['Run 1', 'Run 2']);
  expect(third.x - second.x).toBeGreaterThan(second.x - first.x);
});

test('an excluded bad read is dashed, is not the fastest, and does not flatten the rest', () => {
  const chart = chartOf('1@0 1@12500 1@13700 1@27000', {excluded: [2]});
  expect(roles(chart)).toEqual(['grid', 'fastest', 'excluded', 'lap']);
  expect(axis(chart, 'end').at(-1)).toBe('8');
});

test('without a distance the chart shows times, and a pace steps by the clock', () => {
  const times = chartOf('1@0 1@12340', {plan: {segments: course('1→1')}});
  expect(times).toMatchObject({
    title: 'Time per lap',
    unit: 's',
    lowerIsFaster: true,
  });
  expect(figures(times)).toMatchObject([{text: '12.34'}]);
  const pace = chartOf('1@0 1@12500', {units: {speedUnit: 'min/km'}});
  expect(axis(pace, 'end')).toEqual(['0:00', '0:30', '1:00', '1:30', '2:00']);
});

test('there is no chart until a lap has a time', () => {
  expect(chartOf('1@0 2@3000', {plan: {segments: course('1→2→3')}})).toBeNull();
});

test.each([1, 12, 56, 57, 500, 50_000])(
  '%i laps make a small drawing that keeps the fastest in view',
  count => {
    const script = Array.from(
      {length: count + 1},
      (_, lap) => `1@${lap * 20_000 - (lap > count / 2 ? 4000 : 0)}`,
    );
    const chart = chartOf(script.join(' '));
    expect(figures(chart).filter(({role}) => role === 'fastest')).toMatchObject(
      [{text: '6.25'}],
    );
    expect(axis(chart, 'middle').length).toBeGreaterThanOrEqual(
      Math.min(2, count),
    );
    expect(axis(chart, 'middle').join(' ').length).toBeLessThan(45);
    expect(
      chart.labels.filter(
        ({x, y}) => !(x > 0 && x < PHONE.width && y > 10 && y < PHONE.height),
      ),
    ).toEqual([]);
    const paths = chart.shapes.map(({path}) => path).join('');
    expect(paths).toMatch(/^[MLHVZahv\d .-]+$/);
    expect(paths.length).toBeLessThan(6000);
  },
);

test('a team’s best laps stand under their names, then initials, then ranks, as space runs out', () => {
  const chartOfTeam = (...names: string[]) => {
    const roster = rosterOf(
      names.map((name, place) => anAthlete({name, chipId: `C${place}`})),
    );
    const detections = names.flatMap((_, place) =>
      passes(`1@0 1@${13_000 - place * 500}`, {chipId: `C${place}`}),
    );
    const standings = new Timing(aWorkout({roster}), detections).standings();
    return createTeamChart(
      standings,
      'lap',
      createFormatter(DEFAULT_SETTINGS, 20),
      PHONE,
    )!;
  };
  expect(axis(chartOfTeam('Ada', 'Ben'), 'middle')).toEqual(['Ben', 'Ada']);
  expect(
    axis(chartOfTeam('Ada Roe', 'Ben', 'Cleo'.repeat(15)), 'middle'),
  ).toEqual(['C', 'B', 'AR']);
  expect(axis(chartOfTeam(...Array(20).fill('Ada Roe')), 'middle')).toEqual([
    '2',
    '4',
    '6',
    '8',
    '10',
    '12',
    '14',
    '16',
    '18',
    '20',
  ]);
});

test('ticks are round, without the noise of floats', () => {
  expect(niceTicks(0.05, 0.45, 5)).toEqual([0.1, 0.2, 0.3, 0.4]);
  expect(niceTicks(0, 24.13, 3)).toEqual([0, 10, 20]);
});
