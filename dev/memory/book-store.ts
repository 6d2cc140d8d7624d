import { addAmounts, sumBy, ZERO_AMOUNTS, type AccountAmounts } from '@ponleu/rules';
import { applications } from '@ponleu/server/applications/tables';
import {
  getDecisionPageKey,
  getJournalPageKey,
  getLoanId,
  getRecordedPageKey,
  type BatchRequest,
  type BookStore,
  type ExportStore,
  type JournalStore,
  type PortfolioStore,
  type TimeRange,
  type TransferTotal,
  type VerificationStore,
} from '@ponleu/server/books/store';
import { journalEntries, type JournalRecord } from '@ponleu/server/books/tables';
import { getLoanPageKey } from '@ponleu/server/loans/store';
import { bankTransactions, installments, loanEntries, loans } from '@ponleu/server/loans/tables';
import { requireFound } from '@ponleu/server/platform/refusal';
import { users } from '@ponleu/server/users/tables';
import type { MemoryTables } from './memory-tables';
import { selectPage } from './select-page';

function isInRange(time: Date, { start, end }: TimeRange): boolean {
  return (!start || time >= start) && (!end || time < end);
}

function selectBatch<Row>(
  rows: Row[],
  { after, limit }: BatchRequest,
  getKey: (row: Row) => string,
): Row[] {
  return rows
    .filter((row) => after === null || getKey(row) > after)
    .sort((left, right) => (getKey(left) < getKey(right) ? -1 : 1))
    .slice(0, limit);
}

function createJournalStore(tables: MemoryTables): JournalStore {
  const sumEntries = (predicate: (entry: JournalRecord) => boolean): AccountAmounts =>
    tables.selectRows(journalEntries, predicate).reduce(addAmounts, ZERO_AMOUNTS);
  return {
    async listJournal(range, page, direction) {
      const entries = tables.selectRows(journalEntries, (row) => isInRange(row.postedAt, range));
      return selectPage(entries, page, direction, getJournalPageKey).map((entry) => ({
        ...entry,
        paymentRef: tables.findRow(loans, ({ id }) => id === entry.loanId)?.paymentRef ?? null,
      }));
    },
    sumJournal: async (range) => sumEntries(({ postedAt }) => isInRange(postedAt, range)),
    sumJournalByLoan: async (loanIds) =>
      new Map(loanIds.map((id) => [id, sumEntries(({ loanId }) => loanId === id)])),
  };
}

function createPortfolioStore(tables: MemoryTables): PortfolioStore {
  return {
    async listOverpaidLoans(page) {
      const overpaid = tables.selectRows(loans, ({ refundDueCents }) => refundDueCents > 0);
      return selectPage(overpaid, page, 'asc', getLoanPageKey);
    },
    async sumPrincipalByNextDueDate() {
      const dates = new Set(tables.selectRows(loans).flatMap((loan) => loan.nextDueDate ?? []));
      return [...dates].map((nextDueDate) => {
        const group = tables.selectRows(loans, (loan) => loan.nextDueDate === nextDueDate);
        const principalCents = sumBy(group, (loan) => loan.outstandingPrincipalCents);
        return { nextDueDate, loanCount: group.length, principalCents };
      });
    },
    async sumUnpaidInstallments(firstDueDate, lastDueDate) {
      const rows = tables
        .selectRows(installments, ({ status }) => status !== 'paid')
        .filter(({ dueDate }) => dueDate && dueDate >= firstDueDate && dueDate <= lastDueDate);
      return {
        installmentCount: rows.length,
        amountDueCents: sumBy(rows, (row) => row.amountDueCents),
        lateFeeCents: sumBy(rows, (row) => row.lateFeeCents),
        amountPaidCents: sumBy(rows, (row) => row.amountPaidCents),
      };
    },
    async listDecisions(start, page) {
      const decisions = tables
        .selectRows(applications)
        .flatMap(({ id, submittedAt, decidedAt }) =>
          decidedAt && decidedAt >= start ? { id, submittedAt, decidedAt } : [],
        );
      return selectPage(decisions, page, 'asc', getDecisionPageKey);
    },
    async sumTransfers(periodStarts) {
      const totals: TransferTotal[] = [];
      for (const transaction of tables.selectRows(bankTransactions)) {
        const { status, amountCents, occurredAt, recordedAt } = transaction;
        const time = occurredAt && occurredAt < recordedAt ? occurredAt : recordedAt;
        const periodIndex = periodStarts.findLastIndex((start) => start <= time);
        const total = totals.find(
          (row) => row.periodIndex === periodIndex && row.status === status,
        );
        if (total) total.amountCents += amountCents;
        else if (periodIndex >= 0) totals.push({ periodIndex, status, amountCents });
      }
      return totals;
    },
  };
}

function createExportStore(tables: MemoryTables): ExportStore {
  return {
    async listLoanExportRows(signedRange, batch) {
      const signed = tables.selectRows(loans, ({ signedAt }) => isInRange(signedAt, signedRange));
      return selectBatch(signed, batch, getLoanId).map((loan) => {
        const user = tables.findRow(users, ({ id }) => id === loan.userId);
        const application = tables.findRow(applications, ({ id }) => id === loan.applicationId);
        return {
          ...loan,
          phone: requireFound(user).phone,
          abaAccountNo: requireFound(application).abaAccountNo,
        };
      });
    },
    async listPaymentExportRows(recordedRange, page) {
      const payments = new Map(
        tables
          .selectRows(loanEntries, ({ kind }) => kind === 'payment')
          .map((row) => [row.id, row]),
      );
      const rows = tables
        .selectRows(loanEntries, ({ recordedAt }) => isInRange(recordedAt, recordedRange))
        .flatMap((entry) => {
          const payment = payments.get(entry.reversesEntryId ?? entry.id);
          if (!payment) return [];
          const loan = requireFound(tables.findRow(loans, ({ id }) => id === entry.loanId));
          return {
            ...entry,
            receivedOn: payment.effectiveOn,
            bankTxnId: payment.bankTxnId,
            paymentRef: loan.paymentRef,
            borrowerName: loan.borrowerName,
          };
        });
      return selectPage(rows, page, 'asc', getRecordedPageKey);
    },
  };
}

function createVerificationStore(tables: MemoryTables): VerificationStore {
  const hasLoan = ({ loanId }: { loanId: string | null }): boolean => loanId !== null;
  return {
    listAllLoans: async (batch) => selectBatch(tables.selectRows(loans), batch, getLoanId),
    findInstallments: async (loanIds) =>
      tables.selectRows(installments, ({ loanId }) => loanIds.includes(loanId)),
    async listUnmatchedReceipts(page) {
      const receipts = tables.selectRows(bankTransactions, ({ status }) => status === 'unmatched');
      return selectPage(receipts, page, 'asc', getRecordedPageKey);
    },
    countLoanTransactions: async () => tables.selectRows(bankTransactions, hasLoan).length,
    listLoanTransactions: async (batch) =>
      selectBatch(tables.selectRows(bankTransactions, hasLoan), batch, ({ key }) => key),
  };
}

export function createBookStore(tables: MemoryTables): BookStore {
  return {
    ...createJournalStore(tables),
    ...createPortfolioStore(tables),
    ...createExportStore(tables),
    ...createVerificationStore(tables),
  };
}
