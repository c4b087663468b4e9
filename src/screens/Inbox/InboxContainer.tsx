import {type FC, useEffect, useState} from 'react';
import {Button, Screen} from '../../components';
import {useAppSelector} from '../../core';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useServerCalls} from '../../hooks/useSync';
import {selectAccount, selectReach} from '../Account/account.slice';
import {SignInPromptContainer} from '../Account/SignInPromptContainer';
import {selectInbox} from './inbox.slice';
import {InboxView} from './InboxView';
import {ShareCardContainer} from './ShareCardContainer';
import {useAcceptedToast} from './useAcceptedToast';

const PAGE_SIZE = 20;

export const InboxContainer: FC = () => {
  const inbox = useAppSelector(selectInbox);
  const {status, user} = useAppSelector(selectAccount);
  const offline = useAppSelector(selectReach) === 'offline';
  const {refreshInbox} = useServerCalls();
  const retry = useAsyncAction(refreshInbox);
  const onAccepted = useAcceptedToast();
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  const shares = inbox.shares ?? [];

  useEffect(() => {
    void refreshInbox();
  }, [refreshInbox]);

  return (
    <Screen title="Shared inbox">
      {status !== 'signedIn' ? (
        <SignInPromptContainer
          icon="inbox-arrow-down"
          title="Sign in to receive shares"
          message="Other Lapbeam users send workouts and exercises to the address of your account."
        />
      ) : (
        <InboxView {...inbox} {...{offline, retry}} email={user.email}>
          {shares.slice(0, shownCount).map(share => (
            <ShareCardContainer
              key={share.id}
              share={share}
              disabled={offline}
              onAccepted={onAccepted}
            />
          ))}
          {shares.length > shownCount && (
            <Button
              variant="plain"
              label="Show older shares"
              onPress={() => setShownCount(shownCount + PAGE_SIZE)}
            />
          )}
        </InboxView>
      )}
    </Screen>
  );
};
