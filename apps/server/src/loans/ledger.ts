import type { JournalKind } from '@ponleu/contract';
import {
  ACCOUNTS,
  addAmounts,
  findReminder,
  getCambodiaDate,
  getLoanAccountAmounts,
  getUnmatchedReceiptAmounts,
  normalizeBankTxnId,
  subtractAmounts,
  type AccountAmounts,
  type Cents,
  type LoanState,
} from '@ponleu/rules';
import { isDeepStrictEqual } from 'node:util';
import { createAuditRecord, type AuditInput } from '../audit/record-audit';
import type { AuditRecord } from '../audit/tables';
import type { JournalRecord } from '../books/tables';
import type { MessageContent } from '../messages/message-content';
import { createMessageRecord } from '../messages/queue-message';
import type { MessageRecord } from '../messages/tables';
import type { Actor, Context } from '../platform/context';
import { generateId } from '../platform/ids';
import { Refusal, requireFound } from '../platform/refusal';
import { BankRegister } from './bank-register';
import { getInstallmentRecords, getLoanFigures } from './figures';
import { loadSnapshots, replayRecords, type LoanSnapshot } from './snapshot';
import type { LoanSelection } from './store';
import type { EntryRecord, InstallmentRecord, LoanRecord } from './tables';

export interface LedgerOptions extends LoanSelection {
  /** Every bank transaction ID that the changes add, update or release. */
  bankTxnIds?: readonly string[];
  /** Applies the changes in memory only: nothing is locked or stored. */
  preview?: boolean;
}

export type NewEntry = Pick<EntryRecord, 'kind' | 'amountCents'> &
  Partial<Pick<EntryRecord, 'id' | 'effectiveAt' | 'bankTxnId' | 'reversesEntryId' | 'reason'>>;

export interface LoanChange {
  /** Defaults to 'accrual'. */
  journalKind?: JournalKind;
  entry?: NewEntry;
  patch?: Partial<
    Pick<LoanRecord, 'disbursedAt' | 'bankTxnId' | 'cancelledAt' | 'claimedBy' | 'claimedAt'>
  >;
  /** The amount that this change moves into the unmatched receipts. Negative moves it out. */
  unmatchedCents?: Cents;
  audit?: Pick<AuditInput, 'action' | 'details'>;
  createMessage?: (state: LoanState) => MessageContent;
  /** Who made the change, when one batch holds the requests of several users. */
  actor?: Actor | null;
}

/** A batch of changes to locked loans. Each is replayed at once, and all are stored together. */
export class Ledger {
  private readonly snapshots: Map<string, LoanSnapshot>;
  private readonly loanIdByPaymentRef: ReadonlyMap<string, string>;
  /** For each changed loan, the state that its stored figures reflect. */
  private readonly storedStates = new Map<string, LoanState>();
  private readonly entries: EntryRecord[] = [];
  private readonly journal: JournalRecord[] = [];
  private readonly audit: AuditRecord[] = [];
  private readonly messages: MessageRecord[] = [];

  constructor(
    readonly context: Context,
    snapshots: readonly LoanSnapshot[],
    readonly bank: BankRegister,
  ) {
    this.snapshots = new Map(snapshots.map((snapshot) => [snapshot.loan.id, snapshot]));
    this.loanIdByPaymentRef = new Map(snapshots.map(({ loan }) => [loan.paymentRef, loan.id]));
  }

  /** The loan today, with the batch's changes so far. Throws not_found. */
  getLoan(loanId: string): LoanSnapshot {
    return requireFound(this.snapshots.get(loanId));
  }

  findLoanByPaymentRef(paymentRef: string): LoanSnapshot | undefined {
    const loanId = this.loanIdByPaymentRef.get(paymentRef);
    return loanId === undefined ? undefined : this.getLoan(loanId);
  }

  applyChange(loanId: string, change: LoanChange): LoanSnapshot {
    const { now } = this.context;
    const { actor = this.context.actor } = change;
    const previous = this.getLoan(loanId);
    const newEntries = change.entry ? [this.createEntry(loanId, change.entry, actor)] : [];
    const entries = [...previous.entries, ...newEntries];
    const patched = { ...previous.loan, ...change.patch };
    const state = replayRecords(patched, entries, previous.state.asOf);
    if (state.refundDueCents < 0) throw new Refusal('reversal_exceeds_refunds');
    const loan = { ...patched, ...getLoanFigures(state, patched.pricing) };

    // The journal stands at figuresAsOf, so this entry also books what has accrued since.
    const booked = replayRecords(previous.loan, previous.entries, previous.loan.figuresAsOf);
    const difference = subtractAmounts(getLoanAccountAmounts(state), getLoanAccountAmounts(booked));
    this.addJournalEntry(
      {
        kind: change.journalKind ?? 'accrual',
        loanId,
        bankTxnId: change.audit?.details?.bankTxnId ?? null,
      },
      addAmounts(difference, getUnmatchedReceiptAmounts(change.unmatchedCents ?? 0)),
    );
    if (change.audit) {
      this.audit.push(
        createAuditRecord(
          { actor, now },
          { ...change.audit, borrowerId: loan.userId, applicationId: loan.applicationId },
        ),
      );
    }
    if (change.createMessage) this.addMessage(loan, change.createMessage(state));
    if (!this.storedStates.has(loanId)) this.storedStates.set(loanId, booked);
    this.entries.push(...newEntries);
    const snapshot = { loan, entries, state };
    this.snapshots.set(loanId, snapshot);
    return snapshot;
  }

