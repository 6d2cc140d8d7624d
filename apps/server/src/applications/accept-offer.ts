import type { Loan, RouteInput } from '@ponleu/contract';
import { compareNames } from '@ponleu/rules';
import { loadBorrowerStanding } from '../loans/borrower-standing';
import { createLoan } from '../loans/create-loan';
import { presentLoan } from '../loans/present-loan';
import type { UserContext } from '../platform/context';
import { Refusal } from '../platform/refusal';
import { changeApplication } from './change-application';
import { lockOwnApplication } from './lock-application';
import { getNameHint } from './name-hint';
import { requireOpenOffer } from './offer';
import { renderAgreement } from './render-agreement';

function checkSignature(fullName: string, signedName: string): void {
  if (compareNames(fullName, signedName) === 'match') return;
  throw new Refusal('signature_mismatch', {
    field: 'signedName',
    values: { hint: getNameHint(fullName, signedName) },
  });
}

export async function acceptOffer(
  context: UserContext,
  { params, body: { signedName, agreementSha256 } }: RouteInput<'acceptOffer'>,
): Promise<Loan> {
  const { services, stores, actor, now, language } = context;
  const application = await lockOwnApplication(context, params.id);
  const { terms } = requireOpenOffer(application, now);
  const { unsettledLoans } = await loadBorrowerStanding(context, actor.id);
  if (unsettledLoans.length > 0) throw new Refusal('loan_unsettled');
  checkSignature(application.fullName, signedName);
  const agreement = renderAgreement({ lender: services.lender, application, terms }, language);
  if (agreementSha256 !== undefined && agreementSha256 !== agreement.sha256)
    throw new Refusal('agreement_changed');

  const snapshot = await createLoan(context, {
    ...terms,
    applicationId: application.id,
    userId: actor.id,
    borrowerName: application.fullName,
    signedName,
  });
  await stores.applications.insertAgreement({ ...agreement, applicationId: application.id });
  await changeApplication(context, application, {
    patch: { status: 'offer_accepted' },
    audit: {
      action: 'offer_accepted',
      details: { amountCents: terms.principalCents, agreementSha256: agreement.sha256 },
    },
  });
  return presentLoan(snapshot);
}
