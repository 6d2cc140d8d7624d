import { generatePaymentRef } from '@ponleu/rules';
import { describe, expect } from 'vitest';
import { test } from '../support/loan-test';

const buildBody = (loan, overrides = {}) => ({
  body: { paymentRef: loan.paymentRef, amount: '17.75', bankTxnId: 'TXN-1', ...overrides },
});
const buildKeyOptions = (key) => ({ headers: { 'idempotency-key': key } });

describe('POST /payments', () => {
  test('pays the oldest installment and gives a receipt', async ({ officer, loan }) => {
    const reply = await officer.callRoute('recordPayment', buildBody(loan, { amount: 17.75 }));
    expect(reply.payment).toMatchObject({
      amount: '17.75',
      recordedBy: officer.id,
      allocation: { installments: [{ seq: 1, amount: '17.75' }] },
    });
    expect(reply.loan).toMatchObject({ balance: '35.50', nextDueDate: '2027-03-12' });
  });

  test('reads a reference in lower case with a hyphen', async ({ officer, loan }) => {
    const paymentRef = loan.paymentRef.toLowerCase().replace(/^.{4}/, '$&-');
    expect((await officer.callRoute('recordPayment', buildBody({ paymentRef }))).loan.id).toBe(
      loan.id,
    );
  });

  test('removes the fees of a payment that was received in grace', async ({ server, loan }) => {
    server.advanceDays(36);
    const reply = await server.recordPayment(loan, '17.75', '2027-02-13T23:59:59+07:00');
    expect(reply.loan).toMatchObject({
      status: 'active',
      lateFeesTotal: '0.00',
      wasEverLate: false,
    });
  });

  test('dates a payment in Cambodia time', async ({ server, loan }) => {
    server.advanceDays(36);
    expect(
      (await server.recordPayment(loan, '1.00', '2027-02-13T17:00:00Z')).payment.receivedOn,
    ).toBe('2027-02-14');
  });

  test('keeps a payment on a settled loan as a refund due', async ({ server, loan }) => {
    await server.recordPayment(loan, loan.payoffAmount);
    expect((await server.recordPayment(loan, '5.00')).loan).toMatchObject({
      status: 'paid_off',
      refundDue: '5.00',
    });
  });

  test.for([
    ['a zero amount', { amount: '0' }, 400, 'invalid_request'],
    ['three decimal places', { amount: '1.005' }, 400, 'invalid_request'],
    ['a wrong check character', { paymentRef: '00000001' }, 422, 'payment_ref_invalid'],
    [
      'an unknown reference',
      { paymentRef: generatePaymentRef(() => 0) },
      404,
      'payment_ref_unknown',
    ],
    [
      'a date before the disbursement',
      { receivedAt: '2027-01-10T23:59:59+07:00' },
      422,
      'received_at_out_of_range',
    ],
    [
      'a time in the future',
      { receivedAt: '2027-01-11T10:00:01+07:00' },
      422,
      'received_at_out_of_range',
    ],
  ])('refuses %s', async ([, overrides, status, code], { officer, loan, reloadLoan }) => {
    expect(await officer.getRefusal('recordPayment', buildBody(loan, overrides))).toMatchObject({
      status,
      code,
    });
    expect(await reloadLoan()).toEqual(loan);
  });

  test("refuses the disbursement's bank ID, in any case and spacing", async ({ officer, loan }) => {
    const refusal = await officer.getRefusal(
      'recordPayment',
      buildBody(loan, { bankTxnId: ` ${loan.bankTxnId.toLowerCase()} ` }),
    );
    expect(refusal).toMatchObject({ status: 409, code: 'bank_txn_used' });
  });

  test('refuses a loan that was not paid out, in the language of the caller', async ({
    server,
    officer,
  }) => {
    const { loan } = await server.createSignedLoan();
    const refusal = await officer.getRefusal('recordPayment', buildBody(loan), {
      headers: { 'accept-language': 'km-KH,en;q=0.5' },
    });
    expect(refusal).toMatchObject({
      status: 409,
      code: 'loan_not_disbursed',
      message: expect.stringMatching(/^\p{Script=Khmer}/u),
    });
  });

  test('stores nothing for a preview', async ({ officer, loan, reloadLoan }) => {
    const preview = await officer.callRoute('recordPayment', {
      ...buildBody(loan),
      query: { preview: 'true' },
    });
    expect(preview.loan.balance).toBe('35.50');
    expect(await reloadLoan()).toEqual(loan);
  });

  test('records one of several simultaneous uses of a bank ID', async ({
    server,
    officer,
    loan,
  }) => {
    const other = await server.createActiveLoan();
    const responses = await Promise.all(
      [loan, other.loan, loan, other.loan].map((target) =>
        officer.sendRequest('recordPayment', buildBody(target)),
      ),
    );
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409, 409, 409]);
  });

  test('counts each of several simultaneous payments', async ({ server, loan, reloadLoan }) => {
    await Promise.all(Array.from({ length: 12 }, () => server.recordPayment(loan, '5.00')));
    expect(await reloadLoan()).toMatchObject({ paidTotal: '60.00', refundDue: '8.25' });
  });
});

