import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {FC} from 'react';
import {lazyScreen} from './lazyScreen';
import {Routes, type WorkoutsStackParams} from './routes';
import {stackProps} from './ScreenFrame';

const Stack = createNativeStackNavigator<WorkoutsStackParams>();

const Workouts = lazyScreen(
  async () =>
    (await import('../screens/Workouts/WorkoutsContainer')).WorkoutsContainer,
);

export const WorkoutsStack: FC = () => (
  <Stack.Navigator {...stackProps}>
    <Stack.Screen name={Routes.WORKOUTS} component={Workouts} />
  </Stack.Navigator>
);
