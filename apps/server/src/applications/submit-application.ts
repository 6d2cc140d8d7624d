import type { Application, RouteInput } from '@ponleu/contract';
import {
  CENTS_PER_USD,
  findSubmissionProblem,
  getRequiredSlots,
  isSameSlot,
  MIN_AGE_YEARS,
  type IsoDate,
  type Submission,
} from '@ponleu/rules';
import { recordAudit } from '../audit/record-audit';
import type { Identity, ProfileRecord } from '../borrowers/tables';
import type { DocumentRecord } from '../documents/tables';
import { loadBorrowerStanding } from '../loans/borrower-standing';
import type { UserContext } from '../platform/context';
import { generateId } from '../platform/ids';
import { Refusal, requireFound } from '../platform/refusal';
import { lockOwnAccount } from '../users/lock-account';
import { createAmountRefusal } from './amount-refusal';
import { getNameHint } from './name-hint';
import { isOpenAt } from './open-application';
import { buildApplicationReply } from './present-application';
import type { ApplicationRecord } from './tables';

function checkSubmission(submission: Submission, today: IsoDate): void {
  const { profile, creditLimitUsd } = submission;
  const problem = findSubmissionProblem(submission, today);
  if (problem === null) return;
  if (problem === 'amount_out_of_range') throw createAmountRefusal(creditLimitUsd);
  if (problem === 'under_age') throw new Refusal(problem, { values: { age: MIN_AGE_YEARS } });
  if (problem === 'name_mismatch' && profile) {
    const hint = getNameHint(profile.fullName, profile.abaHolderName);
    throw new Refusal(problem, { values: { hint } });
  }
  throw new Refusal(problem);
}

function copyIdentity(profile: ProfileRecord): Identity {
  return {
    fullName: profile.fullName,
    dob: profile.dob,
    idNumber: profile.idNumber,
    idExpiry: profile.idExpiry,
    employer: profile.employer,
    monthlyIncomeCents: profile.monthlyIncomeCents,
    abaAccountNo: profile.abaAccountNo,
    abaHolderName: profile.abaHolderName,
  };
}

/** The ten required photos in slot order. Statements of other months are left out. */
function selectDocumentIds(documents: readonly DocumentRecord[], today: IsoDate): string[] {
  return getRequiredSlots(documents, today).map(
    (slot) => requireFound(documents.find((document) => isSameSlot(document, slot))).id,
  );
}

export async function submitApplication(
  context: UserContext,
  { body: { amountUsd, termMonths } }: RouteInput<'submitApplication'>,
): Promise<Application> {
  const { stores, actor, now, today } = context;
  await lockOwnAccount(context);
  const [earlierApplications, { creditLimitUsd, unsettledLoans }, profile, documents] =
    await Promise.all([
      stores.applications.findBorrowerApplications(actor.id),
      loadBorrowerStanding(context, actor.id),
      stores.borrowers.findProfile(actor.id),
      stores.documents.findCurrentDocuments(actor.id),
    ]);
  if (earlierApplications.some((earlier) => isOpenAt(earlier, now)))
    throw new Refusal('application_open');
  if (unsettledLoans.length > 0) throw new Refusal('loan_unsettled');
  checkSubmission({ profile: profile ?? null, documents, amountUsd, creditLimitUsd }, today);

  const application: ApplicationRecord = {
    id: generateId(),
    userId: actor.id,
    amountUsd,
    termMonths,
    status: 'submitted',
    declineReason: null,
    submittedAt: now,
    decidedAt: null,
    reviewerId: null,
    approvedAmountUsd: null,
    pricing: null,
    ...copyIdentity(requireFound(profile)),
    documentIds: selectDocumentIds(documents, today),
    retakes: [],
  };
  // An expired offer that is still stored as 'approved' would violate applications_one_open_index.
  await stores.applications.markOffersExpired(earlierApplications.map(({ id }) => id));
  await Promise.all([
    stores.applications.insertApplication(application),
    stores.borrowers.setKycStatus(actor.id, 'submitted'),
    recordAudit(context, {
      action: 'application_submitted',
      borrowerId: actor.id,
      applicationId: application.id,
      details: { amountCents: amountUsd * CENTS_PER_USD },
    }),
  ]);
  return buildApplicationReply(context, application);
}
