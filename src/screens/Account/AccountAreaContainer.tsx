import {useNavigation} from '@react-navigation/native';
import type {FC} from 'react';
import {Link} from '../../components';
import {useAppSelector} from '../../core';
import {useOpenTab} from '../../hooks/useOpenTab';
import {Routes} from '../../navigation/routes';
import {useSyncSummary} from '../Sync/useSyncSummary';
import {selectAccount} from './account.slice';
import {AccountArea} from './AccountArea';

/** In the header of a wide window. */
export const AccountAreaContainer: FC = () => {
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const {status, user} = useAppSelector(selectAccount);
  const sync = useSyncSummary();

  const open = (screen: typeof Routes.ACCOUNT | typeof Routes.SYNC) => () =>
    openTab({
      screen: Routes.SETTINGS_TAB,
      params: {screen, initial: false, pop: true},
    });

  return user ? (
    <AccountArea
      name={user.displayName}
      sync={sync}
      onSync={open(Routes.SYNC)}
      onAccount={open(Routes.ACCOUNT)}
    />
  ) : (
    status === 'guest' && (
      <Link
        icon="login"
        label="Sign in to sync"
        onPress={() => navigation.navigate(Routes.SIGN_IN)}
      />
    )
  );
};
