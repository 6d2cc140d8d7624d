import type { Loan, Payout, Receipt } from '@ponleu/contract';
import { fireEvent, screen } from '@testing-library/react-native';
import type { Correction } from '@/components/corrections/correction';
import { CorrectionSheet } from '@/components/corrections/correction-sheet';
import { HolidaySheet } from '@/components/holidays/holiday-sheet';
import { PaymentFormSheet } from '@/components/payments/payment-form-sheet';
import { CancelPayoutSheet } from '@/components/payouts/cancel-payout-sheet';
import { MarkSentSheet } from '@/components/payouts/mark-sent-sheet';
import { DismissReceiptSheet } from '@/components/statements/dismiss-receipt-sheet';
import { renderInApp } from './support/render';

const LOAN = { id: 'loan-1' } as Loan;
const WAIVER: Correction = {
  kind: 'waiver',
  routeName: 'waiveLateFees',
  targetId: LOAN.id,
  amount: '3.00',
};
const RECEIPT = { bankTxnId: 'IN-1', amount: '5.00', currency: 'USD', receivedAt: null } as Receipt;
const PAYOUT: Payout = {
  loanId: 'loan-1',
  borrowerName: 'SAMPLE DARA',
  principal: '50.00',
  paymentRef: 'SAMP1E00',
  signedAt: '2027-01-11T03:00:00.000Z',
  claim: null,
  account: null,
};

function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
}

describe.each([
  {
    sheet: 'payment',
    label: 'Bank transaction ID',
    renderSheet: (onClose: () => void) => (
      <PaymentFormSheet initialValues={{}} onRecorded={jest.fn()} onClose={onClose} />
    ),
  },
  {
    sheet: 'disbursement',
    label: 'Bank transaction ID',
    renderSheet: (onClose: () => void) => (
      <MarkSentSheet payout={PAYOUT} onDone={jest.fn()} onClose={onClose} />
    ),
  },
  {
    sheet: 'cancellation',
    label: 'Reason',
    renderSheet: (onClose: () => void) => (
      <CancelPayoutSheet payout={PAYOUT} onDone={jest.fn()} onClose={onClose} />
    ),
  },
  {
    sheet: 'holiday',
    label: 'Name',
    renderSheet: (onClose: () => void) => (
      <HolidaySheet holiday={null} onSaved={jest.fn()} onClose={onClose} />
    ),
  },
  {
    sheet: 'correction',
    label: 'Reason',
    renderSheet: (onClose: () => void) => (
      <CorrectionSheet loan={LOAN} correction={WAIVER} onSuccess={jest.fn()} onClose={onClose} />
    ),
  },
  {
    sheet: 'receipt dismissal',
    label: 'Reason',
    renderSheet: (onClose: () => void) => (
      <DismissReceiptSheet receipt={RECEIPT} onDismissed={jest.fn()} onClose={onClose} />
    ),
  },
])('the $sheet sheet', ({ label, renderSheet }) => {
  test('closes at once when nothing was typed', () => {
    const onClose = jest.fn();
    renderInApp(renderSheet(onClose));

    pressButton('Close');

    expect(onClose).toHaveBeenCalled();
  });

  test('keeps typed text when discarding is declined', () => {
    renderInApp(renderSheet(jest.fn()));
    fireEvent.changeText(screen.getByLabelText(label), 'TYPED');

    pressButton('Close');
    pressButton('Keep editing');

    expect(screen.getByLabelText(label)).toHaveDisplayValue('TYPED');
  });
});
