import type { ExportName, ExportPeriod } from '@ponleu/contract';
import { BATCH_SIZE } from '@ponleu/server/books/read-batches';
import { changeLoans } from '@ponleu/server/loans/ledger';
import { postPayment } from '@ponleu/server/loans/post-payment';
import { createContext, runInTransaction } from '@ponleu/server/platform/context';
import Papa from 'papaparse';
import { expect } from 'vitest';
import { test } from '../support/api-test';
import type { TestServer } from '../support/test-server';

async function requestExport(server: TestServer, name: ExportName, query?: ExportPeriod) {
  return (await server.getOfficer()).sendRequest('downloadExport', { params: { name }, query });
}

async function readExport(server: TestServer, name: ExportName, query?: ExportPeriod) {
  const response = await requestExport(server, name, query);
  expect(response.status).toBe(200);
  const options = { header: true, skipEmptyLines: true };
  return Papa.parse<Record<string, string>>(await response.text(), options).data;
}

function postOneCentPayments(server: TestServer, paymentRef: string, bankTxnIds: string[]) {
  return runInTransaction(createContext(server.services), (context) =>
    changeLoans(context, { paymentRefs: [paymentRef], bankTxnIds }, (ledger) => {
      for (const bankTxnId of bankTxnIds) {
        postPayment(ledger, { paymentRef, amountCents: 1, bankTxnId, receivedAt: context.now });
      }
    }),
  );
}

test('an export is a named CSV file with a byte-order mark and a header', async ({ server }) => {
  const response = await requestExport(server, 'loans');

  expect(response.headers.get('content-type')).toContain('text/csv');
  expect(response.headers.get('content-disposition')).toBe(
    'attachment; filename="ponleu-loans-to-2027-01-11.csv"',
  );
  expect(Buffer.from(await response.arrayBuffer()).toString()).toMatch(/^\uFEFFReference,.*\r\n$/);
});

test('the loans export keeps Khmer and leading zeros', async ({ server }) => {
  const profile = { fullName: 'SAMPLE សុខា', abaAccountNo: '000420009' };
  const borrower = await server.createApplicant(profile, '+85512000777');
  await server.createActiveLoan({ borrower });

  expect(await readExport(server, 'loans')).toMatchObject([
    { Borrower: 'SAMPLE សុខា', 'ABA account': '000-420-009', Phone: '012-000-777' },
  ]);
});

test("the loans export has today's figures although no nightly job ran", async ({ server }) => {
  await server.createActiveLoan();
  server.advanceDays(35);

  expect(await readExport(server, 'loans')).toMatchObject([
    {
      Status: 'overdue',
      Principal: '50.00',
      Months: '3',
      'Total repayable': '53.25',
      'Late fees charged': '3.00',
      Payoff: '55.50',
      'Next due date': '2027-02-10',
      'Disbursed at': '2027-01-11 10:00:00',
    },
  ]);
});

test('a loan that awaits disbursement has no payoff in the export', async ({ server }) => {
  await server.createSignedLoan();

  expect(await readExport(server, 'loans')).toMatchObject([{ Payoff: '' }]);
});

test('a reversal is a negative number in the payments export', async ({ server }) => {
  const { loan } = await server.createActiveLoan();
  const { payment } = await server.recordPayment(loan, '12.50');
  server.advanceDays(2);
  const officer = await server.getOfficer();
  await officer.callRoute('reversePayment', { params: payment, body: { reason: '-1, "typo"' } });
  const shared = { 'Received on': '2027-01-11', 'Bank transaction ID': payment.bankTxnId };

  expect(await readExport(server, 'payments')).toMatchObject([
    { ...shared, Kind: 'payment', Amount: '12.50' },
    { ...shared, Kind: 'reversal', Amount: '-12.50', Reason: `'-1, "typo"` },
  ]);
});

test('the payments export omits a waiver and its reversal', async ({ server }) => {
  const { loan } = await server.createActiveLoan();
  server.advanceDays(35);
  const officer = await server.getOfficer();
  const { adjustments } = await officer.callRoute('waiveLateFees', {
    params: loan,
    body: { amount: '1.00', reason: 'Illness' },
  });
  await officer.callRoute('reverseAdjustment', {
    params: adjustments[0],
    body: { reason: 'Typo' },
  });

  expect(await readExport(server, 'payments')).toEqual([]);
});

test('a name that is a formula stays text', async ({ server }) => {
  await server.createActiveLoan({ profile: { fullName: '=SAMPLE(A1)' } });

  expect(await readExport(server, 'loans')).toMatchObject([{ Borrower: "'=SAMPLE(A1)" }]);
});

test('the journal export has credits as negative numbers', async ({ server }) => {
  await server.createActiveLoan();

  expect(await readExport(server, 'journal')).toMatchObject([
    {
      Kind: 'disbursement',
      Bank: '-50.00',
      'Loans receivable': '51.75',
      'Interest income': '-0.75',
      'Service-fee income': '-1.00',
      'Late-fee income': '0.00',
    },
  ]);
});

test.for(['loans', 'payments', 'journal'] as const)(
  'a period limits the %s export to its Cambodian dates',
  async (name, { server }) => {
    const loanIds = [];
    for (const time of ['01-11T23:59:59', '01-12T00:00:00', '01-13T23:59:59', '01-14T00:00:00']) {
      server.setTime(`2027-${time}`);
      const { loan } = await server.createActiveLoan();
      await server.recordPayment(loan, '1.00');
      loanIds.push(loan.id);
    }

    const rows = await readExport(server, name, { from: '2027-01-12', to: '2027-01-13' });

    expect(new Set(rows.map((row) => row['Loan ID']))).toEqual(new Set(loanIds.slice(1, 3)));
  },
);

test.for(['payments', 'journal'] as const)(
  'the %s export has each row once across batches',
  async (name, { server }) => {
    const { loan } = await server.createActiveLoan();
    server.advanceDays(1);
    const bankTxnIds = Array.from({ length: BATCH_SIZE + 1 }, () => server.generateBankTxnId());
    await postOneCentPayments(server, loan.paymentRef, bankTxnIds);
    server.advanceDays(1);
    await server.recordPayment(loan, '1.00');

    const rows = await readExport(server, name, { from: '2027-01-12', to: '2027-01-12' });

    expect(rows.map((row) => row['Bank transaction ID'])).toEqual(bankTxnIds);
  },
);

test('a period that ends before it starts is refused', async ({ server }) => {
  const response = await requestExport(server, 'loans', { from: '2027-01-12', to: '2027-01-11' });

  expect(response.status).toBe(400);
});

test('the loans export leaves out the account of a loan that awaits its payout', async ({
  server,
}) => {
  await server.createSignedLoan();

  expect(await readExport(server, 'loans')).toMatchObject([{ 'ABA account': '' }]);
});
