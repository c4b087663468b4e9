import {hash, verify} from '@node-rs/argon2';

// One accented letter can be typed as different code points on different keyboards.
const normalize = (password: string): string => password.normalize('NFKC');

/** argon2id with 19 MiB and two passes, the library's defaults. */
export const hashPassword = (password: string): Promise<string> =>
  hash(normalize(password));

/** Takes as long without a hash as with one, so the time does not tell who has an account. */
export async function matchesPassword(
  passwordHash: string | null | undefined,
  password: string,
): Promise<boolean> {
  if (passwordHash) {
    return verify(passwordHash, normalize(password));
  }
  await hashPassword(password);
  return false;
}
