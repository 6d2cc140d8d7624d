import type { Actor } from '../platform/context';
import { Refusal } from '../platform/refusal';
import type { Services } from '../platform/services';
import { readAccessToken } from './access-token';
import type { SessionLookup, SessionUser } from './store';

/** Reads the session on every request, so that signing out and disabling take effect at once. */
export async function authenticateRequest<User extends SessionUser>(
  services: Services,
  findUser: SessionLookup<User>,
  authorizationHeader = '',
): Promise<{ actor: Actor; user: User }> {
  const token = /^Bearer +(\S+)$/i.exec(authorizationHeader)?.[1];
  const claims = token === undefined ? null : readAccessToken(services, token);
  if (!claims) throw new Refusal('not_signed_in');
  const user = await findUser(claims.sid);
  if (!user) throw new Refusal('not_signed_in');
  const actor = {
    id: user.id,
    role: user.role,
    sessionId: claims.sid,
    needsSecondFactor: user.role !== 'borrower' && !claims.mfa,
  };
  return { actor, user };
}
