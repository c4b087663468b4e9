import type {Layout} from '../../utils';

/** `landscape` is a rotated phone: too short for an action bar below the results. */
export type LiveLayout = 'portrait' | 'landscape' | 'twoColumns';

const LANDSCAPE_MAX_HEIGHT = 520;
const LANDSCAPE_MIN_WIDTH = 560;
const TWO_COLUMNS_MIN_WIDTH = 1100;

export function getLiveLayout({width, height}: Layout): LiveLayout {
  if (height <= LANDSCAPE_MAX_HEIGHT && width >= LANDSCAPE_MIN_WIDTH) {
    return 'landscape';
  }
  return width >= TWO_COLUMNS_MIN_WIDTH ? 'twoColumns' : 'portrait';
}
