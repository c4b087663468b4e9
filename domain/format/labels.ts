import type {Metric, Sport, TimingMode} from '../model';

export const SPORT_LABELS: Record<Sport, string> = {
  trackAndField: 'Track and field',
  alpineSkiing: 'Alpine skiing',
  crossCountrySkiing: 'Cross-country skiing',
  swimming: 'Swimming',
  mountainBiking: 'Mountain biking',
  bmx: 'BMX',
  cycling: 'Cycling',
  motocross: 'Motocross',
  karting: 'Karting',
  skating: 'Skating',
  iceHockey: 'Ice hockey',
  teamSports: 'Team sports',
};

export const MODE_LABELS: Record<TimingMode, string> = {
  lap: 'Lap',
  split: 'Split',
  intermediate: 'Intermediate',
};

export const METRIC_LABELS: Record<Metric, string> = {
  lapTime: 'Lap time',
  intermediate: 'Intermediate',
  split: 'Split time',
  best: 'Best time',
  slowest: 'Slowest time',
  rest: 'Rest time',
  gap: 'Time gap',
  distance: 'Distance',
  speed: 'Speed',
  heartRate: 'Heart rate',
  ranking: 'Ranking',
};
