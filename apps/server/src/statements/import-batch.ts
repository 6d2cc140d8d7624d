import type { StatementRow } from '@ponleu/contract';
import { formatDecimal, getEffectiveEntries, normalizeBankTxnId } from '@ponleu/rules';
import { changeLoans, type Ledger } from '../loans/ledger';
import type { LoanSnapshot } from '../loans/snapshot';
import type { Context } from '../platform/context';
import { explainReason } from './explanations';
import { findDuplicate } from './find-duplicate';
import { isSyntheticId, type IdentifiedCredit } from './identify-credits';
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

/** Of the payments that equal a credit in `batch`, the keys that no statement supplied. */
async function loadTypedKeys(ledger: Ledger, batch: IdentifiedCredit[]): Promise<Set<string>> {
  const keys = new Set(batch.flatMap((identified) => findEqualPaymentKeys(ledger, identified)));
  const transactions = await ledger.context.stores.loans.findBankTransactions([...keys]);
  return new Set(
    transactions
      .filter(({ statement, key }) => statement === null || isSyntheticId(key))
      .map(({ key }) => key),
  );
}

function importCredit(
  ledger: Ledger,
  identified: IdentifiedCredit,
  typedKeys: Set<string>,
): StatementRow {
  const { credit } = identified;
  const loans = findNamedLoans(ledger, identified).map((snapshot) => snapshot.loan);
  const loan = loans.length === 1 ? loans[0] : undefined;
  const hasTypedPayment =
    typedKeys.size > 0 &&
    findEqualPaymentKeys(ledger, identified).some((key) => typedKeys.has(key));
  const duplicate = findDuplicate(ledger.bank, identified, loan);
  const reason = duplicate?.reason ?? postCredit(ledger, identified, { loans, hasTypedPayment });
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
    const typedKeys = await loadTypedKeys(ledger, batch);
    return batch.map((identified) => importCredit(ledger, identified, typedKeys));
  });
}
