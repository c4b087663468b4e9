import type {FC} from 'react';
import {StyleSheet} from 'react-native';
import {countOf, SPORT_LABELS} from '../../../../domain/format';
import {type Sport, SPORTS} from '../../../../domain/model';
import {
  Card,
  CardHeading,
  Dropdown,
  Link,
  type Option,
  Text,
} from '../../../components';
import {space} from '../../../utils';
import type {History} from '../useHistory';
import {FilterFields} from './FilterFields';

interface FiltersCardProps {
  history: History;
}

const SPORT_OPTIONS: Option<Sport | 'any'>[] = [
  {value: 'any', label: 'Any sport'},
  ...SPORTS.map(sport => ({value: sport, label: SPORT_LABELS[sport]})),
];

export const FiltersCard: FC<FiltersCardProps> = ({history}) => {
  const {sports} = history.filters;
  return (
    <Card style={styles.card}>
      <CardHeading title="Filters">
        <Link label="Clear all" onPress={history.allCleared} />
      </CardHeading>
      <FilterFields history={history}>
        {/* Several sports can have been ticked while the window was narrower. */}
        <Dropdown
          label="Sport"
          options={SPORT_OPTIONS}
          value={sports.length > 1 ? null : (sports[0] ?? 'any')}
          placeholder={countOf(sports.length, 'sport')}
          style={styles.sport}
          onChange={sport =>
            history.filtersChanged({sports: sport === 'any' ? [] : [sport]})
          }
        />
      </FilterFields>
      <Text variant="caption" color="quiet" align="center">
        {history.pickedDay
          ? 'Pick the day again to see every day.'
          : 'Pick a day to see only its workouts.'}
      </Text>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {flexGrow: 1, gap: space.sm, paddingVertical: space.sm},
  sport: {flex: 1},
});
