import {StackActions, useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';
import {Routes} from '../../navigation/routes';
import {useSignInFlow} from './signInFlow';

/** Forgets what was typed and returns to the tabs, which lie under every one of these screens. */
export function useLeaveSignIn(): () => void {
  const navigation = useNavigation();
  const {setTyped} = useSignInFlow();
  return useCallback(() => {
    setTyped({});
    navigation.dispatch(StackActions.popTo(Routes.TABS));
  }, [navigation, setTyped]);
}
