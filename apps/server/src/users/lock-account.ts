import type { UserContext } from '../platform/context';
import { Refusal } from '../platform/refusal';
import type { UserRecord } from './tables';

/** Locks the caller's account, which may have been deleted since the request was authenticated. */
export async function lockOwnAccount({ stores, actor }: UserContext): Promise<UserRecord> {
  const user = await stores.users.lockUser(actor.id);
  if (!user || user.deletedAt) throw new Refusal('not_signed_in');
  return user;
}
