import { createSigner, createVerifier, TokenError } from 'fast-jwt';
import type { Context } from '../platform/context';
import type { Services } from '../platform/services';
import { deriveKey } from './keys';
import type { SessionRecord } from './tables';

const ACCESS_TOKEN_LIFETIME_SECONDS = 15 * 60;

interface AccessClaims {
  /** The session ID. */
  sid: string;
  /** Whether the session had passed the second factor when this token was issued. */
  mfa: boolean;
  exp: number;
}

interface TokenCodec {
  sign(claims: AccessClaims): string;
  verify(token: string): AccessClaims;
}

const codecsBySecret = new Map<string, TokenCodec>();

function getCodec(authSecret: string): TokenCodec {
  let codec = codecsBySecret.get(authSecret);
  if (!codec) {
    const key = deriveKey(authSecret, 'access-token').toString('hex');
    codec = {
      sign: createSigner({ key, algorithm: 'HS256', noTimestamp: true }),
      // The library reads the system clock, so readAccessToken checks `exp` on the injected one.
      verify: createVerifier({ key, algorithms: ['HS256'], ignoreExpiration: true }),
    };
    codecsBySecret.set(authSecret, codec);
  }
  return codec;
}

export function issueAccessToken(
  { services, now }: Context,
  session: Pick<SessionRecord, 'id' | 'secondFactorAt'>,
): { accessToken: string; expiresInSeconds: number } {
  const accessToken = getCodec(services.authSecret).sign({
    sid: session.id,
    mfa: session.secondFactorAt !== null,
    exp: Math.floor(now.getTime() / 1000) + ACCESS_TOKEN_LIFETIME_SECONDS,
  });
  return { accessToken, expiresInSeconds: ACCESS_TOKEN_LIFETIME_SECONDS };
}

/** Null for a token that is malformed, forged or expired. */
export function readAccessToken(
  { authSecret, clock }: Services,
  token: string,
): AccessClaims | null {
  try {
    const claims = getCodec(authSecret).verify(token);
    return clock.getNow().getTime() < claims.exp * 1000 ? claims : null;
  } catch (error) {
    if (error instanceof TokenError) return null;
    throw error;
  }
}
