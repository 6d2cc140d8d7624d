import type { RouteReply } from '@ponleu/contract';
import { HOTP } from 'otpauth';
import type { UserContext } from '../platform/context';
import {
  createIdempotencyRecord,
  type IdempotentRequest,
} from '../platform/idempotency/idempotent-request';
import { Refusal } from '../platform/refusal';
import { lockOwnAccount } from '../users/lock-account';
import { issueAccessToken } from './access-token';
import { loadAuthenticator } from './authenticator';
import { computeKeyedHash } from './keys';
import { checkLockout, countFailure, NO_FAILURES } from './lockout';

/** Accepts the code of the current time step or of the previous one, once each. */
async function consumeCode(context: UserContext, code: string): Promise<boolean> {
  const { stores, actor, now } = context;
  const { record, totp } = await loadAuthenticator(context, actor.id);
  checkLockout(record, now);

  const currentStep = totp.counter({ timestamp: now.getTime() });
  const matchedStep = [currentStep, currentStep - 1].find(
    (counter) => HOTP.validate({ token: code, secret: totp.secret, counter, window: 0 }) !== null,
  );
  if (matchedStep === undefined || record.usedSteps.includes(matchedStep)) {
    await stores.auth.saveAuthenticator({ ...record, ...countFailure(record, now) });
    return false;
  }

  // One more step is kept than is accepted, for a server whose clock is slightly behind.
  const usedSteps = [...record.usedSteps.filter((step) => step >= currentStep - 2), matchedStep];
  await stores.auth.saveAuthenticator({ ...record, ...NO_FAILURES, usedSteps });
  return true;
}

/** Adds the session ID to `requestHash`, so that another session cannot replay a used code. */
function bindToSession(
  { services, actor }: UserContext,
  request: IdempotentRequest,
): IdempotentRequest {
  const value = `${actor.sessionId}:${request.requestHash}`;
  return { ...request, requestHash: computeKeyedHash(services.authSecret, 'totp-request', value) };
}

/** Equal arguments give an equal token, so a replay needs no stored copy of it. */
function issueVerifiedToken(context: UserContext, verifiedAt: Date): RouteReply<'verifyTotp'> {
  const session = { id: context.actor.sessionId, secondFactorAt: verifiedAt };
  return issueAccessToken({ ...context, now: verifiedAt }, session);
}

export async function verifyTotp(
  context: UserContext,
  code: string,
  idempotentRequest: IdempotentRequest | null,
): Promise<RouteReply<'verifyTotp'> | Refusal> {
  const { stores, actor, now } = context;
  if (actor.role === 'borrower') throw new Refusal('wrong_role');
  await lockOwnAccount(context);

  const request = idempotentRequest && bindToSession(context, idempotentRequest);
  const stored = request && (await stores.idempotency.findKey(actor.id, request.key));
  if (stored) {
    if (stored.requestHash !== request.requestHash) throw new Refusal('idempotency_key_reused');
    return issueVerifiedToken(context, stored.createdAt);
  }

  if (!(await consumeCode(context, code)))
    return new Refusal('wrong_authenticator_code', { field: 'code' });
  await stores.auth.updateSession(actor.sessionId, { secondFactorAt: now });
  if (request)
    await stores.idempotency.insertKeys([createIdempotencyRecord(request, undefined, now)]);
  return issueVerifiedToken(context, now);
}