describe('Idempotency-Key', () => {
  test('is not used up by a preview', async ({ server, officer, loan }) => {
    const { payment } = await server.recordPayment(loan, '10.00');
    const request = { params: { id: payment.id }, body: { reason: 'Wrong loan' } };
    const options = buildKeyOptions('key-1');
    await officer.callRoute('reversePayment', { ...request, query: { preview: 'true' } }, options);

    const reply = await officer.callRoute('reversePayment', request, options);

    expect(reply.loan.paidTotal).toBe('0.00');
  });

  test('a repeat gets the first reply, even after a reversal freed the bank ID', async ({
    officer,
    loan,
    reloadLoan,
  }) => {
    const first = await officer.callRoute(
      'recordPayment',
      buildBody(loan),
      buildKeyOptions('key-1'),
    );
    await officer.callRoute('reversePayment', {
      params: { id: first.payment.id },
      body: { reason: 'Wrong loan' },
    });
    expect(
      await officer.callRoute('recordPayment', buildBody(loan), buildKeyOptions('key-1')),
    ).toEqual(first);
    expect((await reloadLoan()).paidTotal).toBe('0.00');
  });

  test('simultaneous repeats act once and get the same reply', async ({
    officer,
    loan,
    reloadLoan,
  }) => {
    const replies = await Promise.all(
      [1, 2, 3, 4].map(() =>
        officer.callRoute('recordPayment', buildBody(loan), buildKeyOptions('key-1')),
      ),
    );
    expect(new Set(replies.map(({ payment }) => payment.id)).size).toBe(1);
    expect((await reloadLoan()).payments).toHaveLength(1);
  });

  test('the same key with another body is refused', async ({ officer, loan, reloadLoan }) => {
    await officer.callRoute('recordPayment', buildBody(loan), buildKeyOptions('key-1'));
    const refusal = await officer.getRefusal(
      'recordPayment',
      buildBody(loan, { bankTxnId: 'TXN-2' }),
      buildKeyOptions('key-1'),
    );
    expect(refusal).toMatchObject({ status: 422, code: 'idempotency_key_reused' });
    expect((await reloadLoan()).payments).toHaveLength(1);
  });

  test('a reused key does not fail the payments that arrive with it', async ({ officer, loan }) => {
    await officer.callRoute('recordPayment', buildBody(loan), buildKeyOptions('key-3'));
    const responses = await Promise.all(
      [0, 1, 2, 3, 4, 5].map((index) =>
        officer.sendRequest(
          'recordPayment',
          buildBody(loan, { bankTxnId: `NEW-${index}` }),
          buildKeyOptions(`key-${index}`),
        ),
      ),
    );
    expect(responses.map(({ status }) => status)).toEqual([200, 200, 200, 422, 200, 200]);
  });

  test('a refusal stores no key', async ({ officer, loan }) => {
    await officer.getRefusal(
      'recordPayment',
      buildBody(loan, { bankTxnId: loan.bankTxnId }),
      buildKeyOptions('key-1'),
    );
    expect(
      (await officer.sendRequest('recordPayment', buildBody(loan), buildKeyOptions('key-1')))
        .status,
    ).toBe(200);
  });

  test('a key belongs to its user', async ({ server, officer, loan }) => {
    await officer.callRoute('recordPayment', buildBody(loan), buildKeyOptions('key-1'));
    const colleague = await server.createStaff('officer');
    const reply = await colleague.callRoute(
      'recordPayment',
      buildBody(loan, { bankTxnId: 'TXN-2' }),
      buildKeyOptions('key-1'),
    );
    expect(reply.loan.payments).toHaveLength(2);
  });
});

describe('GET /payments', () => {
  test('pages from the most recently recorded', async ({ server, officer, loan }) => {
    for (const amount of ['1.00', '2.00', '3.00']) await server.recordPayment(loan, amount);
    const first = await officer.callRoute('listPayments', { query: { limit: 2 } });
    const second = await officer.callRoute('listPayments', {
      query: { limit: 2, cursor: first.nextCursor },
    });
    expect([...first.items, ...second.items].map(({ amount }) => amount)).toEqual([
      '3.00',
      '2.00',
      '1.00',
    ]);
    expect(second.nextCursor).toBeNull();
  });

  test.for([{ limit: 0 }, { limit: 201 }, { limit: 'ten' }, { cursor: 'bad' }])(
    'refuses %j',
    async (query, { officer }) => {
      expect((await officer.getRefusal('listPayments', { query })).status).toBe(400);
    },
  );
});
