import {useNavigation} from '@react-navigation/native';
import type {FC} from 'react';
import {Screen} from '../../components';
import {selectConflicts, useAppSelector} from '../../core';
import {useOpenRecord} from '../../hooks/useOpenRecord';
import {useServerCalls} from '../../hooks/useSync';
import {Routes} from '../../navigation/routes';
import {selectReach} from '../Account/account.slice';
import {SignInPromptContainer} from '../Account/SignInPromptContainer';
import {selectPending, selectSync} from './sync.slice';
import {SyncView} from './SyncView';
import {useSyncSummary} from './useSyncSummary';

export const SyncContainer: FC = () => {
  const navigation = useNavigation();
  const openRecord = useOpenRecord();
  const {syncNow} = useServerCalls();
  const summary = useSyncSummary();
  const reach = useAppSelector(selectReach);
  const {running} = useAppSelector(selectSync);
  const conflicts = useAppSelector(selectConflicts);
  const pending = useAppSelector(selectPending);

  return (
    <Screen title="Sync">
      {reach === 'guest' ? (
        <SignInPromptContainer
          icon={summary.icon}
          title={summary.label}
          message={summary.message}
        />
      ) : (
        <SyncView
          {...{summary, reach, running, conflicts, pending}}
          onSync={syncNow}
          onSignIn={() => navigation.navigate(Routes.SIGN_IN)}
          onOpen={openRecord}
        />
      )}
    </Screen>
  );
};
