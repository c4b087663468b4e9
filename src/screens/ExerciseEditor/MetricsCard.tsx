import {useField} from 'formik';
import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {LEADING_METRIC, withMetric} from '../../../domain/exerciseDraft';
import {METRIC_LABELS, MODE_LABELS} from '../../../domain/format';
import {
  type Metric,
  METRICS,
  type Segment,
  type TimingMode,
} from '../../../domain/model';
import {lapDistanceM} from '../../../domain/timing';
import {Card, CardHeading, Notice, Text, Toggle} from '../../components';
import {space} from '../../utils';

export const MetricsCard: FC = () => {
  const [{value: metrics}, {error}, {setValue}] = useField<Metric[]>('metrics');
  const [{value: segments}] = useField<Segment[]>('segments');
  const [{value: mode}] = useField<TimingMode>('mode');
  const leading = LEADING_METRIC[mode];
  return (
    <Card style={styles.card}>
      <CardHeading title="Data shown">
        <Text variant="caption" color="quiet">
          {metrics.length} of {METRICS.length}
        </Text>
      </CardHeading>
      <View style={styles.grid}>
        {METRICS.map(metric => (
          <Toggle
            key={metric}
            label={METRIC_LABELS[metric]}
            checked={metrics.includes(metric)}
            style={styles.toggle}
            onChange={shown => setValue(withMetric(metrics, metric, shown))}
          />
        ))}
      </View>
      {error && <Notice error message={error} />}
      {!metrics.includes(leading) && (
        <Notice
          message={`${METRIC_LABELS[leading]} still shows, since ${MODE_LABELS[mode]} mode leads with it.`}
        />
      )}
      {metrics.includes('speed') && lapDistanceM(segments) === null && (
        <Notice message="To see speeds, fill in the course’s distances. Times need none." />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {gap: space.xs},
  grid: {flexDirection: 'row', flexWrap: 'wrap'},
  toggle: {minWidth: '50%'},
});
