import {useRoutePath} from '@react-navigation/native';

/**
 * Returns a function that restores the screen's URL after a prevented browser Back. React
 * Navigation reverts one by itself, except to a history entry that predates the page load.
 */
export function useRestoreUrl(): () => void {
  const path = useRoutePath();
  return () => {
    const {pathname, search} = window.location;
    if (path !== pathname + search) {
      // `replaceState` would overwrite the entry that the next Back must reach.
      window.history.pushState(null, '', path);
    }
  };
}
