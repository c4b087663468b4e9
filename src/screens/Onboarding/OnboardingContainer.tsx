import {useNavigation} from '@react-navigation/native';
import type {FC} from 'react';
import {useAppDispatch} from '../../core';
import {type RootStackParams, Routes} from '../../navigation/routes';
import {onboardingLeft} from './guide.slice';
import {StepsContainer} from './StepsContainer';

export const OnboardingContainer: FC = () => {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();

  const leaveFor = (...stack: (keyof RootStackParams)[]): void => {
    dispatch(onboardingLeft());
    navigation.reset({
      index: stack.length - 1,
      routes: stack.map(name => ({name})),
    });
  };

  return (
    <StepsContainer
      finish={{
        label: 'Get started',
        onPress: () => leaveFor(Routes.TABS, Routes.SIGN_IN),
      }}
      leave={{label: 'Skip', onPress: () => leaveFor(Routes.TABS)}}
    />
  );
};
