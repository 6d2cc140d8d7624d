import type { StatementRow } from '@ponleu/contract';
import { formatDecimal, getEffectiveEntries, normalizeBankTxnId } from '@ponleu/rules';
import { changeLoans, type Ledger } from '../loans/ledger';
import type { LoanSnapshot } from '../loans/snapshot';
import type { BankTransactionRecord } from '../loans/tables';
import type { Context } from '../platform/context';
import { explainReason } from './explanations';
import { findDuplicate, findRepeatReason } from './find-duplicate';
import type { IdentifiedCredit } from './identify-credits';
import { postCredit } from './post-credit';
import { getReceivedOn } from './reader/read-credit';

function findNamedLoans(ledger: Ledger, { paymentRefs }: IdentifiedCredit): LoanSnapshot[] {
  return paymentRefs.flatMap((paymentRef) => ledger.findLoanByPaymentRef(paymentRef) ?? []);
}

/** The bank ID keys of the payments that have the credit's loan, amount and date. */
function findEqualPaymentKeys(ledger: Ledger, identified: IdentifiedCredit): string[] {
  const { credit } = identified;
  const receivedOn = getReceivedOn(credit);
  return findNamedLoans(ledger, identified)
    .flatMap(({ entries }) => getEffectiveEntries(entries))
    .filter(
      ({ kind, amountCents, effectiveOn }) =>
        kind === 'payment' && amountCents === credit.amountCents && effectiveOn === receivedOn,
    )
    .map(({ bankTxnId }) => normalizeBankTxnId(bankTxnId ?? ''));
}

/** The bank transactions of the payments that equal a credit in `batch`, by key. */
async function loadEqualPayments(
  ledger: Ledger,
  batch: IdentifiedCredit[],
): Promise<Map<string, BankTransactionRecord>> {
  const keys = new Set(batch.flatMap((identified) => findEqualPaymentKeys(ledger, identified)));
  const transactions = await ledger.context.stores.loans.findBankTransactions([...keys]);
  return new Map(transactions.map((transaction) => [transaction.key, transaction]));
}

function importCredit(
  ledger: Ledger,
  identified: IdentifiedCredit,
  paymentsByKey: ReadonlyMap<string, BankTransactionRecord>,
): StatementRow {
  const { credit } = identified;
  const loans = findNamedLoans(ledger, identified).map((snapshot) => snapshot.loan);
  const loan = loans.length === 1 ? loans[0] : undefined;
  const equalKeys = paymentsByKey.size > 0 ? findEqualPaymentKeys(ledger, identified) : [];
  const equalPayments = equalKeys.flatMap((key) => paymentsByKey.get(key) ?? []);
  const repeatReason = findRepeatReason(identified, equalPayments);
  const duplicate = findDuplicate(ledger.bank, identified, loan);
  const reason = duplicate?.reason ?? postCredit(ledger, identified, { loans, repeatReason });
  const postedOutcome = reason ? 'unmatched' : 'matched';
  return {
    line: credit.line,
    receivedOn: getReceivedOn(credit),
    amount: formatDecimal(credit.amountCents),
    currency: credit.currency,
    bankTxnId: credit.bankTxnId,
    paymentRef: loan?.paymentRef ?? null,
    senderName: credit.senderName,
    outcome: duplicate ? 'duplicate' : postedOutcome,
    reason,
    explanation: reason && explainReason(reason, ledger.context.language, duplicate?.values),
  };
}

/** Applies `batch` to the ledger. Needs a transaction, unless it is a preview. */
export function importBatch(
  context: Context,
  batch: IdentifiedCredit[],
  { preview }: { preview: boolean },
): Promise<StatementRow[]> {
  const paymentRefs = [...new Set(batch.flatMap((identified) => identified.paymentRefs))];
  const bankTxnIds = batch.map(({ bankTxnId }) => bankTxnId);
  return changeLoans(context, { paymentRefs, bankTxnIds, preview }, async (ledger) => {
    const paymentsByKey = await loadEqualPayments(ledger, batch);
    return batch.map((identified) => importCredit(ledger, identified, paymentsByKey));
  });
}
