import type { Context } from '../platform/context';
import { generateId } from '../platform/ids';
import type { UserRecord } from '../users/tables';

/** Undefined when the number has no account, or it was deleted while this waited for the lock. */
export async function lockUserByPhone(
  { stores }: Context,
  phone: string,
): Promise<UserRecord | undefined> {
  const found = await stores.users.findUserByPhone(phone);
  const user = found && (await stores.users.lockUser(found.id));
  return user?.deletedAt ? undefined : user;
}

export async function createUser(
  { stores, now, language }: Context,
  fields: Pick<UserRecord, 'phone' | 'role' | 'staffName'>,
): Promise<UserRecord> {
  const user = {
    id: generateId(),
    ...fields,
    language,
    createdAt: now,
    disabledAt: null,
    deletedAt: null,
  };
  await stores.users.insertUser(user);
  return user;
}
