import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Workout} from '../../../domain/model';
import {Figure, Text} from '../../components';
import {space} from '../../utils';
import {useElapsed} from './useClocks';

interface ElapsedContainerProps {
  workout: Workout;
  align: 'center' | 'right';
}

export const ElapsedContainer: FC<ElapsedContainerProps> = ({
  workout,
  align,
}) => (
  <View accessible>
    <Figure size={24} align={align}>
      {useElapsed(workout)}
    </Figure>
    <Text variant="caption" color="quiet" align={align} style={styles.label}>
      Elapsed
    </Text>
  </View>
);

const styles = StyleSheet.create({
  label: {marginTop: -space.xs},
});
