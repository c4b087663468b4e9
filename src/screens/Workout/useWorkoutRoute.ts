import {
  type RouteProp,
  StackActions,
  useNavigation,
  useNavigationState,
  useRoute,
} from '@react-navigation/native';
import type {NativeStackNavigationProp} from '@react-navigation/native-stack';
import {usePushWorkout} from '../../hooks/usePushWorkout';
import type {Routes, WorkoutsStackParams} from '../../navigation/routes';

type Name = typeof Routes.WORKOUT;

export interface WorkoutRoute {
  id: string;
  /** The member of a team whose laps are shown in place of the standings. */
  athleteId?: string;
  /** Two screens or more lie over this one, so it need not hold its detections. */
  isBuried: boolean;
  showAthlete(athleteId: string): void;
  showStandings(): void;
  /** Goes back to what was open before this workout. */
  leave(): void;
}

/** The workout screen's place in whichever stack it was opened on. */
export function useWorkoutRoute(): WorkoutRoute {
  const navigation =
    useNavigation<NativeStackNavigationProp<WorkoutsStackParams, Name>>();
  const {key, params} = useRoute<RouteProp<WorkoutsStackParams, Name>>();
  const {id, athlete} = params;
  const pushWorkout = usePushWorkout();
  const isBuried = useNavigationState(({routes}) =>
    routes.slice(0, -2).some(route => route.key === key),
  );
  const isOverStandings = (): boolean =>
    navigation.getState().routes.at(-2)?.params?.id === id;

  return {
    id,
    athleteId: athlete,
    isBuried,
    showAthlete: athleteId =>
      athlete
        ? navigation.setParams({athlete: athleteId})
        : pushWorkout(id, athleteId),
    showStandings: () =>
      isOverStandings()
        ? navigation.goBack()
        : navigation.setParams({athlete: undefined}),
    leave() {
      if (navigation.getState().index > 0) {
        navigation.dispatch(StackActions.pop(isOverStandings() ? 2 : 1));
      }
    },
  };
}
