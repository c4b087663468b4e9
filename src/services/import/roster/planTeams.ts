import type {Team} from '../../../../domain/model';
import {LIMITS} from '../../../../domain/model';
import type {RecordLists} from '../../storage/types';
import {importedId, matcher} from '../matching';
import {readRows, RowError} from '../problems';
import type {Plan, Planned} from '../types';

interface Member {
  line: number;
  teamName: string;
  athleteId: string;
}

/** Athletes join their teams. Nobody leaves one. */
export function planTeams(
  members: readonly Member[],
  library: RecordLists,
): Pick<Plan, 'teams' | 'problems'> {
  const findTeam = matcher('team', library.team);
  const libraryIds = new Set(library.athlete.map(({id}) => id));
  const teams = new Map<string, Planned<Team>>();

  const {problems} = readRows(members, ({teamName, athleteId}) => {
    const before = findTeam(teamName, ({athleteIds}) =>
      athleteIds.includes(athleteId),
    );
    const id = before?.id ?? importedId('team', teamName);
    const planned: Planned<Team> = teams.get(id) ?? {
      status: before ? 'present' : 'new',
      record: {
        id,
        name: before?.name ?? teamName,
        athleteIds:
          before?.athleteIds.filter(member => libraryIds.has(member)) ?? [],
      },
    };
    teams.set(id, planned);
    const {record} = planned;
    if (!record.athleteIds.includes(athleteId)) {
      if (record.athleteIds.length >= LIMITS.teamSize) {
        throw new RowError(
          `${record.name} is full: a team has at most ${LIMITS.teamSize} athletes. Name another team, or none.`,
        );
      }
      record.athleteIds.push(athleteId);
      if (before) {
        teams.set(id, {status: 'changed', record, before});
      }
    }
    return null;
  });
  return {teams: [...teams.values()], problems};
}
