import type { RouteReply } from '@ponleu/contract';
import { HOTP } from 'otpauth';
import type { UserContext } from '../platform/context';
import { Refusal } from '../platform/refusal';
import { lockOwnAccount } from '../users/lock-account';
import { issueAccessToken } from './access-token';
import { loadAuthenticator } from './authenticator';
import { checkLockout, countFailure, NO_FAILURES } from './lockout';

/** Accepts the code of the current time step or of the previous one, once each. */
export async function verifyTotp(
  context: UserContext,
  code: string,
): Promise<RouteReply<'verifyTotp'> | Refusal> {
  const { stores, actor, now } = context;
  if (actor.role === 'borrower') throw new Refusal('wrong_role');
  await lockOwnAccount(context);
  const { record, totp } = await loadAuthenticator(context, actor.id);
  checkLockout(record, now);

  const currentStep = totp.counter({ timestamp: now.getTime() });
  const matchedStep = [currentStep, currentStep - 1].find(
    (counter) => HOTP.validate({ token: code, secret: totp.secret, counter, window: 0 }) !== null,
  );
  if (matchedStep === undefined || record.usedSteps.includes(matchedStep)) {
    await stores.auth.saveAuthenticator({ ...record, ...countFailure(record, now) });
    return new Refusal('wrong_authenticator_code', { field: 'code' });
  }

  // One more step is kept than is accepted, for a server whose clock is slightly behind.
  const usedSteps = [...record.usedSteps.filter((step) => step >= currentStep - 2), matchedStep];
  await stores.auth.saveAuthenticator({ ...record, ...NO_FAILURES, usedSteps });
  await stores.auth.updateSession(actor.sessionId, { secondFactorAt: now });
  return issueAccessToken(context, { id: actor.sessionId, secondFactorAt: now });
}
