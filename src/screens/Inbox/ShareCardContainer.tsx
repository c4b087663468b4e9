import type {FC} from 'react';
import type {InboxShare} from '../../../domain/api';
import {useServices} from '../../core';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useFormatter} from '../../hooks/useFormatter';
import {useToday} from '../../hooks/useToday';
import {ShareCard} from './ShareCard';
import type {AcceptedShare} from './useAcceptedToast';

interface ShareCardContainerProps {
  share: InboxShare;
  disabled: boolean;
  onAccepted: (share: AcceptedShare) => void;
}

export const ShareCardContainer: FC<ShareCardContainerProps> = ({
  share,
  disabled,
  onAccepted,
}) => {
  const {inbox} = useServices();
  const today = useToday();
  const format = useFormatter(
    share.kind === 'workout' ? share.resolutionMs : undefined,
  );
  const dismiss = useAsyncAction(() => inbox.answer(share.id, 'dismissed'));
  const accept = useAsyncAction(async () => {
    const {recordId} = await inbox.answer(share.id, 'accepted');
    onAccepted({...share, recordId});
  });

  return <ShareCard {...{share, today, format, disabled, accept, dismiss}} />;
};
