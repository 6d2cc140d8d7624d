import { nineDigitsField, parsePhone, type SearchResult } from '@ponleu/contract';
import { normalizeBankTxnId, parsePaymentRef } from '@ponleu/rules';
import type { Stores } from '../stores';

export interface Match extends Pick<SearchResult, 'matchedBy' | 'loanId'> {
  userId: string;
}

async function matchIdentity(stores: Stores, text: string): Promise<Match[]> {
  const { data: digits } = nineDigitsField.safeParse(text);
  if (!digits) return [];
  const matches = await stores.search.findIdentityMatches({
    idNumber: digits,
    abaAccountNo: digits,
  });
  return matches.map(({ userId, hasSameIdNumber }) => ({
    userId,
    matchedBy: hasSameIdNumber ? 'id_number' : 'aba_account',
    loanId: null,
  }));
}

async function matchPhone(stores: Stores, text: string): Promise<Match[]> {
  const phone = parsePhone(text);
  if (!phone) return [];
  const userIds = await stores.search.findBorrowerIdsByPhone(phone);
  return userIds.map((userId) => ({ userId, matchedBy: 'phone', loanId: null }));
}

async function matchLoans(stores: Stores, text: string): Promise<Match[]> {
  const paymentRef = parsePaymentRef(text);
  const [transaction] = await stores.loans.findBankTransactions([normalizeBankTxnId(text)]);
  if (!paymentRef && !transaction?.loanId) return [];
  const loans = await stores.loans.findLoans({
    loanIds: transaction?.loanId ? [transaction.loanId] : [],
    paymentRefs: paymentRef ? [paymentRef] : [],
  });
  return loans.map((loan) => ({
    userId: loan.userId,
    matchedBy: loan.paymentRef === paymentRef ? 'payment_ref' : 'bank_txn_id',
    loanId: loan.id,
  }));
}

/** Reads `text` as every identifier that it could be. One match for each borrower, in ID order. */
export async function findIdentifierMatches(stores: Stores, text: string): Promise<Match[]> {
  const matches = await Promise.all([
    matchIdentity(stores, text),
    matchPhone(stores, text),
    matchLoans(stores, text),
  ]);
  const matchByUserId = new Map(matches.flat().map((match) => [match.userId, match]));
  return [...matchByUserId.values()].sort((left, right) => (left.userId < right.userId ? -1 : 1));
}
