import {AppState} from 'react-native';

/** Tells react-query whether the app is in front. */
export function followFocus(
  setFocused: (focused?: boolean) => void,
): () => void {
  const subscription = AppState.addEventListener('change', status =>
    setFocused(status === 'active'),
  );
  return () => subscription.remove();
}
