import type {FC} from 'react';
import {StyleSheet} from 'react-native';
import {formatElapsed} from '../../../domain/format';
import type {Workout} from '../../../domain/model';
import type {Standing} from '../../../domain/timing';
import {Figure} from '../../components';
import {useStopwatch} from './useClocks';

interface StopwatchContainerProps {
  workout: Workout;
  standing: Standing;
}

/** The only part of a row that ticks. */
export const StopwatchContainer: FC<StopwatchContainerProps> = ({
  workout,
  standing: {activity, chipIds},
}) => {
  const stopwatch = useStopwatch(workout, activity);
  const isRunning = stopwatch?.state === 'running';
  const chips = chipIds.length > 0 ? `Chip ${chipIds.join(', ')}` : 'No chip';
  return (
    <Figure
      size={13}
      weight="regular"
      color={isRunning ? 'link' : 'quiet'}
      style={styles.steady}>
      {stopwatch
        ? `${isRunning ? 'Running' : 'Rest'} ${formatElapsed(stopwatch.elapsedMs)}`
        : chips}
      {stopwatch && chipIds.length === 0 && ` · ${chips}`}
    </Figure>
  );
};

const styles = StyleSheet.create({
  // The figures beside it stay put when a rest turns into a run.
  steady: {minWidth: 80},
});
