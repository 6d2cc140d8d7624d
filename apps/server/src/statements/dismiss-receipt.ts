import type { RouteInput } from '@ponleu/contract';
import { getUnmatchedReceiptAmounts } from '@ponleu/rules';
import { recordAudit } from '../audit/record-audit';
import { changeLoans } from '../loans/ledger';
import type { UserContext } from '../platform/context';
import { Refusal, requireFound } from '../platform/refusal';

/** Takes a receipt out of the books. Its bank ID stays in use, so no import adds it again. */
export async function dismissReceipt(
  context: UserContext,
  { body }: RouteInput<'dismissReceipt'>,
): Promise<void> {
  const { reason } = body;
  await changeLoans(context, { bankTxnIds: [body.bankTxnId] }, async (ledger) => {
    const receipt = requireFound(ledger.bank.findTransaction(body.bankTxnId));
    const statement = requireFound(receipt.statement);
    if (receipt.status !== 'unmatched') throw new Refusal('receipt_already_resolved');
    const { key, bankTxnId, amountCents } = receipt;
    const changeCents = ledger.bank.updateTransaction(receipt, {
      status: 'dismissed',
      loanId: null,
    });
    ledger.addJournalEntry(
      { kind: 'receipt_dismissed', loanId: null, bankTxnId },
      getUnmatchedReceiptAmounts(changeCents),
    );
    await Promise.all([
      context.stores.statements.updateStatementDetails(key, {
        ...statement,
        dismissalReason: reason,
      }),
      recordAudit(context, {
        action: 'receipt_dismissed',
        details: { bankTxnId, amountCents, currency: statement.currency, reason },
      }),
    ]);
  });
}
