import {useNavigation} from '@react-navigation/native';
import type {NativeStackNavigationProp} from '@react-navigation/native-stack';
import type {FC} from 'react';
import {Card, CardHeading, Icon, IconDisc} from '../../components';
import {useAppSelector, useServices} from '../../core';
import {type LibraryStackParams, Routes} from '../../navigation/routes';
import {selectReach} from '../Account/account.slice';
import {selectSessionPhase} from '../Live/live.slice';
import {selectInbox} from './inbox.slice';
import {inboxSummary} from './inboxSummary';

/** The way to the Shared inbox, at the top of the Library. */
export const InboxCardContainer: FC = () => {
  const navigation =
    useNavigation<NativeStackNavigationProp<LibraryStackParams>>();
  const {notifier} = useServices().platform;
  const inbox = useAppSelector(selectInbox);
  const reach = useAppSelector(selectReach);
  const isSessionRunning = useAppSelector(selectSessionPhase) === 'running';

  function open(): void {
    navigation.navigate(Routes.INBOX);
    // Here the user sees what notifications are for, and some browsers ask only after a press.
    if (reach === 'open') {
      void notifier.register();
    }
  }

  return (
    <Card onPress={open}>
      <CardHeading
        title="Shared inbox"
        detail={inboxSummary(inbox, reach, isSessionRunning)}
        leading={
          <IconDisc icon="inbox-arrow-down" count={inbox.shares?.length} />
        }>
        <Icon name="chevron-right" color="quiet" />
      </CardHeading>
    </Card>
  );
};
