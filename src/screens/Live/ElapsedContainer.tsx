import type {FC} from 'react';
import type {Workout} from '../../../domain/model';
import {Figure} from '../../components';
import {useElapsed} from './useClocks';

interface ElapsedContainerProps {
  workout: Workout;
}

export const ElapsedContainer: FC<ElapsedContainerProps> = ({workout}) => (
  <Figure size={24} align="right">
    {useElapsed(workout)}
  </Figure>
);
