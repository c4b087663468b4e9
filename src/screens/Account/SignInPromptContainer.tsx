import {useNavigation} from '@react-navigation/native';
import type {FC} from 'react';
import {Button, Card, EmptyState, Skeleton} from '../../components';
import {useAppSelector} from '../../core';
import {Routes} from '../../navigation/routes';
import type {IconName} from '../../utils';
import {selectAccount} from './account.slice';

interface SignInPromptContainerProps {
  icon: IconName;
  title: string;
  message: string;
}

/** Stands in for the content of a screen that needs an account. */
export const SignInPromptContainer: FC<SignInPromptContainerProps> = words => {
  const navigation = useNavigation();
  const {status} = useAppSelector(selectAccount);
  return (
    <Card>
      {status === 'starting' ? (
        <Skeleton heading />
      ) : (
        <EmptyState {...words}>
          <Button
            label={status === 'expired' ? 'Sign in again' : 'Sign in'}
            onPress={() => navigation.navigate(Routes.SIGN_IN)}
          />
        </EmptyState>
      )}
    </Card>
  );
};
