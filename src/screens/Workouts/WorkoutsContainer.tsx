import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import {type FC, useCallback, useContext} from 'react';
import {Card, EmptyState, Screen} from '../../components';
import {Routes, type WorkoutsStackParams} from '../../navigation/routes';
import {WorkoutFrame} from '../Workout/WorkoutFrame';
import {HistoryColumn} from './HistoryColumn';
import {NoWorkoutsContainer} from './NoWorkoutsContainer';
import {InPaneContext} from './panes';
import {useHistory} from './useHistory';

type WorkoutsContainerProps = NativeStackScreenProps<
  WorkoutsStackParams,
  typeof Routes.WORKOUTS
>;

export const WorkoutsContainer: FC<WorkoutsContainerProps> = ({navigation}) => {
  const history = useHistory();
  const open = useCallback(
    (id: string) => navigation.navigate(Routes.WORKOUT, {id}),
    [navigation],
  );

  // The list then stands beside this screen, which only keeps the place of a workout.
  if (useContext(InPaneContext)) {
    return (
      <WorkoutFrame>
        {history.isEmpty ? (
          <NoWorkoutsContainer />
        ) : (
          <Card>
            <EmptyState
              title="Pick a workout"
              message="Its times, its chart and its exports open here."
            />
          </Card>
        )}
      </WorkoutFrame>
    );
  }
  return (
    <Screen title="Workouts" scroll={false}>
      <HistoryColumn
        history={history}
        whenEmpty={<NoWorkoutsContainer />}
        onOpen={open}
      />
    </Screen>
  );
};
