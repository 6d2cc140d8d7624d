import type { RouteInput, RouteReply } from '@ponleu/contract';
import type { Context } from '../platform/context';
import { Refusal } from '../platform/refusal';
import { checkLockout, countFailure, NO_FAILURES } from './lockout';
import { isCodeValid, lockChallenge } from './phone-challenge';
import { startSession } from './sessions';
import { createUser, lockUserByPhone } from './user-accounts';

export async function verifyOtp(
  context: Context,
  { phone, code }: RouteInput<'verifyOtp'>['body'],
): Promise<RouteReply<'verifyOtp'> | Refusal> {
  const { stores, now, language } = context;
  const challenge = await lockChallenge(context, phone);
  checkLockout(challenge, now);
  if (!isCodeValid(context, challenge, code)) {
    await stores.auth.updateChallenge(phone, countFailure(challenge, now));
    return new Refusal('wrong_code', { field: 'code' });
  }
  await stores.auth.updateChallenge(phone, { codeHash: null, codeExpiresAt: null, ...NO_FAILURES });

  const user =
    (await lockUserByPhone(context, phone)) ??
    (await createUser(context, { phone, role: 'borrower', staffName: null }));
  if (user.disabledAt) return new Refusal('account_disabled');
  if (user.language !== language) await stores.users.updateUser(user.id, { language });
  return {
    ...(await startSession(context, user.id)),
    userId: user.id,
    role: user.role,
    isNew: user.role === 'borrower' && !(await stores.auth.hasProfile(user.id)),
  };
}
