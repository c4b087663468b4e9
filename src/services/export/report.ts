import type {Formatter} from '../../../domain/format';
import {
  createFormatter,
  formatDistance,
  missingPassesNote,
} from '../../../domain/format';
import type {Detection, Units, Workout} from '../../../domain/model';
import type {CountedLap, Lap, Standing} from '../../../domain/timing';
import {counts, speedMps, Timing} from '../../../domain/timing';

export interface ReportRequest {
  workout: Workout;
  detections: readonly Detection[];
  units: Units;
  /** Adds each segment's time and speed, where the course has more than one. */
  intermediates?: boolean;
}

/** A column of figures. The athlete's name stands before them all. */
export interface Column {
  heading: string;
  unit: string;
  figureOf(lap: Lap): string;
}

export interface ReportRow {
  name: string;
  lap: CountedLap;
  isBest: boolean;
}

/** What both exports are made from. */
export interface Report {
  workout: Workout;
  format: Formatter;
  /** Null if every detection of the workout could be read. */
  missingPassesWarning: string | null;
  /** Each with all their laps, also those that do not count. */
  standings: (Standing & {laps: readonly Lap[]})[];
  columns: Column[];
  intermediateColumns: Column[];
  /** The laps that count, athlete by athlete in the order of the standings. */
  rows: ReportRow[];
}

export const timeUnitOf = ({timeFormat}: Units): string =>
  timeFormat === 'ss.hh' ? 's' : 'min:s';

function lapColumns(format: Formatter): Column[] {
  const {time, speed, distanceUnit, speedUnit} = format;
  const timeUnit = timeUnitOf(format);
  return [
    {heading: 'Lap', unit: '', figureOf: lap => String(lap.number)},
    {heading: 'Lap time', unit: timeUnit, figureOf: lap => time(lap.lapMs)},
    {heading: 'Split', unit: timeUnit, figureOf: lap => time(lap.splitMs)},
    {heading: 'Rest', unit: timeUnit, figureOf: lap => time(lap.restMs)},
    {
      heading: 'Distance',
      unit: distanceUnit,
      figureOf: lap => formatDistance(lap.distanceM, distanceUnit),
    },
    {heading: 'Speed', unit: speedUnit, figureOf: lap => speed(lap.speedMps)},
    {heading: 'HR', unit: 'bpm', figureOf: lap => String(lap.hr || '')},
  ];
}

function segmentColumns(
  {exercise: {segments}}: Workout,
  format: Formatter,
): Column[] {
  return segments.flatMap(({distanceM}, index): Column[] => {
    const timeMs = (lap: Lap): number | null => lap.segmentsMs[index] ?? null;
    return [
      {
        heading: `Intermediate ${index + 1}`,
        unit: timeUnitOf(format),
        figureOf: lap => format.time(timeMs(lap)),
      },
      {
        heading: `Speed ${index + 1}`,
        unit: format.speedUnit,
        figureOf: lap => format.speed(speedMps(distanceM, timeMs(lap))),
      },
    ];
  });
}

export function createReport({
  workout,
  detections,
  units,
  intermediates,
}: ReportRequest): Report {
  const timing = new Timing(workout, detections);
  const format = createFormatter(units, workout.resolutionMs);
  const standings = timing.standings().map(standing => ({
    ...standing,
    laps: timing.lapsOf(standing.athlete.athleteId),
  }));
  return {
    workout,
    format,
    missingPassesWarning: missingPassesNote(workout, detections),
    standings,
    columns: lapColumns(format),
    intermediateColumns:
      intermediates && workout.exercise.segments.length > 1
        ? segmentColumns(workout, format)
        : [],
    rows: standings.flatMap(({athlete: {name}, laps, bestLap}) =>
      laps
        .filter(counts)
        .map(lap => ({name, lap, isBest: lap.number === bestLap?.number})),
    ),
  };
}
