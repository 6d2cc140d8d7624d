import type { Context, UserContext } from '../platform/context';

export function endOwnSession({ stores, actor }: UserContext): Promise<void> {
  return stores.auth.deleteSession(actor.sessionId);
}

/** The caller holds the user's lock, which a concurrent sign-in also takes. */
export function endUserSessions({ stores }: Context, userId: string): Promise<void> {
  return stores.auth.deleteUserSessions(userId);
}
