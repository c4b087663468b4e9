import {ImportRefusal, noteOn, readRows} from '../problems';
import type {Row, Table} from '../table';
import {checkWidth} from '../table';
import type {Findings} from '../types';
import {findColumns} from './columns';
import {findCourse} from './course';
import type {Details} from './details';
import {readDetails} from './details';
import type {Run} from './runs';
import {readRun} from './runs';

export interface TimedRun extends Run {
  timeMs: number;
  onCourse: boolean;
}

export interface WorkoutFile extends Details, Findings {
  kind: 'workout';
  legDistancesM: (number | null)[];
  /** In the order they were run. */
  runs: TimedRun[];
}

/** Ignores trailing empty cells. */
const joinCells = ({cells}: Row): string => cells.join('\n').trimEnd();

export function readMyFreelap(table: Table, fileName: string): WorkoutFile {
  const columns = findColumns(table);
  const headerText = joinCells(table.header);
  const {values, problems} = readRows(table.rows, row => {
    checkWidth(row, table);
    return joinCells(row) === headerText ? null : readRun(row, columns);
  });
  const timed = values.flatMap(({timeMs, ...run}) =>
    timeMs === null ? [] : {...run, timeMs},
  );
  if (timed.length + problems.length === 0) {
    throw new ImportRefusal('This MyFreelap export has no run with a time.');
  }
  if (timed.every(({order}) => Number.isFinite(order))) {
    timed.sort((a, b) => a.order - b.order);
  }
  const {legDistancesM, fits} = findCourse(timed, columns);
  const runs = timed.map(run => ({...run, onCourse: fits(run)}));
  const details = readDetails(table, fileName);
  return {
    kind: 'workout',
    ...details,
    legDistancesM,
    runs,
    problems,
    notes: [
      ...details.notes,
      ...noteOn(
        values.filter(({timeMs}) => timeMs === null),
        'a run without a time is left out.',
      ),
      ...noteOn(
        runs.filter(({onCourse}) => !onCourse),
        'a run with other legs or another distance than the rest is imported as excluded. You can count it again in the workout.',
      ),
      ...(legDistancesM.includes(null)
        ? [
            'The file gives no distance for each leg, so the workout has no speeds.',
          ]
        : []),
    ],
  };
}
