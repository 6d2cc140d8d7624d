import { parseCents, type AccountAmounts } from '@ponleu/rules';
import { formatDifference } from '@ponleu/server/books/verification/difference';
import { verifyBooks } from '@ponleu/server/books/verification/verify-books';
import type { TestServer } from './test-server';

/** The trial balance as cents by account. Debits are positive. */
export async function readBalances(server: TestServer, date?: string) {
  const officer = await server.getOfficer();
  const { lines } = await officer.callRoute('getTrialBalance', { query: { date } });
  return Object.fromEntries(
    lines.map(({ account, debit, credit }) => [account, parseCents(debit) - parseCents(credit)]),
  ) as AccountAmounts;
}

/** The lines that `admin verify` would print. */
export async function listDifferences(server: TestServer) {
  const lines: string[] = [];
  await verifyBooks(server.services.database, (difference) => {
    lines.push(formatDifference(difference));
  });
  return lines;
}
