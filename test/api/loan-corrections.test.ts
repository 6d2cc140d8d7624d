import { describe, expect } from 'vitest';
import { test } from '../support/loan-test';

const buildRequest = ({ id }, fields = {}) => ({
  params: { id },
  body: { reason: 'Checked with the bank', ...fields },
});

describe('reversal', () => {
  test('reopens a closed loan and takes back the raised limit', async ({
    server,
    officer,
    borrower,
    loan,
  }) => {
    const { payment } = await server.recordPayment(loan, loan.payoffAmount);
    server.advanceDays(36);
    const reply = await officer.callRoute('reversePayment', buildRequest(payment));
    expect(reply.payment.reversedAt).not.toBeNull();
    expect(await borrower.callRoute('getHome', {})).toMatchObject({
      creditLimitUsd: 50,
      loan: { status: 'overdue', lateFeesTotal: '4.00' },
    });
  });

  test('makes the reopened loan current beside a newer one', async ({
    server,
    officer,
    borrower,
    loan,
  }) => {
    const { payment } = await server.recordPayment(loan, loan.payoffAmount);
    await server.createActiveLoan({ borrower });
    await officer.callRoute('reversePayment', buildRequest(payment));
    expect((await borrower.callRoute('getHome', {})).loan.id).toBe(loan.id);
  });

  test('frees the bank ID', async ({ server, officer, loan }) => {
    const { payment } = await server.recordPayment(loan, '177.50');
    await officer.callRoute('reversePayment', buildRequest(payment));
    const body = { paymentRef: loan.paymentRef, amount: '17.75', bankTxnId: payment.bankTxnId };
    expect((await officer.callRoute('recordPayment', { body })).loan.balance).toBe('35.50');
  });

  test('happens once when requests are simultaneous', async ({ server, officer, loan }) => {
    const { payment } = await server.recordPayment(loan, '1.00');
    const responses = await Promise.all(
      [1, 2, 3].map(() => officer.sendRequest('reversePayment', buildRequest(payment))),
    );
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409, 409]);
  });

  test('is refused until a refund of that payment is reversed', async ({
    server,
    officer,
    loan,
  }) => {
    const { payment } = await server.recordPayment(loan, '60.00');
    const { adjustments } = await officer.callRoute(
      'recordRefund',
      buildRequest(loan, { amount: '8.25', bankTxnId: 'BACK-1' }),
    );
    expect(await officer.getRefusal('reversePayment', buildRequest(payment))).toMatchObject({
      status: 422,
      code: 'reversal_exceeds_refunds',
    });
    await officer.callRoute('reverseAdjustment', buildRequest(adjustments[0]));
    expect((await officer.callRoute('reversePayment', buildRequest(payment))).loan.status).toBe(
      'active',
    );
  });
});

describe('waiver', () => {
  test('reduces what is owed, and not the fees charged', async ({ server, officer, loan }) => {
    server.advanceDays(36);
    const reply = await officer.callRoute('waiveLateFees', buildRequest(loan, { amount: '3.00' }));
    expect(reply).toMatchObject({
      lateFeesTotal: '4.00',
      nextPaymentAmount: '18.75',
      waivableAmount: '1.00',
    });
  });

  test('cannot exceed the fees', async ({ server, officer, loan }) => {
    server.advanceDays(36);
    const refusal = await officer.getRefusal(
      'waiveLateFees',
      buildRequest(loan, { amount: '4.01' }),
    );
    expect(refusal).toMatchObject({ status: 422, message: expect.stringContaining('$4.00') });
  });

  test('never turns into a refund', async ({ server, officer, loan }) => {
    server.advanceDays(36);
    await officer.callRoute('waiveLateFees', buildRequest(loan, { amount: '4.00' }));
    const reply = await server.recordPayment(loan, loan.payoffAmount, '2027-02-01');
    expect(reply.loan).toMatchObject({
      status: 'paid_off',
      refundDue: '0.00',
      adjustments: [{ appliedAmount: '0.00' }],
    });
  });
});

describe('refund', () => {
  test('reduces the refund due', async ({ server, officer, loan }) => {
    await server.recordPayment(loan, '60.00');
    expect(
      (
        await officer.callRoute(
          'recordRefund',
          buildRequest(loan, { amount: '8.00', bankTxnId: 'BACK-1' }),
        )
      ).refundDue,
    ).toBe('0.25');
  });

  test('cannot exceed the refund due when requests are simultaneous', async ({
    server,
    officer,
    loan,
  }) => {
    await server.recordPayment(loan, '60.00');
    const responses = await Promise.all(
      ['A', 'B'].map((bankTxnId) =>
        officer.sendRequest('recordRefund', buildRequest(loan, { amount: '8.25', bankTxnId })),
      ),
    );
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 422]);
  });
});
