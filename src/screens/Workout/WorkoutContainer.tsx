import type {FC, ReactNode} from 'react';
import {isRunning} from '../../../domain/model';
import {Button, Card, EmptyState, Row, Skeleton} from '../../components';
import {selectLoaded, selectRecord, useAppSelector} from '../../core';
import {useOpenTab} from '../../hooks/useOpenTab';
import {Routes} from '../../navigation/routes';
import {DeleteContainer} from './DeleteContainer';
import {ResultsContainer} from './ResultsContainer';
import {useDetections} from './useDetections';
import {useWorkoutRoute} from './useWorkoutRoute';
import {WorkoutFrame} from './WorkoutFrame';

export const WorkoutContainer: FC = () => {
  const route = useWorkoutRoute();
  const openTab = useOpenTab();
  const loaded = useAppSelector(selectLoaded);
  const workout = useAppSelector(state =>
    selectRecord(state, 'workout', route.id),
  );
  const detections = useDetections(route.isBuried ? undefined : workout);

  if (workout && detections.data) {
    return (
      <ResultsContainer
        key={workout.id}
        workout={workout}
        detections={detections.data}
        route={route}
      />
    );
  }

  function whyNot(): ReactNode {
    if (!workout && loaded === 'all') {
      return (
        <EmptyState
          icon="magnify"
          title="This workout is not here"
          message="It has been deleted, or has not reached this device yet. Sign in and sync if it is in your account.">
          <Button
            label="See all workouts"
            onPress={() =>
              openTab({
                screen: Routes.WORKOUTS_TAB,
                params: {screen: Routes.WORKOUTS, pop: true},
              })
            }
          />
        </EmptyState>
      );
    }
    if (workout && isRunning(workout)) {
      return (
        <EmptyState
          icon="timer-outline"
          title="This session is still running"
          message="Its laps, chart and exports are here once you stop it.">
          <Button
            label="Go to Live"
            onPress={() => openTab({screen: Routes.SESSION_TAB})}
          />
        </EmptyState>
      );
    }
    if (workout && detections.isError) {
      return (
        <EmptyState
          icon="alert-circle-outline"
          title={`“${workout.title}” cannot be opened`}
          message={detections.error.message}>
          <Row>
            <Button grow label="Try again" onPress={detections.refetch} />
            <DeleteContainer workout={workout} onDeleted={route.leave} />
          </Row>
        </EmptyState>
      );
    }
    return <Skeleton heading rows={6} />;
  }

  return (
    <WorkoutFrame>
      <Card>{whyNot()}</Card>
    </WorkoutFrame>
  );
};
