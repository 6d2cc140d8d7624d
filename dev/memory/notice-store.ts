import { loans } from '@ponleu/server/loans/tables';
import { getNoticePageKey, type NoticeStore } from '@ponleu/server/notices/store';
import { paymentNotices } from '@ponleu/server/notices/tables';
import type { MemoryTables } from './memory-tables';
import { selectPage } from './select-page';

export function createNoticeStore(tables: MemoryTables): NoticeStore {
  return {
    findNotice: async (id) => tables.findRow(paymentNotices, (notice) => notice.id === id),
    findOpenNotices: async (loanIds) =>
      tables.selectRows(paymentNotices, ({ loanId }) => loanIds.includes(loanId)),
    async listNotices(page) {
      const rows = tables
        .selectRows(paymentNotices)
        .flatMap((notice) =>
          tables
            .selectRows(loans, ({ id }) => id === notice.loanId)
            .map(({ borrowerName, paymentRef }) => ({ notice, borrowerName, paymentRef })),
        );
      return selectPage(rows, page, 'asc', getNoticePageKey);
    },
    insertNotice: async (notice) => tables.insertRows(paymentNotices, [notice]),
    deleteNotices: async (loanIds) =>
      tables.deleteRows(paymentNotices, ({ loanId }) => loanIds.includes(loanId)),
  };
}
