import { getEffectiveEntries, normalizeBankTxnId, type Cents } from '@ponleu/rules';
import type { LoanSnapshot } from '../../loans/snapshot';
import type { BankTransactionRecord, LoanRecord } from '../../loans/tables';
import type { Stores } from '../../stores';
import { readBatches } from '../read-batches';
import { compareRecords, type Difference } from './difference';
import { loadStoredLoans } from './stored-loans';

interface ExpectedTransaction {
  loan: LoanRecord;
  key: string;
  loanId: string;
  status: string;
  amountCents: Cents;
}

function listExpectedTransactions({ loan, entries }: LoanSnapshot): ExpectedTransaction[] {
  const transfers = [
    { kind: 'disbursement', amountCents: loan.principalCents, bankTxnId: loan.bankTxnId },
    ...getEffectiveEntries(entries),
  ];
  return transfers.flatMap(({ kind, amountCents, bankTxnId }) =>
    bankTxnId === null
      ? []
      : { loan, key: normalizeBankTxnId(bankTxnId), loanId: loan.id, status: kind, amountCents },
  );
}

function compareTransaction(
  loan: LoanRecord | null,
  key: string,
  records: { stored: BankTransactionRecord | undefined; expected: ExpectedTransaction | undefined },
): Difference[] {
  const recordName = `bankTransaction[${JSON.stringify(key)}]`;
  return compareRecords(loan, recordName, ['loanId', 'status', 'amountCents'], records);
}

/** Checks that each disbursement, payment and refund has its bank transaction, and the reverse. */
export class BankVerifier {
  /** How many of the bank transactions that have a loanId were compared. */
  private comparedCount = 0;

  constructor(private readonly stores: Stores) {}

  async compareLoans(snapshots: readonly LoanSnapshot[]): Promise<Difference[]> {
    const expectedTransactions = snapshots.flatMap(listExpectedTransactions);
    const transactions = await this.stores.loans.findBankTransactions(
      expectedTransactions.map(({ key }) => key),
    );
    this.comparedCount += transactions.filter(({ loanId }) => loanId !== null).length;
    const storedByKey = new Map(transactions.map((stored) => [stored.key, stored]));
    return expectedTransactions.flatMap((expected) =>
      compareTransaction(expected.loan, expected.key, {
        stored: storedByKey.get(expected.key),
        expected,
      }),
    );
  }

  /**
   * Finds the transactions that no loan accounts for. Call after compareLoans has seen every loan.
   * bank_transactions has no index on loan_id, so it is read in full only when the counts differ.
   */
  async *compareRemainder(): AsyncGenerator<Difference[]> {
    const { books } = this.stores;
    if ((await books.countLoanTransactions()) === this.comparedCount) return;
    const batches = readBatches(
      (transaction: BankTransactionRecord) => transaction.key,
      (batch) => books.listLoanTransactions(batch),
    );
    for await (const transactions of batches) yield await this.findUnexpected(transactions);
  }

  private async findUnexpected(transactions: BankTransactionRecord[]): Promise<Difference[]> {
    const loanIds = transactions.flatMap(({ loanId }) => loanId ?? []);
    const loans = await this.stores.loans.findLoans({ loanIds });
    const snapshots = await loadStoredLoans(this.stores, loans);
    const expectedKeys = new Set(snapshots.flatMap(listExpectedTransactions).map(({ key }) => key));
    return transactions
      .filter(({ key }) => !expectedKeys.has(key))
      .flatMap((stored) => {
        const loan = loans.find(({ id }) => id === stored.loanId) ?? null;
        return compareTransaction(loan, stored.key, { stored, expected: undefined });
      });
  }
}
