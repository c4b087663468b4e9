import type {FC, PropsWithChildren} from 'react';
import {Banner, Button, Card, EmptyState, Skeleton} from '../../components';
import type {AsyncAction} from '../../hooks/useAsyncAction';
import type {InboxState} from '../../services/sharing';

interface InboxViewProps extends InboxState, PropsWithChildren {
  /** The user's own. */
  email: string;
  offline: boolean;
  retry: AsyncAction;
}

const NoShares: FC<InboxViewProps> = ({
  shares,
  problem,
  email,
  offline,
  retry,
}) => {
  if (offline) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        title="You are offline"
        message="Shares wait for you in your account. Connect to see them."
      />
    );
  }
  if (problem) {
    return (
      <EmptyState
        icon="cloud-alert-outline"
        title="Cannot look for shares"
        message={problem}>
        <Button label="Try again" busy={retry.busy} onPress={retry.run} />
      </EmptyState>
    );
  }
  return shares ? (
    <EmptyState
      icon="inbox-arrow-down"
      title="Nothing waiting"
      message={`Other Lapbeam users can share workouts and exercises with you at ${email}.`}
    />
  ) : (
    <Skeleton heading rows={2} />
  );
};

/** Its children are the cards of the shares. */
export const InboxView: FC<InboxViewProps> = ({children, ...inbox}) => {
  const {shares, problem, offline} = inbox;
  if (!shares?.length) {
    return (
      <Card>
        <NoShares {...inbox} />
      </Card>
    );
  }
  return (
    <>
      {offline && (
        <Banner
          icon="cloud-off-outline"
          title="You are offline"
          message="Connect to accept or dismiss these."
        />
      )}
      {!offline && problem !== null && (
        <Banner title="This list may be out of date" message={problem} />
      )}
      {children}
    </>
  );
};
