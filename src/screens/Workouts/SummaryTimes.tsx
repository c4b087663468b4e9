import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Formatter} from '../../../domain/format';
import {type Summarised, topThree} from '../../../domain/history';
import {Notice} from '../../components';
import {StandingRow} from '../../components/table/StandingRow';
import {space} from '../../utils';
import {TimeTiles} from './TimeTiles';

interface SummaryTimesProps {
  workout: Summarised;
  athleteCount: number;
  format: Formatter;
}

/** One athlete's best, slowest and average, or a team's three best. */
export const SummaryTimes: FC<SummaryTimesProps> = ({
  workout,
  athleteCount,
  format,
}) => {
  const [first] = workout.summary;
  if (!first) {
    return <Notice message="No times count in this workout." />;
  }
  if (athleteCount === 1) {
    return <TimeTiles {...first} format={format} />;
  }
  return (
    <View style={styles.places}>
      {topThree(workout).map(({rank, name, bestMs}, place) => (
        <StandingRow
          key={place}
          rank={rank}
          name={name}
          time={format.time(bestMs)}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  places: {gap: space.xs},
});
