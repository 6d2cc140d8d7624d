import { formatUsd, normalizeBankTxnId, type Cents } from '@ponleu/rules';
import { generateId } from '../platform/ids';
import { Refusal } from '../platform/refusal';
import type { LoanStore } from './store';
import type { BankTransactionRecord } from './tables';

export type NewBankTransaction = Omit<BankTransactionRecord, 'key' | 'id' | 'recordedAt'>;

/** The amount that a transaction holds in the unmatched-receipts account. Only dollars are booked. */
export function getUnmatchedCents({ status, statement, amountCents }: NewBankTransaction): Cents {
  return status === 'unmatched' && statement?.currency === 'USD' ? amountCents : 0;
}

export function createUsedRefusal({ bankTxnId, amountCents }: BankTransactionRecord): Refusal {
  return new Refusal('bank_txn_used', {
    field: 'bankTxnId',
    values: { bankTxnId, amount: formatUsd(amountCents) },
  });
}

/** The bank transaction IDs of one batch, with the changes that are not yet saved. */
export class BankRegister {
  private readonly stored: ReadonlyMap<string, BankTransactionRecord>;
  private readonly current: Map<string, BankTransactionRecord>;

  constructor(
    transactions: readonly BankTransactionRecord[],
    private readonly now: Date,
  ) {
    this.stored = new Map(transactions.map((transaction) => [transaction.key, transaction]));
    this.current = new Map(this.stored);
  }

  findTransaction(bankTxnId: string): BankTransactionRecord | undefined {
    return this.current.get(normalizeBankTxnId(bankTxnId));
  }

  /** Throws bank_txn_used if the ID is in use. */
  addTransaction(transaction: NewBankTransaction): void {
    const key = normalizeBankTxnId(transaction.bankTxnId);
    const existing = this.current.get(key);
    if (existing) throw createUsedRefusal(existing);
    this.current.set(key, { key, id: generateId(), recordedAt: this.now, ...transaction });
  }

  /** Returns the change in the unmatched-receipts account, which the caller must journal. */
  updateTransaction(
    transaction: BankTransactionRecord,
    patch: Pick<BankTransactionRecord, 'status' | 'loanId'>,
  ): Cents {
    const updated = { ...transaction, ...patch };
    this.current.set(transaction.key, updated);
    return getUnmatchedCents(updated) - getUnmatchedCents(transaction);
  }

  /**
   * Frees an ID. A credit from a statement returns to the unmatched receipts instead, so that the
   * next import does not post it again. Returns the change in the unmatched-receipts account.
   */
  releaseTransaction(bankTxnId: string): Cents {
    const transaction = this.findTransaction(bankTxnId);
    if (!transaction)
      throw new Error('releaseTransaction: bankTxnId was not loaded into the register');
    if (transaction.statement)
      return this.updateTransaction(transaction, { status: 'unmatched', loanId: null });
    this.current.delete(transaction.key);
    return 0;
  }

  async saveChanges(store: LoanStore): Promise<void> {
    const changed = [...this.current.values()].filter(
      (transaction) => transaction !== this.stored.get(transaction.key),
    );
    await Promise.all([
      store.deleteBankTransactions([...this.stored.keys()].filter((key) => !this.current.has(key))),
      store.updateBankTransactions(changed.filter(({ key }) => this.stored.has(key))),
      // Sorted, so that two batches that insert the same keys cannot deadlock.
      store.insertBankTransactions(
        changed
          .filter(({ key }) => !this.stored.has(key))
          .sort((left, right) => (left.key < right.key ? -1 : 1)),
      ),
    ]);
  }
}
