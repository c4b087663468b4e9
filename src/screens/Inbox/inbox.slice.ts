import type {RootState} from '../../core';
import type {InboxState} from '../../services/sharing';

// The slice mirrors the inbox: to change it, call `services.inbox`.

export const selectInbox = (state: RootState): InboxState => state.inbox;

export const selectShareCount = (state: RootState): number =>
  state.inbox.shares?.length ?? 0;
