import { describe, expect } from 'vitest';
import { test } from '../support/loan-test';

const buildRequest = ({ id }, body) => ({ params: { id }, body });

describe('disbursement', () => {
  test('counts due dates from the date sent', async ({ server, officer }) => {
    const { loan } = await server.createSignedLoan();
    server.advanceDays(3);
    const reply = await officer.callRoute(
      'recordDisbursement',
      buildRequest(loan, { bankTxnId: 'OUT-1', sentAt: '2027-01-12' }),
    );
    expect(reply.installments.map(({ dueDate }) => dueDate)).toEqual([
      '2027-02-11',
      '2027-03-13',
      '2027-04-13',
    ]);
  });

  test.for(['2027-01-11T09:59:59+07:00', '2027-01-11T10:00:01+07:00'])(
    'refuses the time %s',
    async (sentAt, { server, officer }) => {
      const { loan } = await server.createSignedLoan();
      const refusal = await officer.getRefusal(
        'recordDisbursement',
        buildRequest(loan, { bankTxnId: 'OUT-1', sentAt }),
      );
      expect(refusal).toMatchObject({ status: 422, code: 'sent_at_out_of_range' });
    },
  );

  test('happens once when requests are simultaneous', async ({ server, officer }) => {
    const { loan } = await server.createSignedLoan();
    const responses = await Promise.all(
      ['A', 'B', 'C'].map((bankTxnId) =>
        officer.sendRequest('recordDisbursement', buildRequest(loan, { bankTxnId })),
      ),
    );
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409, 409]);
  });
});

describe('undoing a disbursement', () => {
  const body = { reason: 'Marked on the wrong loan' };

  test('removes the due dates and fees', async ({ server, officer, loan }) => {
    server.advanceDays(40);
    const reply = await officer.callRoute('undoDisbursement', buildRequest(loan, body));
    expect(reply).toMatchObject({
      status: 'awaiting_disbursement',
      nextDueDate: null,
      lateFeesTotal: '0.00',
    });
  });

  test('frees the bank ID', async ({ officer, loan }) => {
    await officer.callRoute('undoDisbursement', buildRequest(loan, body));
    expect(
      (
        await officer.callRoute(
          'recordDisbursement',
          buildRequest(loan, { bankTxnId: loan.bankTxnId }),
        )
      ).status,
    ).toBe('active');
  });

  test('is refused while a payment stands', async ({ server, officer, loan }) => {
    await server.recordPayment(loan, '1.00');
    expect(await officer.getRefusal('undoDisbursement', buildRequest(loan, body))).toMatchObject({
      status: 409,
      code: 'loan_has_entries',
    });
  });
});

describe('cancelling', () => {
  const body = { reason: 'The account is closed' };

  test('closes the loan with nothing owed and raises no limit', async ({ server, officer }) => {
    const { borrower, loan } = await server.createSignedLoan();
    expect(await officer.callRoute('cancelLoan', buildRequest(loan, body))).toMatchObject({
      status: 'closed',
      balance: '0.00',
    });
    expect(await borrower.callRoute('getHome', {})).toMatchObject({
      loan: null,
      creditLimitUsd: 50,
    });
  });

  test('is refused after the disbursement', async ({ officer, loan }) => {
    expect((await officer.getRefusal('cancelLoan', buildRequest(loan, body))).code).toBe(
      'loan_already_disbursed',
    );
  });
});
