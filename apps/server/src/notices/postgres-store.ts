import { eq } from 'drizzle-orm';
import { loans } from '../loans/tables';
import { buildKeyset } from '../platform/database/keyset';
import { matchAny, type Connection } from '../platform/database/sql';
import type { NoticeStore } from './store';
import { paymentNotices } from './tables';

export function createNoticeStore(connection: Connection): NoticeStore {
  const isOnLoans = matchAny(paymentNotices.loanId, 'loanIds');
  const selectNotices = connection
    .select()
    .from(paymentNotices)
    .where(isOnLoans)
    .prepare('select_notices');
  const deleteNotices = connection
    .delete(paymentNotices)
    .where(isOnLoans)
    .prepare('delete_notices');
  return {
    async findNotice(id) {
      const [notice] = await connection
        .select()
        .from(paymentNotices)
        .where(eq(paymentNotices.id, id));
      return notice;
    },
    findOpenNotices: (loanIds) => selectNotices.execute({ loanIds }),
    listNotices(page) {
      const keyset = buildKeyset(page, 'asc', paymentNotices.createdAt, paymentNotices.id);
      return connection
        .select({
          notice: paymentNotices,
          borrowerName: loans.borrowerName,
          paymentRef: loans.paymentRef,
        })
        .from(paymentNotices)
        .innerJoin(loans, eq(loans.id, paymentNotices.loanId))
        .where(keyset.where)
        .orderBy(...keyset.orderBy)
        .limit(page.limit);
    },
    async insertNotice(notice) {
      await connection.insert(paymentNotices).values(notice);
    },
    async deleteNotices(loanIds) {
      if (loanIds.length > 0) await deleteNotices.execute({ loanIds });
    },
  };
}
