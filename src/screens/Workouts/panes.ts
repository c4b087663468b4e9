import {createContext} from 'react';
import {useLayout} from '../../utils';

const TWO_FROM = 900;
const THREE_FROM = 1260;
const LOWEST = 520;

/** With two, the open workout stands beside the list. With three, the calendar has its own. */
export function usePaneCount(): 1 | 2 | 3 {
  const {width, height} = useLayout();
  if (width < TWO_FROM || height < LOWEST) {
    return 1;
  }
  return width < THREE_FROM ? 2 : 3;
}

/** Whether a screen is drawn beside the list, and not as a page of its own. */
export const InPaneContext = createContext(false);
