import {useCallback, useMemo} from 'react';
import {type Athlete, newId, type Team} from '../../domain/model';
import {matching} from '../../domain/search';
import {teamSchema} from '../../domain/validation';
import {selectRecords, useAppSelector} from '../core';
import {getFormErrors} from './getFormErrors';
import {type AthleteEntry, useAthleteEntry} from './useAthleteEntry';
import {type RecordForm, useRecordForm} from './useRecordForm';

interface TeamValues extends Team {
  /** Typed here, newest first. They join the library when the team is saved. */
  newAthletes: Athlete[];
}

export interface TeamForm extends RecordForm<TeamValues> {
  entry: AthleteEntry;
  /** Those who match the typed name. The team's own come first, and a tick moves nobody. */
  candidates: readonly Athlete[];
  setMember: (athlete: Athlete, isMember: boolean) => void;
}

const ENTRY_LEFT =
  'Add the athlete that you typed, or clear the name and chip.';

const withMember = (
  athleteIds: string[],
  {id}: Athlete,
  isMember: boolean,
): string[] =>
  athleteIds.filter(other => other !== id).concat(isMember ? id : []);

/** For `TeamFields`. Without an id in `initial`, it makes a new team. */
export function useTeamForm(
  initial: Partial<Team>,
  onSaved?: (team: Team) => void,
): TeamForm {
  const library = useAppSelector(state => selectRecords(state, 'athlete'));

  const form = useRecordForm<TeamValues, Team>({
    kind: 'team',
    id: initial.id,
    initialValues: () => ({
      id: initial.id ?? newId(),
      name: initial.name ?? '',
      athleteIds: initial.athleteIds ?? [],
      newAthletes: [],
    }),
    validate: values => getFormErrors(teamSchema, values),
    toEdits({newAthletes, ...team}) {
      const saved = teamSchema.cast(team);
      return {saved, edits: {athlete: newAthletes, team: [saved]}};
    },
    onSaved,
  });
  const {values, initialValues, setValues} = form.formik;
  const {athleteIds, newAthletes} = values;

  const known = useMemo(() => {
    const members = new Set(initialValues.athleteIds);
    const typed = new Set(newAthletes.map(({id}) => id));
    return [
      ...newAthletes,
      ...library.filter(({id}) => members.has(id)),
      ...library.filter(({id}) => !members.has(id) && !typed.has(id)),
    ];
  }, [library, initialValues, newAthletes]);

  const entry = useAthleteEntry(known, (athlete, isNew) => {
    const next = {
      ...values,
      athleteIds: withMember(athleteIds, athlete, true),
      newAthletes: isNew ? [athlete, ...newAthletes] : newAthletes,
    };
    const refusal = getFormErrors<Team>(
      teamSchema,
      next,
    ).athleteIds?.toString();
    if (!refusal) {
      void setValues(next);
    }
    return refusal;
  });

  const {clear} = entry;
  const setMember = useCallback(
    (athlete: Athlete, isMember: boolean) => {
      clear();
      void setValues(last => ({
        ...last,
        athleteIds: withMember(last.athleteIds, athlete, isMember),
        // Unticking one who was typed here takes back a slip, and frees their chip.
        newAthletes: last.newAthletes.filter(({id}) => id !== athlete.id),
      }));
    },
    [clear, setValues],
  );

  return {
    ...form,
    entry,
    candidates: matching(known, entry.name),
    dirty: form.dirty || !entry.isBlank,
    setMember,
    // What is left may be half a search as well as a whole athlete, so the user decides.
    save: entry.isBlank ? form.save : () => entry.refuse(ENTRY_LEFT),
    reset() {
      entry.clear();
      form.reset();
    },
  };
}
