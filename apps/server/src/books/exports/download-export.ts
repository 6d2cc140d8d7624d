import { getExportFileName, type ExportName, type RouteInput } from '@ponleu/contract';
import type { FastifyReply } from 'fastify';
import type { Readable } from 'node:stream';
import { recordAudit } from '../../audit/record-audit';
import { refreshDueLoans } from '../../loans/refresh-due-loans';
import { findHiddenAccounts, maskAccountNo } from '../../payouts/hidden-accounts';
import { runInTransaction, type UserContext } from '../../platform/context';
import { readBatches } from '../read-batches';
import {
  getJournalPageKey,
  getLoanId,
  getRecordedPageKey,
  type LoanExportRow,
  type TimeRange,
} from '../store';
import { getTimeRange } from '../time-range';
import { JOURNAL_COLUMNS, LOAN_COLUMNS, PAYMENT_COLUMNS } from './columns';
import { createCsvStream } from './csv';

async function hideAccounts(
  context: UserContext,
  loans: LoanExportRow[],
): Promise<LoanExportRow[]> {
  const accountNumbers = loans.map(({ abaAccountNo }) => abaAccountNo);
  const hiddenAccounts = await findHiddenAccounts(context, accountNumbers);
  return loans.map((loan) =>
    hiddenAccounts.has(loan.abaAccountNo)
      ? { ...loan, abaAccountNo: maskAccountNo(loan.abaAccountNo) }
      : loan,
  );
}

function createExportStream(context: UserContext, name: ExportName, range: TimeRange): Readable {
  const store = context.stores.books;
  switch (name) {
    case 'loans':
      return createCsvStream(
        LOAN_COLUMNS,
        readBatches(getLoanId, async (batch) =>
          hideAccounts(context, await store.listLoanExportRows(range, batch)),
        ),
      );
    case 'payments':
      return createCsvStream(
        PAYMENT_COLUMNS,
        readBatches(getRecordedPageKey, (page) => store.listPaymentExportRows(range, page)),
      );
    case 'journal':
      return createCsvStream(
        JOURNAL_COLUMNS,
        readBatches(getJournalPageKey, (page) => store.listJournal(range, page, 'asc')),
      );
  }
}

/**
 * Each batch is one query on the pool, so a client that stalls or disconnects holds no database
 * connection. The rows of a long export are therefore not from one snapshot.
 */
export async function downloadExport(
  context: UserContext,
  { params: { name }, query }: RouteInput<'downloadExport'>,
  { reply }: { reply: FastifyReply },
): Promise<Readable> {
  await refreshDueLoans(context);
  const fileName = getExportFileName(name, query, context.today);
  await runInTransaction(context, (transaction) =>
    recordAudit(transaction, { action: 'export_downloaded', details: { fileName } }),
  );
  reply.header('content-disposition', `attachment; filename="${fileName}"`);
  return createExportStream(context, name, getTimeRange(query));
}
