import {jwtVerify, SignJWT} from 'jose';

export interface Bearer {
  userId: string;
  sessionId: string;
}

const ALGORITHM = 'HS256';
const LIFETIME = '15 minutes';

export const signAccessToken = (
  secret: string,
  {userId, sessionId}: Bearer,
): Promise<string> =>
  new SignJWT({sid: sessionId})
    .setProtectedHeader({alg: ALGORITHM})
    .setSubject(userId)
    .setExpirationTime(LIFETIME)
    .sign(Buffer.from(secret));

/** Null for a token that is malformed, forged or expired. */
export const readAccessToken = (
  secret: string,
  token: string,
): Promise<Bearer | null> =>
  jwtVerify<{sub: string; sid: string}>(token, Buffer.from(secret), {
    algorithms: [ALGORITHM],
    requiredClaims: ['sub', 'sid', 'exp'],
  }).then(
    ({payload}) => ({userId: payload.sub, sessionId: payload.sid}),
    () => null,
  );
