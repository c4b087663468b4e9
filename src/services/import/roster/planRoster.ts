import type {Athlete} from '../../../../domain/model';
import {chipClash} from '../../../../domain/validation';
import type {RecordLists} from '../../storage/types';
import {importedId, matcher} from '../matching';
import type {RowProblem} from '../problems';
import {noteOn, readRows, RowError} from '../problems';
import type {Plan, Planned} from '../types';
import {planTeams} from './planTeams';
import type {RosterRow} from './readRoster';

/** All that the file says of one athlete, who has a row for each of their teams. */
interface Entry extends RosterRow {
  id: string;
  known: Athlete | undefined;
}

const differ = <Value>(a: Value | null, b: Value | null): boolean =>
  a !== null && b !== null && a !== b;

function merged(entry: Entry, row: RosterRow): Entry {
  if (differ(entry.chipId, row.chipId) || differ(entry.maxHr, row.maxHr)) {
    throw new RowError(
      `${row.name} is also on line ${entry.line}, with another chip or maximum heart rate. If they are two people, give them different names.`,
    );
  }
  return {
    ...entry,
    chipId: entry.chipId ?? row.chipId,
    maxHr: entry.maxHr ?? row.maxHr,
  };
}

/** An empty cell erases nothing, and neither does a spreadsheet that made 7 of chip 007. */
function planAthlete({
  id,
  name,
  chipId,
  maxHr,
  known,
}: Entry): Planned<Athlete> {
  if (!known) {
    return {status: 'new', record: {id, name, chipId, maxHr}};
  }
  const keepsChip =
    chipId === null || chipId === known.chipId?.replace(/^0+(?=\d+$)/, '');
  const record = {
    id,
    name: known.name,
    chipId: keepsChip ? known.chipId : chipId,
    maxHr: maxHr ?? known.maxHr,
  };
  return record.chipId === known.chipId && record.maxHr === known.maxHr
    ? {status: 'present', record}
    : {status: 'changed', record, before: known};
}

/** Judged on the library as it will be, so that one file can swap two athletes' chips. */
function chipProblems(
  entries: Map<string, Entry>,
  library: readonly Athlete[],
): RowProblem[] {
  const claims = [...entries.values()]
    .map(entry => ({...entry, ...planAthlete(entry).record}))
    .filter(({chipId, known}) => chipId !== null && chipId !== known?.chipId);
  const claimants = new Set(claims.map(({id}) => id));
  const holders = new Map(
    library
      .filter(({id}) => !claimants.has(id))
      .map(athlete => [athlete.chipId, athlete]),
  );
  return claims.flatMap(claim => {
    const holder = holders.get(claim.chipId) ?? claim;
    holders.set(claim.chipId, holder);
    const clash = chipClash(claim, [holder]);
    return clash
      ? {
          line: claim.line,
          message: `${clash}. Give ${claim.name} another chip, or none.`,
        }
      : [];
  });
}

export function planRoster(
  rows: readonly RosterRow[],
  library: RecordLists,
): Plan {
  const findAthlete = matcher('athlete', library.athlete);
  const entries = new Map<string, Entry>();
  const repeats: RosterRow[] = [];
  const members = readRows(rows, row => {
    const known = findAthlete(
      row.name,
      ({chipId}) => chipId !== null && chipId === row.chipId,
    );
    const id = known?.id ?? importedId('athlete', row.name);
    const earlier = entries.get(id);
    entries.set(id, earlier ? merged(earlier, row) : {...row, id, known});
    if (earlier) {
      repeats.push(row);
    }
    return row.teamName === null
      ? null
      : {line: row.line, teamName: row.teamName, athleteId: id};
  });
  const {teams, problems} = planTeams(members.values, library);
  return {
    athletes: Array.from(entries.values(), planAthlete),
    teams,
    workout: null,
    detections: [],
    fittingExercises: [],
    problems: [
      ...members.problems,
      ...chipProblems(entries, library.athlete),
      ...problems,
    ],
    notes: noteOn(
      repeats,
      'a name that is also on an earlier line is taken as the same athlete.',
    ),
  };
}
