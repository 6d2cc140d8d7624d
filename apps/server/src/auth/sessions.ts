import type { RouteReply } from '@ponleu/contract';
import { DAY_MS } from '@ponleu/rules';
import { hash, randomBytes } from 'node:crypto';
import type { Context } from '../platform/context';
import { generateId } from '../platform/ids';
import { Refusal } from '../platform/refusal';
import { issueAccessToken } from './access-token';
import type { SessionRecord } from './tables';

const IDLE_TIMEOUT_MS = 365 * DAY_MS;
const MAX_SESSION_AGE_MS = 730 * DAY_MS;
const MAX_SECOND_FACTOR_AGE_MS = 30 * DAY_MS;
const REFRESH_TOKEN_BYTES = 32;

type TokenPair = RouteReply<'refreshTokens'>;

function hashToken(refreshToken: string): string {
  return hash('sha256', refreshToken, 'base64url');
}

function getExpiry(createdAt: Date, now: Date): Date {
  return new Date(
    Math.min(now.getTime() + IDLE_TIMEOUT_MS, createdAt.getTime() + MAX_SESSION_AGE_MS),
  );
}

function isExpired({ expiresAt, secondFactorAt }: SessionRecord, now: Date): boolean {
  if (secondFactorAt && now.getTime() >= secondFactorAt.getTime() + MAX_SECOND_FACTOR_AGE_MS)
    return true;
  return expiresAt <= now;
}

async function issueTokens(
  context: Context,
  session: SessionRecord,
  parentHash: string | null,
): Promise<TokenPair> {
  const refreshToken = randomBytes(REFRESH_TOKEN_BYTES).toString('base64url');
  await context.stores.auth.insertRefreshToken({
    tokenHash: hashToken(refreshToken),
    sessionId: session.id,
    parentHash,
  });
  return { ...issueAccessToken(context, session), refreshToken };
}

export async function startSession(context: Context, userId: string): Promise<TokenPair> {
  const { stores, now } = context;
  const session = {
    id: generateId(),
    userId,
    createdAt: now,
    expiresAt: getExpiry(now, now),
    secondFactorAt: null,
    lastUsedTokenHash: null,
  };
  await stores.auth.insertSession(session);
  return issueTokens(context, session, null);
}

/**
 * Accepts a child of the last used token, or that token again: its reply may have been lost. Any
 * other token of the session shows that two parties hold tokens, and ends it.
 */
export async function refreshSession(
  context: Context,
  refreshToken: string,
): Promise<TokenPair | Refusal> {
  const { services, stores, now } = context;
  const token = await stores.auth.findRefreshToken(hashToken(refreshToken));
  const session = token && (await stores.auth.lockSession(token.sessionId));
  if (!session || isExpired(session, now)) throw new Refusal('not_signed_in');
  if (![token.parentHash, token.tokenHash].includes(session.lastUsedTokenHash)) {
    services.logger.warn({ userId: session.userId }, 'Refresh token was reused');
    await stores.auth.deleteSession(session.id);
    return new Refusal('not_signed_in');
  }
  await stores.auth.updateSession(session.id, {
    lastUsedTokenHash: token.tokenHash,
    expiresAt: getExpiry(session.createdAt, now),
  });
  return issueTokens(context, session, token.tokenHash);
}
