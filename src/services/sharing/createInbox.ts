import type {AnsweredShare, InboxShare, ShareAnswer} from '../../../domain/api';
import {hasErrorCode} from '../../../domain/api';
import type {Account} from '../account';
import {signedInClient} from '../account';
import {sharesApi} from '../api/shares.api';
import type {Disk} from '../disk';
import type {Emitter, Observable} from '../observable';
import {createEmitter, createObservable} from '../observable';
import type {Notifier} from '../ports';
import {createSerialQueue} from '../serialQueue';
import {announceShares} from './announceShares';

export interface InboxState {
  /** Newest first. Null until the server has answered once for this account. */
  shares: readonly InboxShare[] | null;
  /** Why the last look failed, in words fit to show. */
  problem: string | null;
}

export interface Inbox {
  state: Observable<InboxState>;
  /** Looks for shares, and notifies of new ones. A failure shows in `state`, and rejects nothing. */
  refresh(): Promise<void>;
  /** Rejects with an `ApiError`. */
  answer(id: string, answer: ShareAnswer): Promise<AnsweredShare>;
  onAccepted: Emitter<AnsweredShare>['subscribe'];
}

const UNREAD: InboxState = {shares: null, problem: null};

export function createInbox(
  account: Account,
  notifier: Notifier,
  disk: Disk,
): Inbox {
  const state = createObservable(UNREAD);
  const accepted = createEmitter<AnsweredShare>();
  // A list that was already on its way must not bring these back.
  const answered = new Set<string>();
  const enqueue = createSerialQueue();

  function show(change: Partial<InboxState>): void {
    const {shares, problem} = {...state.get(), ...change};
    const next = {
      shares: shares && shares.filter(({id}) => !answered.has(id)),
      problem,
    };
    if (JSON.stringify(next) !== JSON.stringify(state.get())) {
      state.set(next);
    }
  }

  function drop(id: string): void {
    answered.add(id);
    show({});
  }

  account.client.subscribe(() => show(UNREAD));

  return {
    state,
    onAccepted: accepted.subscribe,

    async refresh() {
      const client = account.client.get();
      const {user} = account.state.get();
      if (!client || !user) {
        return;
      }
      const outcome = await sharesApi(client)
        .listPending()
        .then(
          ({shares}) => ({shares, problem: null}),
          ({message}: Error) => ({problem: message}),
        );
      if (client !== account.client.get()) {
        return;
      }
      show(outcome);
      const pending = state.get().shares ?? [];
      // Not waited for, since the system may be asking for permission. The badge shows regardless.
      enqueue(() =>
        announceShares(notifier, disk.open('account'), user.id, pending),
      ).catch(() => {});
    },

    async answer(id, answer) {
      try {
        const share = await sharesApi(signedInClient(account)).answer(
          id,
          answer,
        );
        drop(id);
        if (answer === 'accepted') {
          accepted.emit(share);
        }
        return share;
      } catch (error) {
        // After any other error, such as a full account, the share is still pending.
        if (
          hasErrorCode(error, 'notFound') ||
          hasErrorCode(error, 'conflict')
        ) {
          drop(id);
        }
        throw error;
      }
    },
  };
}
