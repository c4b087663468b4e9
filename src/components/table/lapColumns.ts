import {
  formatGapCell,
  type Formatter,
  getLapNoun,
} from '../../../domain/format';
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
  /** The room that its heading and its longest figure need, in digits. */
  digits: number;
  /** For a figure that is the same on every lap: what to say once, where the column has no room. */
  once?: string;
  ofLap(lap: Lap): string;
  ofSegment?(segment: Stretch): string;
  /** The figure with its name, for where no heading stands above it. Empty to omit it. */
  inWords(figure: string, lap: Lap): string;
}

/** A point or a colon takes half the room of a digit. */
export const digitsIn = (figure: string): number =>
  (figure.length + figure.replace(/[.:]/g, '').length) / 2;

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
  const timeDigits = digitsIn(format.time(most('lapMs')));
  const lapDistance = format.distanceWithUnit(lapDistanceM(exercise.segments));

  const time: LapColumn | false = showsTime && {
    heading: 'Time',
    leads: !splitLeads,
    digits: timeDigits,
    ...ofStretch(({lapMs}) => format.time(lapMs)),
    inWords: figure => `Time ${figure}`,
  };
  const split: LapColumn | false = (splitLeads ||
    (shows('split') && !splitRepeatsTime)) && {
    heading: 'Split',
    leads: splitLeads,
    digits: digitsIn(format.time(most('splitMs'))),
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
        digits: Math.max(
          format.speedUnit.length,
          digitsIn(format.speed(Math.max(10, most('speedMps')))),
        ),
        ...ofStretch(stretch => format.speed(stretch.speedMps)),
        inWords: figure => `${figure} ${format.speedUnit}`,
      },
    shows('gap') && {
      heading: 'Gap',
      leads: false,
      digits: timeDigits + 1,
      ofLap: lap => formatGapCell(format, gapOf(lap)),
      inWords: (figure, lap) => (gapOf(lap) === 0 ? '' : `Gap ${figure}`),
    },
    shows('heartRate') && {
      heading: 'HR',
      leads: false,
      digits: 3,
      ofLap: ({hr}) => String(hr ?? ''),
      inWords: (figure, {hr}) =>
        `${figure} bpm ${format.hrShare(hr, athlete.maxHr)}`.trim(),
    },
    shows('distance') &&
      hasDistance && {
        heading: 'Distance',
        leads: false,
        once: lapDistance && `Each ${getLapNoun(exercise)} is ${lapDistance}`,
        digits: Math.max(6.5, lapDistance.length + 0.5),
        ...ofStretch(({distanceM}) => format.distanceWithUnit(distanceM)),
        inWords: figure => figure,
      },
  ];
  return columns.filter(column => column !== false);
}
