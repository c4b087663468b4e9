import {useNavigation} from '@react-navigation/native';
import type {FC} from 'react';
import {Screen, showToast} from '../../components';
import {selectConflicts, useAppSelector, useServices} from '../../core';
import {useOpenRecord} from '../../hooks/useOpenRecord';
import {useServerCalls} from '../../hooks/useSync';
import {Routes} from '../../navigation/routes';
import {selectReach} from '../Account/account.slice';
import {SignInPromptContainer} from '../Account/SignInPromptContainer';
import {selectPending} from './sync.slice';
import {SyncView} from './SyncView';
import {useSyncSummary} from './useSyncSummary';

export const SyncContainer: FC = () => {
  const {status} = useServices().sync;
  const navigation = useNavigation();
  const openRecord = useOpenRecord();
  const {syncNow} = useServerCalls();
  const summary = useSyncSummary();
  const reach = useAppSelector(selectReach);
  const conflicts = useAppSelector(selectConflicts);
  const pending = useAppSelector(selectPending);

  // With nothing to send or fetch, no word on the screen would answer the press.
  async function syncAndConfirm(): Promise<void> {
    const before = status.get().lastSyncAt ?? 0;
    await syncNow();
    if ((status.get().lastSyncAt ?? 0) > before) {
      showToast('Sync finished');
    }
  }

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
          {...{summary, reach, conflicts, pending}}
          onSync={syncAndConfirm}
          onSignIn={() => navigation.navigate(Routes.SIGN_IN)}
          onOpen={openRecord}
        />
      )}
    </Screen>
  );
};
