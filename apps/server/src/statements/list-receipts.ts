import type { LoanSuggestion, Page, Receipt, RouteInput } from '@ponleu/contract';
import { formatDecimal } from '@ponleu/rules';
import type { BankTransactionRecord } from '../loans/tables';
import type { UserContext } from '../platform/context';
import { loadPage } from '../platform/pagination';
import { requireFound } from '../platform/refusal';
import { explainReason } from './explanations';
import { getReceiptPageKey } from './store';
import { suggestLoans } from './suggest-loans';

function presentReceipt(
  { language }: UserContext,
  receipt: BankTransactionRecord,
  suggestions: LoanSuggestion[],
): Receipt {
  const statement = requireFound(receipt.statement);
  // A credit that the import posted becomes a receipt only through a reversal.
  const { unmatchedReason: reason = 'reversed', dismissalReason = null } = statement;
  return {
    id: receipt.id,
    bankTxnId: receipt.bankTxnId,
    amount: formatDecimal(receipt.amountCents),
    currency: statement.currency,
    receivedAt: receipt.occurredAt?.toISOString() ?? null,
    importedAt: receipt.recordedAt.toISOString(),
    senderName: statement.senderName,
    senderAccountNo: statement.senderAccountNo,
    remark: statement.remark,
    reason,
    explanation: explainReason(reason, language),
    dismissalReason: receipt.status === 'dismissed' ? dismissalReason : null,
    suggestions,
  };
}

export async function listReceipts(
  context: UserContext,
  { query }: RouteInput<'listReceipts'>,
): Promise<Page<Receipt>> {
  const { items, nextCursor } = await loadPage(
    query,
    (page) => context.stores.statements.listReceipts(query.status, page),
    getReceiptPageKey,
  );
  const transfers = items.map(({ statement }) => requireFound(statement));
  const suggestions = await suggestLoans(context, transfers);
  return {
    items: items.map((item, index) => presentReceipt(context, item, suggestions[index] ?? [])),
    nextCursor,
  };
}
