import type {FC, PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  formatElapsed,
  getLapNoun,
  LAP_NOUN_LABELS,
} from '../../../domain/format';
import type {Standing, Stopwatch} from '../../../domain/timing';
import {
  createCountStat,
  Figure,
  Icon,
  MedallionCard,
  Row,
  Status,
  Text,
} from '../../components';
import {space} from '../../utils';
import type {Scene} from './useScene';

interface SoloDialProps extends PropsWithChildren {
  scene: Scene;
  standing: Standing;
  elapsed: string;
  stopwatch: Stopwatch | null;
  isConnected: boolean;
}

const SWEEP_MS = 60_000;

/** A lone athlete's card. Its ring sweeps once a minute. */
export const SoloDial: FC<SoloDialProps> = ({
  scene: {
    workout: {exercise},
    format,
  },
  standing: {athlete, latestCountedLap, lapCount, distanceM},
  elapsed,
  stopwatch,
  isConnected,
  children,
}) => {
  const hr = exercise.metrics.includes('heartRate')
    ? latestCountedLap?.hr
    : null;
  const lapLabel = LAP_NOUN_LABELS[getLapNoun(exercise)];
  return (
    <MedallionCard
      left={{value: elapsed, label: 'Elapsed'}}
      right={
        distanceM && exercise.metrics.includes('distance')
          ? {value: format.distanceWithUnit(distanceM), label: 'Distance'}
          : createCountStat(lapCount, lapLabel)
      }
      medallion={
        stopwatch
          ? {
              value: formatElapsed(stopwatch.elapsedMs),
              label: stopwatch.state === 'running' ? 'Running' : 'Rest',
              progress: (stopwatch.elapsedMs % SWEEP_MS) / SWEEP_MS,
            }
          : {icon: 'timer-outline', label: 'Ready', progress: 0}
      }
      leftCorner={
        <View style={styles.status}>
          {isConnected ? (
            <Status icon="bluetooth" color="good" label="Connected" />
          ) : (
            <Status icon="bluetooth-off" color="danger" label="No link" />
          )}
        </View>
      }
      rightCorner={
        hr ? (
          <>
            <Row gap={4}>
              <Icon name="heart" size={18} color="danger" label="Heart rate" />
              <Figure size={16}>{hr}</Figure>
              <Text variant="caption" color="quiet">
                bpm
              </Text>
            </Row>
            {athlete.maxHr !== null && (
              <Text variant="caption" color="quiet" align="right">
                {format.hrShare(hr, athlete.maxHr)} of max
              </Text>
            )}
          </>
        ) : null
      }>
      {children}
    </MedallionCard>
  );
};

const styles = StyleSheet.create({
  // At a window width of 360, the label would touch the medallion.
  status: {marginLeft: -space.xs},
});
