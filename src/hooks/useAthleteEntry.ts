import {useCallback, useState} from 'react';
import {type Athlete, newId, normalizeChipId} from '../../domain/model';
import {findByName} from '../../domain/search';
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
const UNCLEAR_WHO =
  'You already have this name. Tick the athlete below, or change the name.';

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
    const namesakes = findByName(known, name);
    const [meant, ...others] = namesakes.filter(
      athlete => !chip || chip === athlete.chipId,
    );
    if (namesakes.length > 0) {
      return {
        name: meant && others.length === 0 ? onAdd(meant, false) : UNCLEAR_WHO,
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
    clear: useCallback(() => setEntry(BLANK), []),
  };
}
