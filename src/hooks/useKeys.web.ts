import {useEffect} from 'react';
import type {KeyHandlers} from './keyHandlers';

export function useKeys({back, left, right}: KeyHandlers): void {
  useEffect(() => {
    const handlers = new Map([
      ['Escape', back],
      ['ArrowLeft', left],
      ['ArrowRight', right],
    ]);
    const answer = (event: KeyboardEvent): void => {
      const isTaken = event.defaultPrevented || event.altKey || event.metaKey;
      if (!isTaken && !document.querySelector('[aria-modal]')) {
        handlers.get(event.key)?.();
      }
    };
    window.addEventListener('keydown', answer);
    return () => window.removeEventListener('keydown', answer);
  }, [back, left, right]);
}
