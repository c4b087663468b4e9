import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import type {WorkoutPreview} from '../../../domain/api';
import type {Formatter} from '../../../domain/format';
import {Figure, ListRow, RankDisc, StatTiles} from '../../components';

interface SharedTimesProps {
  workout: WorkoutPreview;
  format: Formatter;
}

export const SharedTimes: FC<SharedTimesProps> = ({
  workout: {athleteCount, leaders},
  format,
}) => {
  const [first] = leaders;
  if (first && athleteCount === 1) {
    return (
      <StatTiles
        stats={[
          {label: 'Best', value: format.time(first.bestMs), best: true},
          {label: 'Slowest', value: format.time(first.slowestMs)},
          {label: 'Average', value: format.time(first.averageMs)},
        ]}
      />
    );
  }
  const times = leaders.map(({bestMs}) => format.time(bestMs));
  return (
    <View style={styles.rows}>
      {leaders.map(({athleteId, name, bestMs}) => {
        const rank = times.indexOf(format.time(bestMs)) + 1;
        return (
          <ListRow
            key={athleteId}
            title={name}
            tone={rank === 1 ? 'best' : 'plain'}
            leading={<RankDisc rank={rank} />}>
            <Figure>{format.time(bestMs)}</Figure>
          </ListRow>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  rows: {gap: 4},
});
