import {useMemo, useState} from 'react';
import type {Athlete} from '../../../domain/model';
import {showFailure} from '../../components';
import {useAppDispatch, useAppSelector, useServices} from '../../core';
import {type Choices, choicesOf} from './choices';
import {selectSetup, type Setup, setupChanged} from './setup.slice';

export interface SetupForm {
  choices: Choices;
  /** Those of the invited who have not been unticked. */
  present: readonly Athlete[];
  choose: (change: Partial<Setup>) => void;
  setPresent: (athleteId: string, isPresent: boolean) => void;
  start: () => void;
}

export function useSetup(): SetupForm {
  const dispatch = useAppDispatch();
  const {recorder, store} = useServices();
  const setup = useAppSelector(selectSetup);
  const records = useAppSelector(state => state.records);
  const choices = useMemo(() => choicesOf(setup, records), [setup, records]);
  // Not remembered: whoever is away today is expected back next time.
  const [absentIds, setAbsentIds] = useState<string[]>([]);
  const {sport, exercise, who, athlete, team, invited} = choices;
  const present = invited.filter(
    ({id}) => who === 'athlete' || !absentIds.includes(id),
  );

  const choose = (change: Partial<Setup>): void => {
    dispatch(setupChanged(change));
  };

  const start = async (): Promise<void> => {
    if (!exercise) {
      return;
    }
    recorder.start({
      exercise,
      team: (who === 'team' && team) || null,
      athletes: present,
    });
    choose({
      sport,
      who,
      exerciseId: exercise.id,
      athleteId: athlete?.id ?? null,
      teamId: team?.id ?? null,
      pinnedIds: [],
    });
    if (!records.exercise.some(({id}) => id === exercise.id)) {
      await store.save({exercise: [exercise]});
    }
  };

  return {
    choices,
    present,
    choose,
    setPresent: (athleteId, isPresent) =>
      setAbsentIds(ids =>
        isPresent ? ids.filter(id => id !== athleteId) : [...ids, athleteId],
      ),
    start: () => start().catch(showFailure),
  };
}
