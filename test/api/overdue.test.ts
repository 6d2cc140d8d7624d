import { expect } from 'vitest';
import type { UserClient } from '../../dev/scenario/user-client';
import { buildContactRequest, test } from '../support/overdue-test';

async function listOverdueLoans(agent: UserClient) {
  return (await agent.callRoute('listOverdueLoans', {})).items;
}

test('a loan is listed from midnight after its grace period, with no nightly run', async ({
  server,
  collector,
}) => {
  const { loan } = await server.createActiveLoan();
  server.setTime('2027-02-13T23:59:59');
  expect(await listOverdueLoans(collector)).toEqual([]);
  server.setTime('2027-02-14T00:00:00');
  expect(await listOverdueLoans(collector)).toMatchObject([
    { id: loan.id, status: 'overdue', daysPastDue: 4, amountToClear: '19.75' },
  ]);
});

test.for([
  ['one installment', '2027-02-16', '21.75'],
  ['two installments', '2027-03-20', '45.50'],
  ['every installment', '2027-06-01', '63.25'],
])(
  'paying amountToClear removes a loan with %s late',
  async ([, date, amount], { server, loan, collector }) => {
    server.setTime(`${date}T10:00:00`);
    expect(await listOverdueLoans(collector)).toMatchObject([{ amountToClear: amount }]);
    await server.recordPayment(loan, amount);
    expect(await listOverdueLoans(collector)).toEqual([]);
  },
);

test('a payment that is one cent short leaves the loan listed', async ({
  server,
  loan,
  collector,
}) => {
  await server.recordPayment(loan, '19.74');
  expect(await listOverdueLoans(collector)).toMatchObject([{ amountToClear: '0.01' }]);
});

test('pages run from most days past due to fewest, with each loan once', async ({
  server,
  collector,
}) => {
  const expectedIds = [];
  for (const dayCount of [0, 0, 1, 2]) {
    server.advanceDays(dayCount);
    expectedIds.push((await server.createActiveLoan()).loan.id);
  }
  server.setTime('2027-02-20T10:00:00');
  const loans = [];
  let cursor;
  do {
    const page = await collector.callRoute('listOverdueLoans', { query: { limit: 1, cursor } });
    loans.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  expect(loans.map(({ id }) => id)).toEqual(expectedIds);
  expect(loans.map(({ daysPastDue }) => daysPastDue)).toEqual([10, 10, 9, 7]);
});

test('a row has the contacts left today and the last contact', async ({ loan, collector }) => {
  await collector.callRoute('logContact', buildContactRequest(loan));
  const lastContact = await collector.callRoute(
    'logContact',
    buildContactRequest(loan, 'sms', 'Second attempt'),
  );
  expect(await listOverdueLoans(collector)).toMatchObject([
    { contactsLeftToday: 1, contactBlock: null, lastContact },
  ]);
});

test('a row past the daily limit has the time of the next allowed contact', async ({
  loan,
  collector,
}) => {
  for (let count = 0; count < 3; count += 1)
    await collector.callRoute('logContact', buildContactRequest(loan));
  expect(await listOverdueLoans(collector)).toMatchObject([
    {
      contactsLeftToday: 0,
      contactBlock: { reason: 'contact_limit', allowedAt: '2027-02-15T01:00:00.000Z' },
    },
  ]);
});

test('a row outside contact hours has the time of the next allowed contact', async ({
  server,
  loan,
  collector,
}) => {
  server.setTime('2027-02-15T06:30:00');
  expect(await listOverdueLoans(collector)).toMatchObject([
    {
      id: loan.id,
      contactBlock: { reason: 'outside_contact_hours', allowedAt: '2027-02-15T01:00:00.000Z' },
    },
  ]);
});

test('a row has the open payment notice', async ({ borrower, loan, collector }) => {
  const paymentNotice = await borrower.callRoute('createNotice', {
    params: { id: loan.id },
    body: { amount: '19.75' },
  });
  expect(await listOverdueLoans(collector)).toMatchObject([{ paymentNotice }]);
});

test("a collector gets the borrower's name and phone, and no KYC data", async ({
  borrower,
  collector,
}) => {
  const { fullName, employer, idNumber, abaAccountNo, dob } = await borrower.callRoute(
    'getProfile',
    {},
  );
  const { items: documents } = await borrower.callRoute('listDocuments', {});
  const [row] = await listOverdueLoans(collector);
  expect(row.borrower).toEqual({ id: borrower.id, fullName, phone: borrower.phone });
  for (const value of [employer, idNumber, abaAccountNo, dob, ...documents.map(({ id }) => id)]) {
    expect(JSON.stringify(row)).not.toContain(JSON.stringify(value));
  }
});
