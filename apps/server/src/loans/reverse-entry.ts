import type { Loan, RouteInput, RouteReply } from '@ponleu/contract';
import type { EntryKind } from '@ponleu/rules';
import type { UserContext } from '../platform/context';
import { Refusal, requireFound } from '../platform/refusal';
import { changeLoans } from './ledger';
import { presentPayment } from './present-entry';
import { presentLoan } from './present-loan';
import { findReversalTime, type LoanSnapshot } from './snapshot';
import type { EntryRecord } from './tables';

async function reverseEntry(
  context: UserContext,
  { params, query, body: { reason } }: RouteInput<'reversePayment'>,
  allowedKinds: Exclude<EntryKind, 'reversal'>[],
): Promise<{ entry: EntryRecord; snapshot: LoanSnapshot }> {
  const entry = requireFound(await context.stores.loans.findEntry(params.id));
  const entryKind = requireFound(allowedKinds.find((kind) => kind === entry.kind));
  const { loanId, amountCents, bankTxnId } = entry;
  const bankTxnIds = bankTxnId === null ? [] : [bankTxnId];
  return changeLoans(
    context,
    { loanIds: [loanId], bankTxnIds, preview: query.preview },
    (ledger) => {
      if (findReversalTime(entry, ledger.getLoan(loanId).entries))
        throw new Refusal('already_reversed');
      const snapshot = ledger.applyChange(loanId, {
        journalKind: 'reversal',
        entry: { kind: 'reversal', amountCents, reversesEntryId: entry.id, reason },
        unmatchedCents: bankTxnId === null ? 0 : ledger.bank.releaseTransaction(bankTxnId),
        audit: {
          action: 'entry_reversed',
          details: { entryKind, amountCents, bankTxnId: bankTxnId ?? undefined, reason },
        },
        createMessage: ({ balanceCents }) => ({
          kind: 'entry_reversed',
          entryKind,
          amountCents,
          balanceCents,
        }),
      });
      return { entry, snapshot };
    },
  );
}

export async function reversePayment(
  context: UserContext,
  input: RouteInput<'reversePayment'>,
): Promise<RouteReply<'reversePayment'>> {
  const { entry, snapshot } = await reverseEntry(context, input, ['payment']);
  return { payment: presentPayment(entry, snapshot), loan: presentLoan(snapshot) };
}

export async function reverseAdjustment(
  context: UserContext,
  input: RouteInput<'reverseAdjustment'>,
): Promise<Loan> {
  const { snapshot } = await reverseEntry(context, input, ['waiver', 'refund']);
  return presentLoan(snapshot);
}
