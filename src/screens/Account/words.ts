import {countOf} from '../../../domain/format';

export const STOP_FIRST =
  'Stop the session before you change account, so that all of its times are saved in one place.';

/** "1 change is", "3 changes are". */
export const changesAre = (count: number): string =>
  countOf(count, 'change is', 'changes are');
