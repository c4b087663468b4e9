import {lapName} from '../../../domain/format';
import type {Metric} from '../../../domain/model';
import type {AthleteNow} from './useAthleteNow';
import type {Scene} from './useScene';

/** One metric of an athlete, in words: `Split 24.90`, `8.00 m/s`. */
export interface Fact {
  metric: Metric;
  label?: string;
  value: string;
  unit?: string;
}

/** The exercise's metrics that have a figure, without the leading one and those in `shownElsewhere`. */
export function factsOf(
  {workout: {exercise, roster}, format}: Scene,
  {standing, reading, gapMs}: AthleteNow,
  shownElsewhere: readonly Metric[],
): Fact[] {
  const {athlete, latestCountedLap: counted, bestLap} = standing;
  const lap = standing.latestLap?.excluded ? counted : standing.latestLap;
  const hr = counted && counted.hr;
  const facts: Fact[] = [
    {
      metric: 'speed',
      value: format.speed(reading && reading.speedMps),
      unit: format.speedUnit,
    },
    {
      metric: 'gap',
      value: format.gap(gapMs || null),
      ...(roster.length > 1 ? {label: 'Gap'} : {unit: 'vs best'}),
    },
    {
      metric: 'best',
      label: 'Best',
      value: format.time(bestLap && bestLap.lapMs),
    },
    {
      metric: 'lapTime',
      label: 'Lap',
      value: format.time(counted && counted.lapMs),
    },
    {
      metric: 'split',
      label: 'Split',
      value: format.time(counted && counted.splitMs),
    },
    {
      metric: 'slowest',
      label: 'Slowest',
      value: format.time(standing.slowestMs),
    },
    {metric: 'rest', label: 'Rested', value: format.time(lap && lap.restMs)},
    {
      metric: 'distance',
      value: format.distance(standing.distanceM),
      unit: format.distanceUnit,
    },
    {
      metric: 'heartRate',
      value: String(hr ?? ''),
      unit: `bpm ${format.hrShare(hr, athlete.maxHr)}`.trim(),
    },
    {
      metric: 'intermediate',
      // The leading time may still be that of the previous lap.
      label:
        lap && reading && lap.number !== reading.lap.number
          ? `${lapName(lap, exercise)}:`
          : 'Intermediates',
      value: lap?.segmentsMs.some(Boolean)
        ? lap.segmentsMs.map(each => format.time(each) || '–').join(' · ')
        : '',
    },
  ];
  // On a course of one segment, the intermediate is the lap.
  const leading =
    reading?.metric === 'intermediate' && exercise.segments.length < 2
      ? ['intermediate', 'lapTime']
      : [reading?.metric === 'intermediate' ? null : reading?.metric];
  return facts.filter(
    ({metric, value}) =>
      value !== '' &&
      exercise.metrics.includes(metric) &&
      ![...leading, ...shownElsewhere].includes(metric),
  );
}
