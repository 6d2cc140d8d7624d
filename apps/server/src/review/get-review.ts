import type { LinkedAccount, Review, ReviewPhoto, RouteInput } from '@ponleu/contract';
import {
  calculateIncomeShare,
  calculateQuote,
  createTerms,
  formatDecimal,
  isUndecided,
} from '@ponleu/rules';
import { readApplication } from '../applications/get-application';
import type { ApplicationRecord } from '../applications/tables';
import { presentLoan } from '../loans/present-loan';
import { loadSnapshots } from '../loans/snapshot';
import { hasHiddenAccount } from '../payouts/hidden-accounts';
import type { Context, UserContext } from '../platform/context';
import { requireFound } from '../platform/refusal';
import { listChanges, presentFrozenDetails } from './frozen-details';
import { hideAccount } from './hide-account';
import { presentStaffApplications } from './staff-applications';

async function loadPhotos(
  { stores }: Context,
  { documentIds }: ApplicationRecord,
  previous: ApplicationRecord | undefined,
): Promise<ReviewPhoto[]> {
  const documents = await stores.documents.findDocuments(documentIds);
  return documents
    .sort((left, right) => documentIds.indexOf(left.id) - documentIds.indexOf(right.id))
    .map(({ id, kind, monthCovered }) => ({
      id,
      kind,
      monthCovered,
      isNew: previous !== undefined && !previous.documentIds.includes(id),
    }));
}

async function loadAccounts(
  { stores }: Context,
  record: ApplicationRecord,
): Promise<Pick<Review, 'borrower' | 'linkedAccounts'>> {
  const matches = await stores.search.findIdentityMatches(record);
  const borrowers = await stores.search.findBorrowers(
    [record, ...matches].map(({ userId }) => userId),
  );
  const linkedAccounts = matches
    .filter(({ userId }) => userId !== record.userId)
    .map(({ userId, ...match }): LinkedAccount => ({
      ...requireFound(borrowers.get(userId)),
      ...match,
    }));
  return { borrower: requireFound(borrowers.get(record.userId)), linkedAccounts };
}

async function loadLoans(
  context: Context,
  record: ApplicationRecord,
): Promise<Pick<Review, 'loan' | 'earlierLoans'>> {
  const borrowerLoans = await context.stores.loans.findBorrowerLoans(record.userId);
  const loans = (await loadSnapshots(context, borrowerLoans.toReversed())).map(presentLoan);
  const loan = loans.find(({ applicationId }) => applicationId === record.id) ?? null;
  const earlierLoans = loans.filter(
    (other) => other !== loan && new Date(other.signedAt) <= record.submittedAt,
  );
  return { loan, earlierLoans };
}

function presentAffordability(record: ApplicationRecord): Review['affordability'] {
  const quote = calculateQuote(
    createTerms(record.amountUsd, record.termMonths, record.pricing ?? undefined),
  );
  const shareBps = calculateIncomeShare(quote, record.monthlyIncomeCents);
  return {
    installment: formatDecimal(Math.max(...quote.installments.map((item) => item.amountDueCents))),
    incomeSharePct: shareBps === null ? null : formatDecimal(shareBps),
  };
}

export async function getReview(
  context: UserContext,
  { params }: RouteInput<'getReview'>,
): Promise<Review> {
  const record = await readApplication(context, params.id);
  const newestFirst = await context.stores.applications.findBorrowerApplications(record.userId);
  const previous = newestFirst[newestFirst.findIndex(({ id }) => id === record.id) + 1];
  const [[application, previousApplication], photos, accounts, loans, isHidden] = await Promise.all(
    [
      presentStaffApplications(context, previous ? [record, previous] : [record]),
      loadPhotos(context, record, previous),
      loadAccounts(context, record),
      loadLoans(context, record),
      // A decision needs the account. A borrower's applications share photos, so they hide together.
      !isUndecided(record.status) && hasHiddenAccount(context, newestFirst),
    ],
  );
  const review: Review = {
    application: requireFound(application),
    details: presentFrozenDetails(record),
    isAccountHidden: false,
    photos,
    affordability: presentAffordability(record),
    previous: previous
      ? { application: requireFound(previousApplication), changes: listChanges(previous, record) }
      : null,
    ...accounts,
    ...loans,
  };
  return isHidden ? hideAccount(review) : review;
}
