import type {Athlete, Exercise, Sport, Team} from '../../../domain/model';
import {derivedId} from '../../../domain/model';
import {templatesFor} from '../../../domain/templates';
import type {RecordLists} from '../../services/storage';
import type {Setup} from './setup.slice';

/** What New session offers, and what is chosen of it. */
export interface Choices {
  sport: Sport;
  exercises: readonly Exercise[];
  exercise: Exercise | undefined;
  who: 'athlete' | 'team';
  athletes: readonly Athlete[];
  athlete: Athlete | undefined;
  teams: readonly Team[];
  team: Team | undefined;
  /** The chosen athlete, or all of the chosen team. */
  invited: readonly Athlete[];
}

/** The library's, then the ready ones. Their ids are fixed, so one used twice is one record. */
function exercisesFor(sport: Sport, library: readonly Exercise[]): Exercise[] {
  const own = library.filter(exercise => exercise.sport === sport);
  const ready = templatesFor(sport)
    .map(plan => ({...plan, id: derivedId('template', sport, plan.name)}))
    .filter(
      ({id, name}) =>
        !library.some(exercise => exercise.id === id) &&
        !own.some(exercise => exercise.name === name),
    );
  return [...own, ...ready];
}

const chosenOrFirst = <T extends {id: string}>(
  records: readonly T[],
  chosenId: string | null | undefined,
): T | undefined => records.find(({id}) => id === chosenId) ?? records[0];

/** On a device that has started no session yet, the latest workout stands in for the last choices. */
export function choicesOf(setup: Setup, records: RecordLists): Choices {
  const {athlete: athletes, team: teams} = records;
  const [latest] = records.workout;
  const sport = setup.sport ?? latest?.exercise.sport ?? 'trackAndField';
  const exercises = exercisesFor(sport, records.exercise);
  const trainsAlone = athletes.length > 0 && teams.length === 0;
  const who = setup.who ?? (trainsAlone ? 'athlete' : 'team');
  const athlete = chosenOrFirst(athletes, setup.athleteId);
  const team = chosenOrFirst(teams, setup.teamId ?? latest?.teamId);
  const invitedIds = who === 'team' ? (team?.athleteIds ?? []) : [athlete?.id];
  const byId = new Map<unknown, Athlete>(athletes.map(each => [each.id, each]));

  return {
    sport,
    exercises,
    exercise: chosenOrFirst(exercises, setup.exerciseId ?? latest?.exerciseId),
    who,
    athletes,
    athlete,
    teams,
    team,
    invited: invitedIds.flatMap(id => byId.get(id) ?? []),
  };
}
