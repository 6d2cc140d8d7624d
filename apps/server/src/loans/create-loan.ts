import { generatePaymentRef, type LoanTerms } from '@ponleu/rules';
import { randomInt } from 'node:crypto';
import type { Context } from '../platform/context';
import { generateId } from '../platform/ids';
import { getInstallmentRecords, getLoanFigures } from './figures';
import { replayRecords, type LoanSnapshot } from './snapshot';
import type { LoanRecord } from './tables';

export type SignedOffer = LoanTerms &
  Pick<LoanRecord, 'applicationId' | 'userId' | 'borrowerName' | 'signedName'>;

/** Inserts a loan that awaits disbursement. A reference that is taken makes the transaction retry. */
export async function createLoan(
  { stores, now, today }: Context,
  offer: SignedOffer,
): Promise<LoanSnapshot> {
  const signed = {
    ...offer,
    id: generateId(),
    paymentRef: generatePaymentRef(randomInt),
    signedAt: now,
    claimedBy: null,
    claimedAt: null,
    disbursedAt: null,
    bankTxnId: null,
    cancelledAt: null,
  };
  const state = replayRecords(signed, [], today);
  const loan = { ...signed, ...getLoanFigures(state, offer.pricing) };
  await stores.loans.insertLoans([loan]);
  await stores.loans.insertInstallments(getInstallmentRecords(loan.id, state));
  return { loan, entries: [], state };
}
