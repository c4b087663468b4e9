import type {RefreshBody, SessionReply, User} from '../../../domain/api';
import {hasErrorCode} from '../../../domain/api';
import type {AuthApi} from '../api/auth.api';
import type {ApiClient} from '../api/client';
import {createApiClient} from '../api/client';
import {createObservable} from '../observable';
import type {Network} from '../ports';
import {createSerialQueue} from '../serialQueue';
import type {DeviceStore} from '../storage';
import type {AccountMemory} from './accountMemory';
import type {Tokens} from './Login';
import {Login} from './Login';
import type {AccountState, AskAboutGuestData} from './types';
import {untilStop} from './untilStop';

/** Keeps the tokens, the open store and the state on one account, a change at a time. */
export class AccountSwitch {
  readonly state = createObservable<AccountState>({
    status: 'starting',
    user: null,
  });
  readonly client = createObservable<ApiClient | null>(null);
  private login: Login | null = null;
  private owedSignOut: RefreshBody | null = null;
  private readonly enqueue = createSerialQueue();

  constructor(
    private readonly network: Network,
    private readonly auth: AuthApi,
    private readonly memory: AccountMemory,
    private readonly store: DeviceStore,
  ) {
    void this.enqueue(() => this.launch());
    network.online.subscribe(() => this.settleSignOut());
  }

  enter(
    prove: () => Promise<SessionReply>,
    ask: AskAboutGuestData,
  ): Promise<void> {
    return this.afterStop(async () => {
      const reply = await prove();
      const {user} = reply;
      const isReturning = user.id === this.state.get().user?.id;
      const guestCount = isReturning ? 0 : await this.store.guestRecordCount();
      const takeGuestData = guestCount > 0 && (await ask(guestCount, user));

      await untilStop(this.store);
      this.disconnect();
      this.owedSignOut = null;
      this.memory.write({user});
      await Promise.all([
        this.memory.writeTokens(reply),
        this.store.open(user.id, {takeGuestData}),
      ]);
      this.connect(user, reply);
    });
  }

  signOut(): Promise<void> {
    return this.afterStop(() => this.leave());
  }

  /** Signs out, and erases the account's data here once `remove` has done so on the server. */
  erase(remove: () => Promise<void>): Promise<void> {
    return this.afterStop(async () => {
      const {user} = this.state.get();
      await remove();
      await untilStop(this.store);
      await this.leave();
      if (user) {
        await this.store.erase(user.id);
      }
    });
  }

  /** Takes up a new display name, from this device or another. */
  update(user: User): void {
    const state = this.state.get();
    if (
      state.user !== null &&
      state.user.id === user.id &&
      state.user.displayName !== user.displayName
    ) {
      this.state.set({...state, user});
      this.memory.write({user});
    }
  }

  private async launch(): Promise<void> {
    const {user, signOutOwed} = await this.memory.read();
    const [tokens] = await Promise.all([
      user && this.memory.readTokens(user),
      this.store.open(user?.id ?? null),
    ]);
    if (!user) {
      this.becomeGuest(signOutOwed ? {} : null);
      await this.dropLeftoverTokens();
    } else if (tokens) {
      this.connect(user, tokens);
    } else {
      this.state.set({status: 'signedIn', user});
      this.expire();
    }
  }

  private async dropLeftoverTokens(): Promise<void> {
    const tokens = await this.memory.readLeftoverTokens();
    if (tokens) {
      this.becomeGuest({refreshToken: tokens.refreshToken});
      await this.memory.writeTokens(null);
    }
  }

  private connect(user: User, tokens: Tokens): void {
    this.login = new Login(this.auth, user.id, tokens, {
      onRenewed: reply => {
        this.update(reply.user);
        return this.memory.writeTokens(reply);
      },
      onExpired: () => this.expire(),
    });
    this.state.set({status: 'signedIn', user});
    this.client.set(createApiClient(this.network, this.login));
  }

  private disconnect(): void {
    this.login?.close();
    this.login = null;
    this.client.set(null);
  }

  /** Calls stop at once. The user hears of it after Stop. */
  private expire(): void {
    this.disconnect();
    void this.afterStop(async () => {
      const {user} = this.state.get();
      if (user && !this.login) {
        this.state.set({status: 'expired', user});
      }
    });
  }

  private async leave(): Promise<void> {
    const refreshToken = this.login?.refreshToken;
    this.disconnect();
    this.memory.write({user: null, signOutOwed: true});
    await Promise.all([this.memory.writeTokens(null), this.store.open(null)]);
    this.becomeGuest({refreshToken});
  }

  private becomeGuest(owedSignOut: RefreshBody | null): void {
    this.state.set({status: 'guest', user: null});
    this.owedSignOut = owedSignOut;
    this.settleSignOut();
  }

  /** Queued, so that it cannot end the session of a sign-in that follows. */
  private settleSignOut(): void {
    void this.enqueue(async () => {
      const settled =
        this.owedSignOut &&
        (await this.auth.signOut(this.owedSignOut).then(
          () => true,
          error => hasErrorCode(error, 'unauthorized'),
        ));
      if (settled) {
        this.owedSignOut = null;
        this.memory.write({user: null});
      }
    });
  }

  private afterStop(change: () => Promise<void>): Promise<void> {
    return this.enqueue(() => untilStop(this.store).then(change));
  }
}
