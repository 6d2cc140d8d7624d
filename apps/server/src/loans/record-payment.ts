import type { RouteInput, RouteReply } from '@ponleu/contract';
import { parseCents } from '@ponleu/rules';
import type { UserContext } from '../platform/context';
import { changeLoans } from './ledger';
import { requirePaymentRef } from './payment-ref';
import { postPayment } from './post-payment';
import { presentPayment } from './present-entry';
import { presentLoan } from './present-loan';
import { resolveInstant } from './resolve-instant';

export async function recordPayment(
  context: UserContext,
  { query, body }: RouteInput<'recordPayment'>,
): Promise<RouteReply<'recordPayment'>> {
  const payment = {
    paymentRef: requirePaymentRef(body.paymentRef),
    amountCents: parseCents(body.amount),
    bankTxnId: body.bankTxnId,
    receivedAt: body.receivedAt ? resolveInstant(body.receivedAt) : context.now,
  };
  const { entry, snapshot } = await changeLoans(
    context,
    { paymentRefs: [payment.paymentRef], bankTxnIds: [payment.bankTxnId], preview: query.preview },
    (ledger) => postPayment(ledger, payment),
  );
  return { payment: presentPayment(entry, snapshot), loan: presentLoan(snapshot) };
}
