import type {SessionReply, User} from '../../../domain/api';
import type {SafeStorage} from '../disk';
import type {Keystore} from '../ports';
import type {Tokens} from './Login';

const KEY = 'account';
const FORMAT = 1;

interface Remembered {
  user: User | null;
  /** The server has not heard of a sign-out, so a browser still holds its cookie. */
  signOutOwed?: boolean;
}

/** What outlives a launch: who is signed in, on the disk, and their tokens, in the keystore. */
export interface AccountMemory {
  read(): Promise<Remembered>;
  /** Not waited for: the disk retries it, and a full one must not block a sign-out. */
  write(remembered: Remembered): void;
  /** Null when the keystore has lost them. */
  readTokens(user: User): Promise<Tokens | null>;
  /** Those of an account that the disk no longer knows: iOS keeps its keychain when an app is removed. */
  readLeftoverTokens(): Promise<Tokens | null>;
  writeTokens(reply: SessionReply | null): Promise<void>;
}

async function readKeystore(
  keystore: Keystore,
): Promise<(Tokens & {userId: string}) | null> {
  try {
    return JSON.parse((await keystore.read()) ?? 'null');
  } catch {
    return null;
  }
}

export const createAccountMemory = (
  storage: SafeStorage,
  keystore: Keystore | undefined,
): AccountMemory => ({
  read: async () =>
    (await storage.readOne<Remembered>(KEY, text => JSON.parse(text))) ?? {
      user: null,
    },

  write(remembered) {
    void storage.write([
      [KEY, JSON.stringify({format: FORMAT, ...remembered})],
    ]);
  },

  async readTokens(user) {
    if (!keystore) {
      return {};
    }
    const tokens = await readKeystore(keystore);
    return tokens?.userId === user.id ? tokens : null;
  },

  readLeftoverTokens: async () =>
    keystore && !storage.isLocked(KEY) ? readKeystore(keystore) : null,

  async writeTokens(reply) {
    const written = reply
      ? keystore?.write(
          JSON.stringify({
            userId: reply.user.id,
            accessToken: reply.accessToken,
            refreshToken: reply.refreshToken,
          }),
        )
      : keystore?.clear();
    // The tokens in memory serve this launch. At worst, the next one asks for a sign-in.
    await written?.catch(() => {});
  },
});
