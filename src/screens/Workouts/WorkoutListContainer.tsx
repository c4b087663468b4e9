import {type FC, type ReactNode, useCallback} from 'react';
import {isRunning, type Workout} from '../../../domain/model';
import {useAppSelector} from '../../core';
import {useOpenTab} from '../../hooks/useOpenTab';
import {Routes} from '../../navigation/routes';
import {selectSettings} from '../Settings/settings.slice';
import type {History} from './useHistory';
import {WorkoutList} from './WorkoutList';

export interface Opening {
  /** The workout that is open beside the list. */
  openId?: string;
  onOpen: (id: string) => void;
}

interface WorkoutListContainerProps extends Opening {
  history: History;
  header?: ReactNode;
}

export const WorkoutListContainer: FC<WorkoutListContainerProps> = ({
  onOpen,
  ...list
}) => {
  const units = useAppSelector(selectSettings);
  const openTab = useOpenTab();
  const open = useCallback(
    (workout: Workout) =>
      isRunning(workout)
        ? openTab({screen: Routes.SESSION_TAB})
        : onOpen(workout.id),
    [openTab, onOpen],
  );
  return <WorkoutList {...list} units={units} onOpen={open} />;
};
