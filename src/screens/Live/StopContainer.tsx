import type {FC} from 'react';
import {countOf} from '../../../domain/format';
import {Button, ConfirmDialog, Notice, useConfirmation} from '../../components';
import {type RootState, useAppSelector} from '../../core';

interface StopContainerProps {
  onStop: () => void;
}

function selectWarning({
  receiver: {link, awaitedPasses},
}: RootState): string | null {
  if (link !== 'connected') {
    return 'The receiver is not connected, and may hold times that are not here yet. Reconnect first to keep them.';
  }
  return awaitedPasses > 0
    ? `The receiver is still sending ${countOf(awaitedPasses, 'pass', 'passes')}. Wait a moment to keep every time.`
    : null;
}

/** The Stop button. It asks first, so that a stray touch ends nothing. */
export const StopContainer: FC<StopContainerProps> = ({onStop}) => {
  const {ask, dialog} = useConfirmation(onStop);
  const warning = useAppSelector(
    state => dialog.visible && selectWarning(state),
  );
  return (
    <>
      <Button icon="stop" label="Stop" onPress={ask} />
      <ConfirmDialog
        {...dialog}
        title="Stop this session?"
        message="Timing ends for everyone, and you see the summary."
        cancelLabel="Keep timing"
        confirmLabel={warning ? 'Stop anyway' : 'Stop session'}
        destructive={Boolean(warning)}>
        {warning && <Notice error message={warning} />}
      </ConfirmDialog>
    </>
  );
};
