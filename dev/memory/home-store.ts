import { isUnsettled, sumBy } from '@ponleu/rules';
import { applications } from '@ponleu/server/applications/tables';
import type { AuthStore } from '@ponleu/server/auth/store';
import { profiles } from '@ponleu/server/borrowers/tables';
import { RECENT_MESSAGE_COUNT, type HomeStore } from '@ponleu/server/home/store';
import { loanEntries, loans } from '@ponleu/server/loans/tables';
import { messages } from '@ponleu/server/messages/tables';
import { paymentNotices } from '@ponleu/server/notices/tables';
import type { MemoryTables } from './memory-tables';

export function createHomeStore(tables: MemoryTables, auth: AuthStore): HomeStore {
  return {
    // Rows are in insertion order, which is also their order in time.
    async findHomeRecords(sessionId) {
      const user = await auth.findSessionUser(sessionId);
      if (!user) return undefined;
      const isOwn = (row: { userId: string }): boolean => row.userId === user.id;
      const ownLoans = tables.selectRows(loans, isOwn);
      const ownMessages = tables.selectRows(messages, isOwn);
      const loan = ownLoans.find(({ status }) => isUnsettled(status));
      const isOnLoan = ({ loanId }: { loanId: string }): boolean => loanId === loan?.id;
      return {
        id: user.id,
        role: user.role,
        profile: tables.findRow(profiles, isOwn) ?? null,
        settledOnTimeCount: ownLoans.filter(({ isSettledOnTime }) => isSettledOnTime).length,
        refundDueCents: sumBy(ownLoans, ({ refundDueCents }) => refundDueCents),
        current: loan
          ? {
              loan,
              entries: tables.selectRows(loanEntries, isOnLoan),
              notice: tables.findRow(paymentNotices, isOnLoan) ?? null,
            }
          : null,
        lastApplication: tables.selectRows(applications, isOwn).at(-1) ?? null,
        unreadCount: ownMessages.filter(({ readAt }) => readAt === null).length,
        recentMessages: ownMessages
          .slice(-RECENT_MESSAGE_COUNT)
          .reverse()
          .map((message) => ({ ...message, kind: message.content.kind })),
      };
    },
  };
}
