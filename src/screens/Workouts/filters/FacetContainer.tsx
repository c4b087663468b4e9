import {type FC, useMemo} from 'react';
import {StyleSheet} from 'react-native';
import {choicesOf, type Facet, type Named} from '../../../../domain/history';
import {Dropdown} from '../../../components';
import {selectRecords, useAppSelector} from '../../../core';
import type {History} from '../useHistory';

interface FacetContainerProps {
  facet: Facet;
  history: History;
}

const LABELS = {exercise: 'Exercise', team: 'Team', athlete: 'Athlete'};

const valueOf = (choice: Named | null): string =>
  choice ? (choice.id ?? `named ${choice.name}`) : 'any';

/** Goes in a row, which it shares equally with its neighbour. */
export const FacetContainer: FC<FacetContainerProps> = ({facet, history}) => {
  const workouts = useAppSelector(state => selectRecords(state, 'workout'));
  const library = useAppSelector(state => selectRecords(state, facet));
  const chosen = history.filters[facet];
  const offered = useMemo(
    () => choicesOf(facet, workouts, library),
    [facet, workouts, library],
  );
  // What is chosen stays in the list, even once it has been deleted.
  const choices = new Map(
    [null, ...offered, chosen].map(choice => [valueOf(choice), choice]),
  );

  return (
    <Dropdown
      label={LABELS[facet]}
      options={Array.from(choices, ([value, choice]) => ({
        value,
        label: choice?.name ?? `Any ${facet}`,
      }))}
      value={valueOf(chosen)}
      style={styles.field}
      onChange={value => history.filtersChanged({[facet]: choices.get(value)})}
    />
  );
};

const styles = StyleSheet.create({
  field: {flex: 1},
});
