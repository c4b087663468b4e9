import type {FC} from 'react';
import {IconDisc} from '../../components';
import {useAppSelector, useServices} from '../../core';
import {Routes} from '../../navigation/routes';
import {selectReach} from '../Account/account.slice';
import {LinkCard} from '../Library/LinkCard';
import {useLibraryNavigation} from '../Library/useLibraryNavigation';
import {selectSessionPhase} from '../Live/live.slice';
import {selectInbox} from './inbox.slice';
import {inboxSummary} from './inboxSummary';

/** The way to the Shared inbox, at the top of the Library. */
export const InboxCardContainer: FC = () => {
  const navigation = useLibraryNavigation();
  const {notifier} = useServices().platform;
  const inbox = useAppSelector(selectInbox);
  const reach = useAppSelector(selectReach);
  const isSessionRunning = useAppSelector(selectSessionPhase) === 'running';

  function openInbox(): void {
    navigation.navigate(Routes.INBOX);
    // Here the user sees what notifications are for, and some browsers ask only after a press.
    if (reach === 'open') {
      void notifier.register();
    }
  }

  return (
    <LinkCard
      title="Shared inbox"
      detail={inboxSummary(inbox, reach, isSessionRunning)}
      leading={
        <IconDisc icon="inbox-arrow-down" count={inbox.shares?.length} />
      }
      onPress={openInbox}
    />
  );
};
