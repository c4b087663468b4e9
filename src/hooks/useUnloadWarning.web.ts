import {useEffect} from 'react';

/** Has the browser ask before the page is reloaded or closed. */
export function useUnloadWarning(active: boolean): void {
  useEffect(() => {
    if (active) {
      const ask = (event: BeforeUnloadEvent): void => event.preventDefault();
      window.addEventListener('beforeunload', ask);
      return () => window.removeEventListener('beforeunload', ask);
    }
  }, [active]);
}
