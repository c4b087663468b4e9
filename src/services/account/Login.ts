import type {SessionReply, User} from '../../../domain/api';
import {hasErrorCode, sessionEnded} from '../../../domain/api';
import type {AuthApi} from '../api/auth.api';
import type {Credentials} from '../api/client';

/** A browser has neither at launch: its cookie brings the first access token. */
export type Tokens = Partial<Omit<SessionReply, 'user'>>;

interface LoginEvents {
  onRenewed(reply: SessionReply): Promise<void>;
  onExpired(): void;
}

/** The tokens of one sign-in. Once closed it gives out none, so no late call speaks for its user. */
export class Login implements Credentials {
  private tokens: Tokens | null;

  constructor(
    private readonly auth: AuthApi,
    private readonly userId: User['id'],
    tokens: Tokens,
    private readonly events: LoginEvents,
  ) {
    this.tokens = tokens;
  }

  get refreshToken(): string | undefined {
    return this.tokens?.refreshToken;
  }

  accessToken(): string | null {
    return this.tokens?.accessToken ?? null;
  }

  async renew(): Promise<string> {
    const reply = this.tokens && (await this.refresh());
    if (!this.tokens) {
      throw sessionEnded();
    }
    // Another tab may have put someone else's cookie in place of ours.
    if (reply?.user.id !== this.userId) {
      this.events.onExpired();
      throw sessionEnded();
    }
    this.tokens = reply;
    await this.events.onRenewed(reply);
    return reply.accessToken;
  }

  close(): void {
    this.tokens = null;
  }

  /** Null only when the server itself says that the session is over. */
  private refresh(): Promise<SessionReply | null> {
    return this.auth.refresh({refreshToken: this.refreshToken}).catch(error => {
      if (hasErrorCode(error, 'unauthorized')) {
        return null;
      }
      throw error;
    });
  }
}
