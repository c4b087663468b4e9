import {useState} from 'react';
import {type Athlete, newId, normalizeChipId} from '../../domain/model';
import {matching, nameKey} from '../../domain/search';
import {athleteSchema} from '../../domain/validation';
import {athleteErrors} from './useAthleteForm';

type Typed = Record<'name' | 'chipId', string>;

export interface AthleteEntry extends Typed {
  errors: Partial<Typed>;
  isBlank: boolean;
  change: (typed: Partial<Typed>) => void;
  /** Whether the athlete was taken, so that the next one can be typed. */
  add: () => boolean;
  refuse: (reason: string) => void;
  clear: () => void;
}

const BLANK = {name: '', chipId: '', errors: {}};

/** One athlete after another, by name and chip. A name that is `known` makes no second athlete. */
export function useAthleteEntry(
  known: readonly Athlete[],
  /** May give a reason to refuse the athlete. */
  onAdd: (athlete: Athlete, isNew: boolean) => string | undefined,
): AthleteEntry {
  const [entry, setEntry] = useState<Typed & {errors: Partial<Typed>}>(BLANK);
  const {name, chipId} = entry;

  function problemsOfAdding(): Partial<Typed> {
    const chip = normalizeChipId(chipId);
    const [namesake, ...more] = matching(known, name).filter(
      athlete =>
        nameKey(athlete.name) === nameKey(name) &&
        (!chip || chip === athlete.chipId),
    );
    if (namesake) {
      return {
        name:
          more.length > 0
            ? 'Several athletes have this name. Tick one below.'
            : onAdd(namesake, false),
      };
    }
    const typed = {id: newId(), name, chipId, maxHr: ''};
    const errors = athleteErrors(typed, known);
    return (errors.name ?? errors.chipId)
      ? errors
      : {name: onAdd(athleteSchema.cast(typed), true)};
  }

  return {
    ...entry,
    isBlank: (name + chipId).trim() === '',
    change: typed => setEntry(last => ({...last, ...typed, errors: {}})),
    add() {
      const errors = problemsOfAdding();
      const added = !errors.name && !errors.chipId;
      setEntry(added ? BLANK : {...entry, errors});
      return added;
    },
    refuse: reason => setEntry({...entry, errors: {name: reason}}),
    clear: () => setEntry(BLANK),
  };
}
