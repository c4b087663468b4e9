import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import {type ReactElement, useRef, useState} from 'react';
import {DiscardDialog} from '../components';
import {useUnloadWarning} from './useUnloadWarning';

interface DiscardGuard {
  /** Render it anywhere in the screen. */
  discardDialog: ReactElement;
  /** Call it after a save or a delete, just before leaving the screen. */
  allowLeaving: () => void;
}

/** Asks before a screen with unsaved edits is left, whichever way the user goes back. */
export function useDiscardGuard(dirty: boolean): DiscardGuard {
  const navigation = useNavigation();
  const allowed = useRef(false);
  const [heldAction, setHeldAction] = useState<NavigationAction | null>(null);

  useUnloadWarning(dirty);
  usePreventRemove(dirty, ({data: {action}}) =>
    allowed.current ? navigation.dispatch(action) : setHeldAction(action),
  );

  const discard = (): void => {
    setHeldAction(null);
    if (heldAction) {
      navigation.dispatch(heldAction);
    }
  };

  return {
    allowLeaving() {
      allowed.current = true;
    },
    discardDialog: (
      <DiscardDialog
        visible={heldAction !== null}
        onDiscard={discard}
        onKeep={() => setHeldAction(null)}
      />
    ),
  };
}
