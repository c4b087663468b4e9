import {StackActions} from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigatorProps,
} from '@react-navigation/native-stack';
import {type FC, type ReactElement, useCallback, useState} from 'react';
import {Platform} from 'react-native';
import {useIsModalOpen} from '../components';
import {usePaneCount} from '../screens/Workouts/panes';
import {lazyScreen} from './lazyScreen';
import {Routes, type WorkoutsStackParams} from './routes';
import {stackProps} from './ScreenFrame';

const Stack = createNativeStackNavigator<WorkoutsStackParams>();

const Workouts = lazyScreen(
  async () =>
    (await import('../screens/Workouts/WorkoutsContainer')).WorkoutsContainer,
);
export const Workout = lazyScreen(
  async () =>
    (await import('../screens/Workout/WorkoutContainer')).WorkoutContainer,
);
const Panes = lazyScreen(
  async () =>
    (await import('../screens/Workouts/PanesContainer')).PanesContainer,
);

type LayoutProps = Parameters<
  NonNullable<NativeStackNavigatorProps['layout']>
>[0];

/** The stack becomes the last pane, so the open workout keeps its address and the list its place. */
const BesideTheList: FC<LayoutProps> = ({
  state,
  descriptors,
  navigation,
  children,
}) => {
  const [root] = Object.values(descriptors);
  const {params = {}} = state.routes[state.index] ?? {};
  const openId = 'id' in params ? String(params.id) : undefined;

  const open = useCallback(
    (id: string) => {
      // A browser's Back retraces every workout. A tablet's closes the open one.
      const action = openId && Platform.OS !== 'web' ? 'replace' : 'push';
      if (id !== openId) {
        navigation.dispatch(StackActions[action](Routes.WORKOUT, {id}));
      }
    },
    [navigation, openId],
  );

  return (
    root &&
    stackProps.screenLayout({
      route: root.route,
      navigation: root.navigation,
      children: (
        <Panes openId={openId} onOpen={open}>
          {children}
        </Panes>
      ),
    })
  );
};

const inPanes = {
  layout: (props: LayoutProps): ReactElement => <BesideTheList {...props} />,
  screenOptions: {...stackProps.screenOptions, animation: 'none'},
} as const;

/** A change remounts the stack and drops typed text, so it waits until no modal is open. */
function useHasPanes(): boolean {
  const fitsPanes = usePaneCount() > 1;
  const isModalOpen = useIsModalOpen();
  const [hasPanes, setHasPanes] = useState(fitsPanes);
  if (hasPanes !== fitsPanes && !isModalOpen) {
    setHasPanes(fitsPanes);
  }
  return hasPanes;
}

export const WorkoutsStack: FC = () => (
  <Stack.Navigator {...stackProps} {...(useHasPanes() && inPanes)}>
    <Stack.Screen name={Routes.WORKOUTS} component={Workouts} />
    <Stack.Screen
      name={Routes.WORKOUT}
      component={Workout}
      options={{title: 'Workout'}}
    />
  </Stack.Navigator>
);
