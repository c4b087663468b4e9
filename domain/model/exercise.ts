export const SPORTS = [
  'trackAndField',
  'alpineSkiing',
  'crossCountrySkiing',
  'swimming',
  'mountainBiking',
  'bmx',
  'cycling',
  'motocross',
  'karting',
  'skating',
  'iceHockey',
  'teamSports',
] as const;
export type Sport = (typeof SPORTS)[number];

export const TIMING_MODES = ['lap', 'split', 'intermediate'] as const;
export type TimingMode = (typeof TIMING_MODES)[number];

export const METRICS = [
  'lapTime',
  'intermediate',
  'split',
  'best',
  'slowest',
  'rest',
  'gap',
  'distance',
  'speed',
  'heartRate',
  'ranking',
] as const;
export type Metric = (typeof METRICS)[number];

export const RANKINGS = ['best', 'total'] as const;
export type RankBy = (typeof RANKINGS)[number];

export interface Segment {
  fromTx: number;
  toTx: number;
  distanceM: number | null;
}

/** The part of an exercise that turns passes into times and ranks. */
export interface TimingRules {
  segments: Segment[];
  rankBy: RankBy;
  lapsPerRun: number | null;
  restAfterS: number | null;
}

/** An exercise without its identity: what a template offers and a workout keeps a copy of. */
export interface ExercisePlan extends TimingRules {
  name: string;
  sport: Sport;
  mode: TimingMode;
  metrics: Metric[];
}

export interface Exercise extends ExercisePlan {
  id: string;
}
