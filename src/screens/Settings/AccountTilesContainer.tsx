import {useNavigation} from '@react-navigation/native';
import type {NativeStackNavigationProp} from '@react-navigation/native-stack';
import type {FC} from 'react';
import {SettingsTile} from '../../components';
import {useAppSelector} from '../../core';
import {useServerCalls} from '../../hooks/useSync';
import {
  type RootStackParams,
  Routes,
  type SettingsStackParams,
} from '../../navigation/routes';
import {selectAccount} from '../Account/account.slice';
import {useSyncSummary} from '../Sync/useSyncSummary';

const ACCOUNT_VALUES = {
  starting: '',
  guest: 'Sign in',
  signedIn: 'Signed in',
  expired: 'Sign in again',
};

export const AccountTilesContainer: FC = () => {
  const navigation =
    useNavigation<
      NativeStackNavigationProp<RootStackParams & SettingsStackParams>
    >();
  const {status, user} = useAppSelector(selectAccount);
  const {syncNow} = useServerCalls();
  const {label, tone} = useSyncSummary();

  return (
    <>
      <SettingsTile
        icon="account-outline"
        title="Account"
        value={ACCOUNT_VALUES[status]}
        tone={status === 'expired' ? 'danger' : undefined}
        onPress={() =>
          navigation.navigate(user ? Routes.ACCOUNT : Routes.SIGN_IN)
        }
      />
      <SettingsTile
        icon="sync"
        title="Sync now"
        value={label}
        tone={tone}
        onPress={() => {
          void syncNow();
          navigation.navigate(Routes.SYNC);
        }}
      />
    </>
  );
};
