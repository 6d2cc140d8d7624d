import { createBatchCommand } from '../platform/http/batch-command';
import type { Router } from '../platform/http/router';
import { cancelLoan } from './cancel-loan';
import { getLoan, getLoanByPaymentRef, listLoans, listPayments } from './read-loans';
import { recordDisbursement } from './record-disbursement';
import { previewPayment, recordPayments } from './record-payment';
import { recordRefund } from './record-refund';
import { reverseAdjustment, reversePayment } from './reverse-entry';
import { undoDisbursement } from './undo-disbursement';
import { waiveLateFees } from './waive-late-fees';

export function registerLoanRoutes(router: Router): void {
  router.addHandler('listLoans', listLoans);
  router.addHandler('getLoan', getLoan);
  router.addHandler('getLoanByPaymentRef', getLoanByPaymentRef);
  router.addHandler('listPayments', listPayments);
  router.addCommand('recordDisbursement', recordDisbursement);
  router.addCommand('undoDisbursement', undoDisbursement);
  router.addCommand('cancelLoan', cancelLoan);
  router.addCommand('reversePayment', reversePayment);
  router.addCommand('reverseAdjustment', reverseAdjustment);
  router.addCommand('waiveLateFees', waiveLateFees);
  router.addCommand('recordRefund', recordRefund);

  const recordPayment = createBatchCommand(router.services, recordPayments);
  router.addHandler('recordPayment', (context, { query, body }, { request }) =>
    query.preview ? previewPayment(context, body) : recordPayment(context, body, request),
  );
}
