import type { RouteInput, RouteReply } from '@ponleu/contract';
import { normalizePaymentRef, parseCents } from '@ponleu/rules';
import type { Context, UserContext } from '../platform/context';
import type { BatchCall } from '../platform/http/batch-command';
import { Refusal } from '../platform/refusal';
import { changeLoans, type Ledger, type LedgerOptions } from './ledger';
import { requirePaymentRef } from './payment-ref';
import { postPayment } from './post-payment';
import { presentPayment } from './present-entry';
import { presentLoan } from './present-loan';
import { resolveInstant } from './resolve-instant';

type PaymentBody = RouteInput<'recordPayment'>['body'];
type PaymentCall = BatchCall<PaymentBody>;
type PaymentReply = RouteReply<'recordPayment'>;

function selectRecords(calls: readonly PaymentCall[]): LedgerOptions {
  return {
    paymentRefs: calls.map(({ input }) => normalizePaymentRef(input.paymentRef)),
    bankTxnIds: calls.map(({ input }) => input.bankTxnId),
  };
}

function applyPayment(ledger: Ledger, { actor, input }: PaymentCall): PaymentReply {
  const { entry, snapshot } = postPayment(ledger, {
    actor,
    paymentRef: requirePaymentRef(input.paymentRef),
    amountCents: parseCents(input.amount),
    bankTxnId: input.bankTxnId,
    receivedAt: input.receivedAt ? resolveInstant(input.receivedAt) : ledger.context.now,
  });
  return { payment: presentPayment(entry, snapshot), loan: presentLoan(snapshot) };
}

export function previewPayment(context: UserContext, input: PaymentBody): Promise<PaymentReply> {
  const call = { actor: context.actor, input };
  return changeLoans(context, { ...selectRecords([call]), preview: true }, (ledger) =>
    applyPayment(ledger, call),
  );
}

export function recordPayments(
  context: Context,
  calls: readonly PaymentCall[],
): Promise<(PaymentReply | Refusal)[]> {
  return changeLoans(context, selectRecords(calls), (ledger) =>
    calls.map((call) => {
      try {
        return applyPayment(ledger, call);
      } catch (error) {
        if (error instanceof Refusal) return error;
        throw error;
      }
    }),
  );
}
