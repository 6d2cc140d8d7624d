import { FIGURE_NAMES, getInstallmentRecords, getLoanFigures } from '../../loans/figures';
import { compareRecords, type Difference } from './difference';
import type { StoredLoan } from './stored-loans';

const INSTALLMENT_FIELD_NAMES = [
  'dueDate',
  'amountDueCents',
  'amountPaidCents',
  'lateFeeCents',
  'status',
] as const;

/** Compares the derived columns of a loan and of its installments with the replay. */
export function compareFigures({ loan, state, installments }: StoredLoan): Difference[] {
  const expectedInstallments = getInstallmentRecords(loan.id, state);
  const seqs = new Set([...expectedInstallments, ...installments].map(({ seq }) => seq));
  return [
    ...compareRecords(loan, 'loan', FIGURE_NAMES, {
      stored: loan,
      expected: getLoanFigures(state, loan.pricing),
    }),
    ...[...seqs].flatMap((seq) =>
      compareRecords(loan, `installment[${seq}]`, INSTALLMENT_FIELD_NAMES, {
        stored: installments.find((installment) => installment.seq === seq),
        expected: expectedInstallments.find((installment) => installment.seq === seq),
      }),
    ),
  ];
}
