import {useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useAppSelector, useServices} from '../core';
import {useOpenTab} from '../hooks/useOpenTab';
import {selectAccount} from '../screens/Account/account.slice';
import {Routes} from './routes';

/** Leads to Sign-in when a sign-in has ended, and to the inbox from a notification. */
export function useAccountRouting(): void {
  const {notifier} = useServices().platform;
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const {status} = useAppSelector(selectAccount);

  useEffect(() => {
    if (status === 'expired') {
      navigation.navigate(Routes.SIGN_IN);
    }
  }, [status, navigation]);

  useEffect(
    () =>
      notifier.onMessage(() =>
        openTab({
          screen: Routes.LIBRARY_TAB,
          params: {screen: Routes.INBOX, initial: false},
        }),
      ),
    [notifier, openTab],
  );
}

/**
 * Changes with the account, so that no open screen carries one account's data into the next. It
 * holds still as the first account loads, which would otherwise lose the address that was opened.
 */
export function useAccountKey(): string {
  const {status, user} = useAppSelector(selectAccount);
  const owner = status === 'starting' ? null : (user?.id ?? 'guest');
  const [first, setFirst] = useState(owner);
  if (first === null && owner !== null) {
    setFirst(owner);
  }
  return owner === first || owner === null ? 'first' : owner;
}
