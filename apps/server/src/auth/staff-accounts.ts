import type { Role } from '@ponleu/contract';
import { recordAudit } from '../audit/record-audit';
import type { Context } from '../platform/context';
import { OperatorError } from '../platform/operator-error';
import type { UserRecord } from '../users/tables';
import { enrolAuthenticator } from './authenticator';
import { endUserSessions } from './end-sessions';
import { createUser, lockUserByPhone } from './user-accounts';

export interface NewStaff {
  phone: string;
  role: Exclude<Role, 'borrower'>;
  name?: string;
}

export interface Enrolment {
  user: UserRecord;
  totpUri: string;
}

async function lockStaff(context: Context, phone: string): Promise<UserRecord> {
  const user = await lockUserByPhone(context, phone);
  if (!user || user.role === 'borrower')
    throw new OperatorError('No staff account has this phone number. See "staff list".');
  return user;
}

export async function addStaff(
  context: Context,
  { phone, role, name }: NewStaff,
): Promise<Enrolment> {
  const existing = await lockUserByPhone(context, phone);
  if (existing)
    throw new OperatorError(`This phone number already has an account: role=${existing.role}`);
  const user = await createUser(context, { phone, role, staffName: name ?? null });
  await recordAudit(context, { action: 'staff_added', details: { staffId: user.id, role } });
  return { user, totpUri: await enrolAuthenticator(context, user) };
}

export function listStaff({ stores }: Context): Promise<UserRecord[]> {
  return stores.auth.listStaff();
}

export async function disableStaff(context: Context, phone: string): Promise<UserRecord> {
  const user = await lockStaff(context, phone);
  await context.stores.users.updateUser(user.id, { disabledAt: user.disabledAt ?? context.now });
  await endUserSessions(context, user.id);
  await recordAudit(context, { action: 'staff_disabled', details: { staffId: user.id } });
  return user;
}

export async function enableStaff(context: Context, phone: string): Promise<UserRecord> {
  const user = await lockStaff(context, phone);
  await context.stores.users.updateUser(user.id, { disabledAt: null });
  await recordAudit(context, { action: 'staff_enabled', details: { staffId: user.id } });
  return user;
}

/** Also ends the user's sessions, since the old authenticator may be in other hands. */
export async function resetAuthenticator(context: Context, phone: string): Promise<Enrolment> {
  const user = await lockStaff(context, phone);
  await endUserSessions(context, user.id);
  await recordAudit(context, { action: 'authenticator_reset', details: { staffId: user.id } });
  return { user, totpUri: await enrolAuthenticator(context, user) };
}
