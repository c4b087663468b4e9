import type {Athlete, Exercise, Sport, Team} from '../../domain/model';
import {derivedId} from '../../domain/model';
import {templatesFor} from '../../domain/templates';

const FIRST_NAMES =
  'Mara Tobin Kofi Ines Jonas Priya Emil Lena Zoé Anselm Noor Mateo Freya Idris Saskia Luca Amara Henrik Yuna Callum Odile Ravi Tilde'.split(
    ' ',
  );
const LAST_NAMES =
  'Velden Okaro Brandel Caldry Ferrow Norell Darro Sorvik Marchal Quist Haddon Arrieta Lindqvar Mensal Roemer Tessaro Obinwe Aldane Morisaki Drummel Varenne Kesari Holmgard Pashley Wrenn Ilves Castellan Dunmore Eskola'.split(
    ' ',
  );
const EXERCISES_A_SQUAD = 5;

const SQUADS: {name: string; sport: Sport}[] = [
  {name: 'Sprint squad', sport: 'trackAndField'},
  {name: 'Lane four', sport: 'swimming'},
  {name: 'Alpine juniors', sport: 'alpineSkiing'},
  {name: 'Gravity crew', sport: 'mountainBiking'},
];

export interface Squad {
  team: Team;
  athletes: Athlete[];
  exercises: Exercise[];
}

/** A squad for each of four sports. No two athletes share a name or a chip. */
export function createClub(seed: number, teamSize: number): Squad[] {
  const idOf = (...parts: (string | number)[]): string =>
    derivedId('sample', seed, ...parts);
  return SQUADS.map(({name, sport}, squadIndex) => {
    const athletes = Array.from({length: teamSize}, (_, place): Athlete => {
      const index = squadIndex * teamSize + place;
      return {
        id: idOf('athlete', index),
        name: `${FIRST_NAMES[index % FIRST_NAMES.length]} ${LAST_NAMES[index % LAST_NAMES.length]}`,
        chipId: `C-${1001 + index}`,
        maxHr: 186 + ((index * 7) % 19),
      };
    });
    return {
      athletes,
      team: {
        id: idOf('team', name),
        name,
        athleteIds: athletes.map(({id}) => id),
      },
      exercises: templatesFor(sport)
        // The last is the same for every sport.
        .slice(0, -1)
        .slice(0, EXERCISES_A_SQUAD)
        .map(plan => ({...plan, id: idOf('exercise', sport, plan.name)})),
    };
  });
}
