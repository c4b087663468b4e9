import type {
  ChangePasswordBody,
  ConfirmResetBody,
  DeleteAccountBody,
  ProfileBody,
  ResetBody,
  SignInBody,
  SignUpBody,
  User,
  VerifyBody,
} from '../../../domain/api';
import type {ApiClient} from '../api/client';
import type {Observable} from '../observable';

/** While `expired`, the user's data stays usable and sync waits for a sign-in. */
export type AccountState =
  | {status: 'starting' | 'guest'; user: null}
  | {status: 'signedIn' | 'expired'; user: User};

/** Asks whether the records made without an account should move into it. */
export type AskAboutGuestData = (
  recordCount: number,
  user: User,
) => Promise<boolean>;

/**
 * Who uses the app. A call that fails rejects with an `ApiError`. One that changes the account
 * waits for a running session's Stop.
 */
export interface Account {
  state: Observable<AccountState>;
  /** Speaks for one account, and only while that account's store is open. */
  client: Observable<ApiClient | null>;
  /** Mails a code, like `requestReset`. Call it again to resend. */
  signUp(body: SignUpBody): Promise<unknown>;
  verify(body: VerifyBody, ask: AskAboutGuestData): Promise<void>;
  signIn(body: SignInBody, ask: AskAboutGuestData): Promise<void>;
  requestReset(body: ResetBody): Promise<unknown>;
  confirmReset(body: ConfirmResetBody, ask: AskAboutGuestData): Promise<void>;
  /** Works offline. The data stays on the device, out of sight. */
  signOut(): Promise<void>;
  rename(body: ProfileBody): Promise<void>;
  /** Signs the other devices out. */
  changePassword(body: ChangePasswordBody): Promise<void>;
  /** Hands the user a file of all that the server holds. */
  downloadData(): Promise<void>;
  /** From the server, and from this device. */
  deleteAccount(body: DeleteAccountBody): Promise<void>;
}
