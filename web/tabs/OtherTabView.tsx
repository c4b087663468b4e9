import type {FC} from 'react';
import {Button, Card, EmptyState, Notice, Screen} from '../../src/components';
import type {TabStatus} from './messages';

interface OtherTabViewProps {
  /** This tab ran the app until the other took over. */
  handedOver: boolean;
  activity: TabStatus['activity'];
  busy: boolean;
  onTakeOver: () => void;
}

const OFFER = {
  title: 'Open in another tab',
  message:
    'Lapbeam runs in one tab at a time, to keep your times safe. Go back to that tab, or carry on here.',
};
const FAREWELL = {
  title: 'Moved to another tab',
  message:
    'Your times are saved, and this tab has let go of the receiver. You can close it.',
};

const TAKE_OVER_BUTTON = {label: 'Use Lapbeam here'};
const DISCARD_BUTTON = {
  label: 'Discard and carry on here',
  variant: 'danger',
} as const;

const NOTICES = {
  idle: null,
  recording: {
    icon: 'timer-outline',
    message:
      'A session is running there. It carries on here with all its times, once you reconnect the receiver.',
  },
  editing: {
    error: true,
    message:
      'A form there has changes that are not saved. To keep them, go back to that tab and save.',
  },
  failingToSave: {
    error: true,
    message:
      'That tab cannot save its latest changes, so it has to stay open. Go there and follow its message.',
  },
} as const;

export const OtherTabView: FC<OtherTabViewProps> = ({
  handedOver,
  activity,
  busy,
  onTakeOver,
}) => {
  const notice = NOTICES[activity];
  return (
    <Screen title="Another tab">
      <Card>
        <EmptyState icon="tab" {...(handedOver ? FAREWELL : OFFER)}>
          {notice && <Notice {...notice} />}
          <Button
            {...(activity === 'editing' ? DISCARD_BUTTON : TAKE_OVER_BUTTON)}
            busy={busy}
            onPress={onTakeOver}
          />
        </EmptyState>
      </Card>
    </Screen>
  );
};
