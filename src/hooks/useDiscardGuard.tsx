import {
  type NavigationAction,
  StackActions,
  useIsFocused,
  useNavigation,
  usePreventRemove,
  useRoute,
} from '@react-navigation/native';
import {type ReactElement, useRef, useState} from 'react';
import {DiscardDialog} from '../components';
import {useRestoreUrl} from './useRestoreUrl';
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
  const route = useRoute();
  const isFocused = useIsFocused();
  const restoreUrl = useRestoreUrl();
  const allowed = useRef(false);
  const [heldAction, setHeldAction] = useState<NavigationAction | null>(null);

  // iOS cannot present a modal from a screen that is below another in the stack.
  const popScreensAbove = (): void => {
    const routes = navigation.getState()?.routes ?? [];
    const countAbove =
      routes.length - 1 - routes.findIndex(({key}) => key === route.key);
    if (countAbove > 0) {
      navigation.dispatch(StackActions.pop(countAbove));
    }
  };

  useUnloadWarning(dirty);
  usePreventRemove(dirty, ({data: {action}}) => {
    if (allowed.current) {
      navigation.dispatch(action);
    } else {
      popScreensAbove();
      setHeldAction(action);
    }
  });

  const discard = (): void => {
    setHeldAction(null);
    if (heldAction) {
      navigation.dispatch(heldAction);
    }
  };

  const keepEditing = (): void => {
    setHeldAction(null);
    restoreUrl();
  };

  return {
    allowLeaving() {
      allowed.current = true;
    },
    discardDialog: (
      <DiscardDialog
        visible={heldAction !== null && isFocused}
        onDiscard={discard}
        onKeep={keepEditing}
      />
    ),
  };
}
