import {createContext, useContext, useEffect, useEffectEvent} from 'react';

/** Whether the enclosing screen is the one that the user sees. */
export const ScreenFocusContext = createContext(true);

/** Closes a modal when its screen is left, as by a browser's Back. It would cover the next one. */
export function useCloseOnBlur(visible: boolean, onClose: () => void): void {
  const isFocused = useContext(ScreenFocusContext);
  const closeIfVisible = useEffectEvent(() => visible && onClose());
  useEffect(() => {
    if (!isFocused) {
      closeIfVisible();
    }
  }, [isFocused]);
}
