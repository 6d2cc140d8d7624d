import type { DeclineReason } from '@ponleu/contract';
import type { Cents, DocumentSlot, EntryKind, IsoDate, ReminderKind } from '@ponleu/rules';

/** What is still unpaid past a due date after a payment. */
export interface Shortfall {
  amountCents: Cents;
  /** Null when the late fees have reached their cap. */
  nextLateFee: { date: IsoDate; amountCents: Cents } | null;
  dailyLateFeeCents: Cents;
}

/** The facts of a message. Its text is rendered in the reader's language when it is read. */
export type MessageContent =
  | { kind: 'application_approved'; amountCents: Cents; expiresAt: string }
  | { kind: 'application_declined'; reason: DeclineReason }
  | { kind: 'retake_requested'; slots: DocumentSlot[] }
  | {
      kind: 'loan_disbursed' | 'disbursement_undone' | 'loan_cancelled' | 'refund_sent';
      amountCents: Cents;
    }
  | {
      kind: 'payment_received';
      amountCents: Cents;
      receivedOn: IsoDate;
      /** Zero when the loan is settled. */
      balanceCents: Cents;
      refundDueCents: Cents;
      shortfall: Shortfall | null;
    }
  | {
      kind: 'entry_reversed';
      entryKind: Exclude<EntryKind, 'reversal'>;
      amountCents: Cents;
      balanceCents: Cents;
    }
  | { kind: 'late_fees_waived'; amountCents: Cents; balanceCents: Cents }
  | {
      kind: ReminderKind;
      amountCents: Cents;
      dueDate: IsoDate;
      nextLateFee: Shortfall['nextLateFee'];
    }
  | { kind: 'overdue_notice'; amountCents: Cents }
  | { kind: 'support_reply' };
