import type {FC} from 'react';
import type {User} from '../../../domain/api';
import {
  Banner,
  Button,
  Card,
  CardHeading,
  IconDisc,
  ListRow,
  Notice,
  RowList,
  Spinner,
} from '../../components';
import type {AsyncAction} from '../../hooks/useAsyncAction';
import type {Reach} from './account.slice';
import {STOP_FIRST} from './words';

export type AccountTask = 'rename' | 'password' | 'signOut' | 'delete';

interface AccountViewProps {
  user: User;
  reach: Reach;
  sessionRuns: boolean;
  download: AsyncAction;
  onTask: (task: AccountTask) => void;
  onSignIn: () => void;
}

export const AccountView: FC<AccountViewProps> = ({
  user: {displayName, email},
  reach,
  sessionRuns,
  download,
  onTask,
  onSignIn,
}) => {
  const cutOff = reach !== 'open';
  return (
    <>
      {reach === 'offline' && (
        <Banner
          icon="cloud-off-outline"
          title="You are offline"
          message="Connect to change your account."
        />
      )}
      {reach === 'expired' && (
        <Banner
          title="Your sign-in has ended"
          message="Your data is safe on this device."
          action={{label: 'Sign in', onPress: onSignIn}}
        />
      )}
      <Card>
        <CardHeading
          title={displayName}
          detail={email}
          leading={<IconDisc name={displayName} />}
        />
        <RowList>
          <ListRow
            icon="account-outline"
            title="Change name"
            detail="Shown to those you share with"
            disabled={cutOff}
            onPress={() => onTask('rename')}
          />
          <ListRow
            icon="lock-outline"
            title="Change password"
            detail="Signs your other devices out"
            disabled={cutOff}
            onPress={() => onTask('password')}
          />
          <ListRow
            icon="tray-arrow-down"
            title="Download your data"
            detail="All that has synced, in one file"
            chevron={!download.busy}
            aria-busy={download.busy}
            disabled={cutOff || download.busy}
            onPress={download.run}>
            {download.busy && <Spinner />}
          </ListRow>
        </RowList>
        {sessionRuns && <Notice icon="timer-outline" message={STOP_FIRST} />}
        <Button
          variant="outline"
          icon="logout"
          label="Sign out"
          disabled={sessionRuns}
          onPress={() => onTask('signOut')}
        />
      </Card>
      <Card>
        <CardHeading
          title="Leaving Lapbeam?"
          detail="Deleting your account erases all of its data for good. Download it first if you want to keep it."
        />
        <Button
          variant="danger"
          icon="trash-can-outline"
          label="Delete account"
          disabled={cutOff || sessionRuns}
          onPress={() => onTask('delete')}
        />
      </Card>
    </>
  );
};
