import type { Agreement, RouteInput, SignedAgreement } from '@ponleu/contract';
import { hasHiddenAccount } from '../payouts/hidden-accounts';
import type { UserContext } from '../platform/context';
import { Refusal, requireFound } from '../platform/refusal';
import { readApplication } from './get-application';
import { requireOpenOffer } from './offer';
import { maskAgreementAccount, renderAgreement } from './render-agreement';

export async function getOfferAgreement(
  context: UserContext,
  { params }: RouteInput<'getOfferAgreement'>,
): Promise<Agreement> {
  const { services, now, language } = context;
  const application = await readApplication(context, params.id);
  const { terms } = requireOpenOffer(application, now);
  return renderAgreement({ lender: services.lender, application, terms }, language);
}

export async function getLoanAgreement(
  context: UserContext,
  { params }: RouteInput<'getLoanAgreement'>,
): Promise<SignedAgreement> {
  const { stores, actor } = context;
  const [loan] = await stores.loans.findLoans({ loanIds: [params.id] });
  if (!loan || (actor.role === 'borrower' && loan.userId !== actor.id))
    throw new Refusal('not_found');
  const { language, text, sha256 } = requireFound(
    await stores.applications.findAgreement(loan.applicationId),
  );
  const agreement = {
    language,
    text,
    sha256,
    signedName: loan.signedName,
    signedAt: loan.signedAt.toISOString(),
    paymentRef: loan.paymentRef,
  };
  if (actor.role === 'borrower') return agreement;

  const application = requireFound(await stores.applications.findApplication(loan.applicationId));
  if (!(await hasHiddenAccount(context, [application]))) return agreement;
  return {
    ...agreement,
    text: maskAgreementAccount(text, application.abaAccountNo),
    isAccountHidden: true,
  };
}
