import type {RootState} from '../../core';
import type {AccountState} from '../../services/account';

// The slice mirrors the account: to change it, call `services.account`.

export const selectAccount = (state: RootState): AccountState => state.account;

/** What stands between this device and the user's account, if anything. */
export type Reach = 'guest' | 'expired' | 'offline' | 'open';

export function selectReach({account: {status}, online}: RootState): Reach {
  if (status === 'signedIn') {
    return online ? 'open' : 'offline';
  }
  return status === 'expired' ? 'expired' : 'guest';
}
