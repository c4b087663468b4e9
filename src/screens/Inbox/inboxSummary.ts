import type {ShareKind} from '../../../domain/api';
import {countOf} from '../../../domain/format';
import type {InboxState} from '../../services/sharing';
import type {Reach} from '../Account/account.slice';

const KINDS: ShareKind[] = ['exercise', 'workout'];

const OUT_OF_REACH = {
  guest: 'Sign in to receive shares',
  expired: 'Sign in again to receive shares',
  offline: 'Connect to look for shares',
};

/** One line, such as "2 exercises and 1 workout waiting". */
export function inboxSummary(
  {shares, problem}: InboxState,
  reach: Reach,
  isPollingPaused: boolean,
): string {
  const waiting = KINDS.flatMap(kind => {
    const count = shares?.filter(share => share.kind === kind).length;
    return count ? countOf(count, kind) : [];
  });
  if (waiting.length > 0) {
    return `${waiting.join(' and ')} waiting`;
  }
  if (reach !== 'open') {
    return OUT_OF_REACH[reach];
  }
  if (isPollingPaused) {
    return 'Open to look for shares';
  }
  if (problem) {
    return 'Cannot look for shares just now';
  }
  return shares ? 'Nothing waiting' : 'Looking for shares…';
}
