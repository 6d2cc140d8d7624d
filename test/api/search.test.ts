import { expect } from 'vitest';
import { test } from '../support/api-test';
import type { TestServer } from '../support/test-server';

/** Follows the cursor through pages of two rows. */
async function searchBorrowers(server: TestServer, text: string, cursor?: string) {
  const officer = await server.getOfficer();
  const { items, nextCursor } = await officer.callRoute('searchBorrowers', {
    query: { text, cursor, limit: 2 },
  });
  return nextCursor ? [...items, ...(await searchBorrowers(server, text, nextCursor))] : items;
}

async function expectResults(server: TestServer, texts: string[], expected: object[]) {
  for (const text of texts)
    expect(await searchBorrowers(server, text), text).toMatchObject(expected);
}

async function createNamedBorrower(server: TestServer, fullName: string) {
  const borrower = await server.createBorrower();
  await borrower.callRoute('saveProfile', { body: server.buildProfile({ fullName }) });
  return borrower;
}

test('finds a phone number however it is written', async ({ server }) => {
  const { id } = await server.createBorrower('+85517246802');

  await expectResults(
    server,
    ['017 246 802', '17246802', '+855 17-246-802', '០១៧២៤៦៨០២'],
    [{ id, fullName: null, matchedBy: 'phone' }],
  );
});

test('finds a name by any word, in any case and order', async ({ server }) => {
  const { id } = await createNamedBorrower(server, 'SAMPLE KEO MALIS');
  await createNamedBorrower(server, 'SAMPLE OUK VANNA');

  await expectResults(
    server,
    ['keo', 'Mal', 'malis keo', 'sample malis', ' keomalis ', 'ＫＥＯ'],
    [{ id, matchedBy: 'name' }],
  );
});

test('finds a Khmer name whose words are joined by zero-width spaces', async ({ server }) => {
  const { id } = await createNamedBorrower(server, 'SAMPLE កែវ\u200bម្លិះ');

  await expectResults(server, ['ម្លិះ', 'កែវ ម្លិះ'], [{ id }]);
});

test('treats pattern characters as text', async ({ server }) => {
  await createNamedBorrower(server, 'SAMPLE KEO');

  await expectResults(server, ['%', 'K_O', "' or true --", '\\', 'K.*'], []);
});

test('forgets a replaced name', async ({ server }) => {
  const borrower = await createNamedBorrower(server, 'SAMPLE KEO');
  await borrower.callRoute('saveProfile', {
    body: server.buildProfile({ fullName: 'SAMPLE OUK' }),
  });

  await expectResults(server, ['keo'], []);
  await expectResults(server, ['ouk'], [{ id: borrower.id }]);
});

test('lists each borrower once across pages, identifier matches first', async ({ server }) => {
  const names = ['SAMPLE KEO KEO', 'SAMPLE KEO', 'SAMPLE KEO', 'SAMPLE KEOMONY KEO'];
  for (const name of names) await createNamedBorrower(server, name);
  const { loan } = await server.createSignedLoan({ profile: { fullName: 'SAMPLE KEO A' } });
  const officer = await server.getOfficer();
  await officer.callRoute('recordDisbursement', {
    params: { id: loan.id },
    body: { bankTxnId: 'KEO' },
  });

  const [first, ...others] = await searchBorrowers(server, 'keo');

  expect(first).toMatchObject({ matchedBy: 'bank_txn_id', loanId: loan.id });
  expect(others.map(({ fullName }) => fullName).sort()).toEqual(names.toSorted());
});

test('finds the loan of a reference however it is written', async ({ server }) => {
  const { borrower, loan } = await server.createSignedLoan();
  const typedRef = loan.paymentRef.toLowerCase().replace(/^..../, '$&-').replaceAll('0', 'o');

  await expectResults(
    server,
    [loan.paymentRef, typedRef],
    [{ id: borrower.id, matchedBy: 'payment_ref', loanId: loan.id }],
  );
});

test("finds the loan of a disbursement's or a payment's bank ID", async ({ server }) => {
  const { loan } = await server.createActiveLoan();
  const { payment } = await server.recordPayment(loan, '5.00');

  await expectResults(
    server,
    [loan.bankTxnId, ` ${payment.bankTxnId.toLowerCase()} `],
    [{ matchedBy: 'bank_txn_id', loanId: loan.id }],
  );
});

test('finds every account that applied with an ABA account', async ({ server }) => {
  const expected = [];
  for (let index = 0; index < 3; index += 1) {
    const { borrower } = await server.createApplication({ profile: { abaAccountNo: '000777888' } });
    expected.push({ id: borrower.id, matchedBy: 'aba_account' });
  }

  await expectResults(server, ['000 777 888'], expected);
});

test('finds a deleted account that had applied', async ({ server }) => {
  const { borrower } = await server.createApplication({ profile: { fullName: 'SAMPLE KEO' } });
  await borrower.callRoute('deleteAccount', {});

  await expectResults(server, [borrower.phone, 'keo'], [{ id: borrower.id, isDeleted: true }]);
});

test('forgets the name of a deleted account that never applied', async ({ server }) => {
  const borrower = await createNamedBorrower(server, 'SAMPLE KEO');
  await borrower.callRoute('deleteAccount', {});

  await expectResults(server, ['keo'], []);
});

test('does not show a staff member as a borrower', async ({ server }) => {
  const officer = await server.getOfficer();

  const refusal = await officer.getRefusal('getBorrowerOverview', { params: { id: officer.id } });

  expect(refusal.status).toBe(404);
  await expectResults(server, [officer.phone], []);
});

test('refuses blank or overlong text', async ({ server }) => {
  const officer = await server.getOfficer();

  for (const text of ['', ' \u200b', '\u0000', 'a'.repeat(121)]) {
    expect(await officer.getRefusal('searchBorrowers', { query: { text } })).toMatchObject({
      status: 400,
    });
  }
});

test("a borrower's page has their records as of now", async ({ server }) => {
  const { borrower, loan } = await server.createActiveLoan();
  await server.createActiveLoan();
  await borrower.callRoute('createTicket', { body: { message: 'When is my payment due?' } });
  server.advanceDays(34);
  const officer = await server.getOfficer();

  const overview = await officer.callRoute('getBorrowerOverview', { params: { id: borrower.id } });

  expect(overview).toMatchObject({
    creditLimitUsd: 50,
    applications: [{ id: loan.applicationId }],
    loans: [{ id: loan.id, status: 'overdue' }],
    tickets: [{ message: 'When is my payment due?' }],
  });
});
