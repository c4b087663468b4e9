import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {FC} from 'react';
import {useAppDispatch, useAppSelector} from '../core';
import {onboardingLeft, selectGuide} from '../screens/Onboarding/guide.slice';
import {lazyScreen} from './lazyScreen';
import {type RootStackParams, Routes} from './routes';
import {stackProps} from './ScreenFrame';
import {FullScreen} from './SessionStack';
import {TabNavigator} from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParams>();

const Onboarding = lazyScreen(
  async () =>
    (await import('../screens/Onboarding/OnboardingContainer'))
      .OnboardingContainer,
);
const SignIn = lazyScreen(
  async () =>
    (await import('../screens/SignIn/SignInContainer')).SignInContainer,
);
const SignUp = lazyScreen(
  async () =>
    (await import('../screens/SignIn/SignUpContainer')).SignUpContainer,
);
const Verify = lazyScreen(
  async () =>
    (await import('../screens/SignIn/VerifyContainer')).VerifyContainer,
);
const Reset = lazyScreen(
  async () => (await import('../screens/SignIn/ResetContainer')).ResetContainer,
);
const NewPassword = lazyScreen(
  async () =>
    (await import('../screens/SignIn/NewPasswordContainer'))
      .NewPasswordContainer,
);

/** On the web, an address wins over the first screen: a link skips onboarding. */
export const RootStack: FC = () => {
  const dispatch = useAppDispatch();
  const onboarded = useAppSelector(state => selectGuide(state).onboarded);
  return (
    <Stack.Navigator
      {...stackProps}
      initialRouteName={onboarded ? Routes.TABS : Routes.ONBOARDING}>
      <Stack.Screen
        name={Routes.TABS}
        component={TabNavigator}
        listeners={{focus: () => dispatch(onboardingLeft())}}
      />
      <Stack.Screen name={Routes.ONBOARDING} component={Onboarding} />
      <Stack.Screen name={Routes.SIGN_IN} component={SignIn} />
      <Stack.Screen name={Routes.SIGN_UP} component={SignUp} />
      <Stack.Screen name={Routes.VERIFY} component={Verify} />
      <Stack.Screen name={Routes.RESET} component={Reset} />
      <Stack.Screen name={Routes.NEW_PASSWORD} component={NewPassword} />
      <Stack.Screen
        name={Routes.FULL_SCREEN}
        component={FullScreen}
        options={{animation: 'fade', gestureEnabled: false}}
      />
    </Stack.Navigator>
  );
};
