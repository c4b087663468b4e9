import {type FC, useEffect, useEffectEvent, useState} from 'react';
import {Surface} from '../../src/screens/Shell/Surface';
import {ChosenTheme} from '../../src/screens/Shell/ThemeContainer';
import {type Claim, claimIfFree, takeOver} from './claim';
import type {TabStatus} from './messages';
import {OtherTabView} from './OtherTabView';
import type {WriteLock} from './writeLock';

interface OtherTabContainerProps {
  handedOver: boolean;
  firstStatus: TabStatus | null;
  onLock: (lock: WriteLock) => void;
}

/** Stands in for the app while another tab runs it. */
export const OtherTabContainer: FC<OtherTabContainerProps> = ({
  handedOver,
  firstStatus,
  onLock,
}) => {
  const [other, setOther] = useState(firstStatus);
  const [busy, setBusy] = useState(false);

  const activity = other?.activity ?? 'idle';

  const settle = (claim: Claim): void =>
    'lock' in claim ? onLock(claim.lock) : setOther(claim.other);

  // It does not queue for the lock, or it would snatch it from a tab that is only reloading.
  const lookAgain = useEffectEvent(() => claimIfFree().then(settle));
  useEffect(() => {
    if (!busy) {
      const onFocus = (): Promise<void> => lookAgain();
      window.addEventListener('focus', onFocus);
      return () => window.removeEventListener('focus', onFocus);
    }
  }, [busy]);

  const onTakeOver = async (): Promise<void> => {
    setBusy(true);
    // Edits are discarded only if the button said so when it was pressed.
    settle(
      await takeOver(activity === 'editing' ? 'discardEditsAndLeave' : 'leave'),
    );
    setBusy(false);
  };

  return (
    <Surface>
      <ChosenTheme choice={other?.theme ?? 'system'}>
        <OtherTabView {...{handedOver, activity, busy, onTakeOver}} />
      </ChosenTheme>
    </Surface>
  );
};