  /** Ignores an entry whose amounts are all zero. */
  addJournalEntry(
    source: Pick<JournalRecord, 'kind' | 'loanId' | 'bankTxnId'>,
    amounts: AccountAmounts,
  ): void {
    if (ACCOUNTS.every((account) => amounts[account] === 0)) return;
    this.journal.push({ id: generateId(), postedAt: this.context.now, ...source, ...amounts });
  }

  async saveChanges(): Promise<void> {
    const { stores } = this.context;
    const loans: LoanRecord[] = [];
    const installments: InstallmentRecord[] = [];
    for (const [loanId, storedState] of this.storedStates) {
      const snapshot = this.getLoan(loanId);
      const stored = getInstallmentRecords(loanId, storedState);
      loans.push(snapshot.loan);
      installments.push(
        ...getInstallmentRecords(loanId, snapshot.state).filter(
          (record, index) => !isDeepStrictEqual(record, stored[index]),
        ),
      );
      // The first save of a date queues its reminder, so one at 00:02 does not skip it.
      if (storedState.asOf < snapshot.state.asOf) this.addReminder(snapshot);
    }
    const paidLoanIds = this.entries
      .filter(({ kind }) => kind === 'payment')
      .map(({ loanId }) => loanId);
    await Promise.all([
      this.bank.saveChanges(stores.loans),
      stores.loans.updateLoans(loans),
      stores.loans.updateInstallments(installments),
      stores.loans.insertEntries(this.entries),
      stores.loans.insertJournalEntries(this.journal),
      stores.audit.insertEvents(this.audit),
      stores.messages.insertMessages(this.messages),
      stores.notices.deleteNotices(paidLoanIds),
    ]);
  }

  private createEntry(loanId: string, entry: NewEntry, actor: Actor | null): EntryRecord {
    const { now } = this.context;
    const effectiveAt = entry.effectiveAt ?? now;
    return {
      id: entry.id ?? generateId(),
      loanId,
      kind: entry.kind,
      amountCents: entry.amountCents,
      effectiveAt,
      effectiveOn: getCambodiaDate(effectiveAt),
      bankTxnId: entry.bankTxnId ?? null,
      reversesEntryId: entry.reversesEntryId ?? null,
      reason: entry.reason ?? null,
      recordedAt: now,
      recordedBy: actor?.id ?? null,
    };
  }

  private addMessage(loan: LoanRecord, content: MessageContent): void {
    this.messages.push(
      createMessageRecord(this.context, { userId: loan.userId, subjectId: loan.id, content }),
    );
  }

  private addReminder({ loan, state }: LoanSnapshot): void {
    const kind = findReminder(state, loan.pricing);
    if (kind === null || state.nextDueDate === null) return;
    this.addMessage(loan, {
      kind,
      amountCents: state.nextPaymentCents,
      dueDate: state.nextDueDate,
      nextLateFee: state.nextLateFee,
    });
  }
}

/**
 * The one path by which a loan's money changes: locks the selected loans, lets `applyChanges` add
 * entries, then stores the figures, journal entries, audit rows and messages. Needs a transaction,
 * unless it is a preview.
 */
export async function changeLoans<Result>(
  context: Context,
  options: LedgerOptions,
  applyChanges: (ledger: Ledger) => Result | Promise<Result>,
): Promise<Result> {
  const store = context.stores.loans;
  const keys = (options.bankTxnIds ?? []).map(normalizeBankTxnId);
  const loans = await (options.preview ? store.findLoans(options) : store.lockLoans(options));
  // A separate statement reads the entries, so it sees what the previous lock holder committed.
  const [snapshots, transactions] = await Promise.all([
    loadSnapshots(context, loans),
    options.preview ? store.findBankTransactions(keys) : store.lockBankTransactions(keys),
  ]);
  const ledger = new Ledger(context, snapshots, new BankRegister(transactions, context.now));
  const result = await applyChanges(ledger);
  if (!options.preview) await ledger.saveChanges();
  return result;
}
