import type {ExercisePlan, Metric, Segment, Sport} from './model';
import {isClosed, lapDistanceM} from './timing/course';

type Template = Omit<ExercisePlan, 'sport'>;

const LAP_METRICS: Metric[] = [
  'lapTime',
  'split',
  'best',
  'gap',
  'speed',
  'ranking',
];
const RUN_METRICS: Metric[] = [
  'lapTime',
  'best',
  'rest',
  'gap',
  'speed',
  'ranking',
];

const inLine = (distancesM: (number | null)[]): Segment[] =>
  distancesM.map((distanceM, index) => ({
    fromTx: index + 1,
    toTx: index + 2,
    distanceM,
  }));

const shown = (
  metrics: Metric[],
  distanceM: number | null | undefined,
): Metric[] =>
  distanceM ? metrics : metrics.filter(metric => metric !== 'speed');

/** Laps on one transmitter. */
const laps = (name: string, distanceM: number | null): Template => ({
  name,
  mode: 'lap',
  segments: [{fromTx: 1, toTx: 1, distanceM}],
  metrics: shown(LAP_METRICS, distanceM),
  rankBy: 'best',
  lapsPerRun: null,
  restAfterS: null,
});

const race = (
  name: string,
  distanceM: number | null,
  lapsPerRun: number,
): Template => ({
  ...laps(name, distanceM),
  mode: 'split',
  rankBy: 'total',
  lapsPerRun,
});

/** From a start to a finish, with a transmitter between each two legs. */
const run = (name: string, ...legsM: (number | null)[]): Template => ({
  name,
  mode: legsM.length > 1 ? 'split' : 'intermediate',
  segments: inLine(legsM),
  metrics: shown(
    legsM.length > 1 ? [...RUN_METRICS, 'intermediate'] : RUN_METRICS,
    legsM[0],
  ),
  rankBy: 'best',
  lapsPerRun: null,
  restAfterS: null,
});

/** A start expires after a second a metre, so that walking back over the line starts nothing. */
export function sprintLimitS(segments: readonly Segment[]): number | null {
  const distanceM = isClosed(segments) ? null : lapDistanceM(segments);
  return distanceM && Math.ceil(distanceM);
}

const sprint = (name: string, ...legsM: number[]): Template => ({
  ...run(name, ...legsM),
  restAfterS: sprintLimitS(inLine(legsM)),
});

const TEMPLATES: Record<Sport, Template[]> = {
  trackAndField: [
    sprint('100 m sprint', 100),
    sprint('60 m sprint', 60),
    sprint('Flying 30 m', 30),
    sprint('100 m with splits', 30, 30, 40),
    laps('400 m laps', 400),
    laps('200 m laps', 200),
  ],
  alpineSkiing: [
    run('Timed run', null),
    run('Run with two splits', null, null, null),
    sprint('Glide test 50 m', 50),
  ],
  crossCountrySkiing: [
    laps('1 km loop', 1000),
    sprint('100 m sprint', 100),
    run('Uphill interval', null),
  ],
  swimming: [
    laps('50 m laps, short course', 50),
    laps('100 m laps, long course', 100),
    race('400 m race, long course', 100, 4),
    run('25 m sprint', 25),
  ],
  mountainBiking: [
    run('Descent', null),
    run('Descent in three sections', null, null, null),
    laps('Pump track laps', null),
  ],
  bmx: [
    sprint('Gate start 30 m', 10, 20),
    run('Full track', null),
    run('Track by straights', null, null, null, null),
  ],
  cycling: [
    laps('250 m velodrome laps', 250),
    sprint('Flying 200 m', 200),
    race('4 km pursuit', 250, 16),
  ],
  motocross: [
    laps('Practice laps', null),
    sprint('Holeshot 80 m', 80),
    race('10-lap moto', null, 10),
  ],
  karting: [
    laps('Qualifying laps', null),
    race('12-lap heat', null, 12),
    sprint('Standing start 50 m', 50),
  ],
  skating: [
    laps('400 m oval laps', 400),
    laps('Short track laps', 111.12),
    sprint('100 m opener', 100),
  ],
  iceHockey: [
    sprint('30 m sprint', 30),
    sprint('30 m with a 10 m split', 10, 20),
    run('Agility course', null),
  ],
  teamSports: [
    sprint('20 m sprint', 20),
    sprint('40 yd dash', 36.576),
    sprint('30 m with splits', 10, 10, 10),
  ],
};

/** Ready exercises for a sport. One becomes a record of the library when it is first used. */
export const templatesFor = (sport: Sport): ExercisePlan[] =>
  [...TEMPLATES[sport], laps('Laps on one transmitter', null)].map(
    template => ({...template, sport}),
  );
