import type { KycStatus, Profile, RouteInput } from '@ponleu/contract';
import { compareNames, formatDecimal, parseCents } from '@ponleu/rules';
import type { UserContext } from '../platform/context';
import { Refusal, requireFound } from '../platform/refusal';
import { indexBorrowerName } from '../search/name-keys';
import { lockOwnAccount } from '../users/lock-account';
import { loadKycStanding, type KycStanding } from './kyc-standing';
import type { ProfileRecord } from './tables';

function presentProfile(
  { monthlyIncomeCents, ...profile }: ProfileRecord,
  { creditLimitUsd, lockReason }: KycStanding,
): Profile {
  const monthlyIncomeUsd = formatDecimal(monthlyIncomeCents);
  return { ...profile, monthlyIncomeUsd, creditLimitUsd, lockReason };
}

/** An officer's verdict holds only for the identity that the officer saw. */
function getNextKycStatus(
  previous: ProfileRecord | undefined,
  next: RouteInput<'saveProfile'>['body'],
): KycStatus {
  if (!previous) return 'incomplete';
  const isSameIdentity =
    compareNames(previous.fullName, next.fullName) === 'match' &&
    previous.dob === next.dob &&
    previous.idNumber === next.idNumber &&
    previous.idExpiry === next.idExpiry;
  return isSameIdentity ? previous.kycStatus : 'incomplete';
}

export async function getProfile(context: UserContext): Promise<Profile> {
  const [profile, standing] = await Promise.all([
    context.stores.borrowers.findProfile(context.actor.id),
    loadKycStanding(context),
  ]);
  return presentProfile(requireFound(profile), standing);
}

export async function saveProfile(
  context: UserContext,
  { body }: RouteInput<'saveProfile'>,
): Promise<Profile> {
  const { stores, actor } = context;
  await lockOwnAccount(context);
  const [previous, standing] = await Promise.all([
    stores.borrowers.findProfile(actor.id),
    loadKycStanding(context),
  ]);
  if (standing.lockReason) throw new Refusal('profile_locked');

  const { monthlyIncomeUsd, ...fields } = body;
  const profile: ProfileRecord = {
    ...fields,
    userId: actor.id,
    monthlyIncomeCents: parseCents(monthlyIncomeUsd),
    kycStatus: getNextKycStatus(previous, body),
  };
  await stores.borrowers.upsertProfile(profile);
  await indexBorrowerName(context, actor.id, profile.fullName);
  return presentProfile(profile, standing);
}
