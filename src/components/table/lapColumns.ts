import type {Formatter} from '../../../domain/format';
import type {ExercisePlan, Metric, Segment} from '../../../domain/model';
import type {AthleteFigures, Lap} from '../../../domain/timing';
import {isEachLapARun, lapDistanceM, speedMps} from '../../../domain/timing';

export interface LapTableSubject {
  exercise: ExercisePlan;
  format: Formatter;
  /** All the laps of one athlete, in their order. */
  laps: readonly Lap[];
  figures: AthleteFigures;
  gapOf: (lap: Lap) => number | null;
}

/** What a lap and one of its segments have in common. */
export type Stretch = Pick<Lap, 'lapMs' | 'splitMs' | 'distanceM' | 'speedMps'>;

export interface LapColumn {
  heading: string;
  /** The mode's figure, which is set in bold. */
  leads: boolean;
  /** The characters that its heading and its longest figure need. */
  length: number;
  ofLap(lap: Lap): string;
  ofSegment?(segment: Stretch): string;
  /** The figure with its name, for where no heading stands above it. */
  inWords(figure: string, lap: Lap): string;
}

export const showsIntermediates = ({mode, metrics}: ExercisePlan): boolean =>
  mode === 'intermediate' || metrics.includes('intermediate');

export const intermediatesOf = (
  lap: Lap,
  segments: readonly Segment[],
): (Stretch & {name: string})[] =>
  segments.map(({fromTx, toTx, distanceM}, index) => {
    const lapMs = lap.segmentsMs[index] ?? null;
    return {
      name: `${fromTx} to ${toTx}`,
      lapMs,
      splitMs: lap.segmentSplitsMs[index] ?? null,
      distanceM,
      speedMps: speedMps(distanceM, lapMs),
    };
  });

/** The exercise's columns, from the one that matters most. */
export function lapColumns({
  exercise,
  format,
  laps,
  figures: {athlete},
  gapOf,
}: LapTableSubject): LapColumn[] {
  const shows = (metric: Metric): boolean => exercise.metrics.includes(metric);
  const most = (figure: keyof Stretch): number =>
    laps.reduce((highest, lap) => Math.max(highest, lap[figure] ?? 0), 0);
  const ofStretch = (figureOf: (stretch: Stretch) => string) => ({
    ofLap: figureOf,
    ofSegment: figureOf,
  });

  const splitLeads = exercise.mode === 'split';
  const showsTime =
    !splitLeads || shows('lapTime') || showsIntermediates(exercise);
  const splitRepeatsTime =
    isEachLapARun(exercise) && exercise.segments.length < 2;
  const timeLength = format.time(most('lapMs')).length;

  const time: LapColumn | false = showsTime && {
    heading: 'Time',
    leads: !splitLeads,
    length: timeLength,
    ...ofStretch(({lapMs}) => format.time(lapMs)),
    inWords: figure => `Time ${figure}`,
  };
  const split: LapColumn | false = (splitLeads ||
    (shows('split') && !splitRepeatsTime)) && {
    heading: 'Split',
    leads: splitLeads,
    length: format.time(most('splitMs')).length,
    ...ofStretch(({splitMs}) => format.time(splitMs)),
    inWords: figure => `Split ${figure}`,
  };
  const hasDistance = exercise.segments.some(({distanceM}) => distanceM);
  const columns: (LapColumn | false)[] = [
    ...(splitLeads ? [split, time] : [time, split]),
    shows('speed') &&
      hasDistance && {
        heading: format.speedUnit,
        leads: false,
        length: Math.max(
          format.speedUnit.length,
          format.speed(Math.max(10, most('speedMps'))).length,
        ),
        ...ofStretch(stretch => format.speed(stretch.speedMps)),
        inWords: figure => `${figure} ${format.speedUnit}`,
      },
    shows('gap') && {
      heading: 'Gap',
      leads: false,
      length: timeLength + 1,
      ofLap: lap => format.gap(gapOf(lap)),
      inWords: figure => `Gap ${figure}`,
    },
    shows('heartRate') && {
      heading: 'HR',
      leads: false,
      length: 3.5,
      ofLap: ({hr}) => String(hr ?? ''),
      inWords: (figure, {hr}) =>
        `${figure} bpm ${format.hrShare(hr, athlete.maxHr)}`.trim(),
    },
    shows('distance') &&
      hasDistance && {
        heading: 'Distance',
        leads: false,
        length: Math.max(
          7,
          format.distanceWithUnit(lapDistanceM(exercise.segments)).length + 1,
        ),
        ...ofStretch(({distanceM}) => format.distanceWithUnit(distanceM)),
        inWords: figure => figure,
      },
  ];
  return columns.filter(column => column !== false);
}
