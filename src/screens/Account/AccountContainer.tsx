import {useNavigation} from '@react-navigation/native';
import {type FC, useState} from 'react';
import {Screen, showToast} from '../../components';
import {selectPendingCount, useAppSelector, useServices} from '../../core';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {Routes} from '../../navigation/routes';
import {selectSessionPhase} from '../Live/live.slice';
import {selectAccount, selectReach} from './account.slice';
import {AccountFormsContainer} from './AccountFormsContainer';
import {type AccountTask, AccountView} from './AccountView';
import {SignInPromptContainer} from './SignInPromptContainer';
import {SignOutDialog} from './SignOutDialog';

export const AccountContainer: FC = () => {
  const {account} = useServices();
  const navigation = useNavigation();
  const {user} = useAppSelector(selectAccount);
  const reach = useAppSelector(selectReach);
  const pendingCount = useAppSelector(selectPendingCount);
  const sessionRuns = useAppSelector(selectSessionPhase) === 'running';
  const [task, setTask] = useState<AccountTask>();
  const close = (): void => setTask(undefined);
  const closeIfOpen = (doneTask: AccountTask): void =>
    setTask(openTask => (openTask === doneTask ? undefined : openTask));

  const download = useAsyncAction(account.downloadData);
  const signOut = useAsyncAction(async () => {
    await account.signOut();
    showToast('You are signed out');
  });

  return (
    <Screen title="Account">
      {user ? (
        <>
          <AccountView
            {...{user, reach, sessionRuns, download}}
            onTask={setTask}
            onSignIn={() => navigation.navigate(Routes.SIGN_IN)}
          />
          <AccountFormsContainer
            {...{user, task}}
            onClose={close}
            onDone={closeIfOpen}
          />
          <SignOutDialog
            visible={task === 'signOut'}
            pendingCount={pendingCount}
            busy={signOut.busy}
            onConfirm={signOut.run}
            onClose={close}
          />
        </>
      ) : (
        <SignInPromptContainer
          icon="account-outline"
          title="You are not signed in"
          message="An account is free. It keeps your workouts on every device and on the web, and lets you share them."
        />
      )}
    </Screen>
  );
};
