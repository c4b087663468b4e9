import type {History} from './useHistory';

const getFocusProps = (_day: string): object => ({});

/** A phone's system moves the focus between days, so they need no extra props. */
export function useDayFocus(
  _history: History,
  _span: {from: string; to: string},
): (day: string) => object {
  return getFocusProps;
}
