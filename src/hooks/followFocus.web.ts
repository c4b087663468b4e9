// Visibility alone would miss a move between two windows that stand side by side.
const EVENTS = ['visibilitychange', 'focus'];

/** Has react-query look again at whether the page is visible. */
export function followFocus(onFocus: () => void): () => void {
  const look = (): void => onFocus();
  EVENTS.forEach(event => window.addEventListener(event, look));
  return () => EVENTS.forEach(event => window.removeEventListener(event, look));
}
