import {StackActions, useNavigation} from '@react-navigation/native';
import {Routes} from '../navigation/routes';

/** Returns a function that pushes workout `id` on the current stack, at the laps of `athleteId`. */
export function usePushWorkout(): (id: string, athleteId?: string) => void {
  const navigation = useNavigation();
  return (id, athleteId) => {
    // The screen takes presses until the transition ends, so a double tap would push twice.
    if (navigation.isFocused()) {
      navigation.dispatch(
        StackActions.push(Routes.WORKOUT, {id, athlete: athleteId}),
      );
    }
  };
}
