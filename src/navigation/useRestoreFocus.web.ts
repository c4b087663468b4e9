import {useEffect, useLayoutEffect, useRef} from 'react';

/** An element in an inert subtree, such as an inactive tab, stays `activeElement` until the next frame. */
function isFocusLost(): boolean {
  const {activeElement, body} = document;
  return activeElement === body || Boolean(activeElement?.closest('[inert]'));
}

function isInViewport(element: HTMLElement): boolean {
  const {top, bottom} = element.getBoundingClientRect();
  return bottom > 0 && top < window.innerHeight;
}

/** When the user returns to a screen, focuses the element that had the keyboard focus when they left. */
export function useRestoreFocus(isScreenFocused: boolean): void {
  const lastFocusedElement = useRef<HTMLElement | null>(null);

  // A layout effect is cleaned up before the next screen's `autoFocus` fires `focusin`.
  useLayoutEffect(() => {
    if (isScreenFocused) {
      const recordFocus = ({target}: FocusEvent): void => {
        if (target instanceof HTMLElement && !target.closest('[aria-modal]')) {
          lastFocusedElement.current = target;
        }
      };
      document.addEventListener('focusin', recordFocus);
      return () => document.removeEventListener('focusin', recordFocus);
    }
  }, [isScreenFocused]);

  // A passive effect runs after a modal of the removed screen has released its focus trap.
  useEffect(() => {
    const element = lastFocusedElement.current;
    // FlashList recycles the element of a deleted row for another row outside the viewport.
    if (isScreenFocused && element && isFocusLost() && isInViewport(element)) {
      element.focus({preventScroll: true});
    }
  }, [isScreenFocused]);
}
