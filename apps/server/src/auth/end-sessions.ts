import type { Context, UserContext } from '../platform/context';
import { OperatorError } from '../platform/operator-error';
import { lockUserByPhone } from './user-accounts';

export function endOwnSession({ stores, actor }: UserContext): Promise<void> {
  return stores.auth.deleteSession(actor.sessionId);
}

/** The caller holds the user's lock, which a concurrent sign-in also takes. */
export function endUserSessions({ stores }: Context, userId: string): Promise<void> {
  return stores.auth.deleteUserSessions(userId);
}

export async function endSessionsByPhone(context: Context, phone: string): Promise<void> {
  const user = await lockUserByPhone(context, phone);
  if (!user) throw new OperatorError('No account has this phone number.');
  await endUserSessions(context, user.id);
}
