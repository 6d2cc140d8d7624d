import type { MessageKind } from '@ponleu/contract';
import { eq, sql } from 'drizzle-orm';
import { applications } from '../applications/tables';
import { isSessionUser } from '../auth/postgres-store';
import { sessions } from '../auth/tables';
import { profiles } from '../borrowers/tables';
import { loanEntries, loans } from '../loans/tables';
import { messages } from '../messages/tables';
import { paymentNotices } from '../notices/tables';
import { batchCalls } from '../platform/batch-calls';
import { createJsonRowCodec } from '../platform/database/json-row';
import { matchAny, type Connection } from '../platform/database/sql';
import { users } from '../users/tables';
import { RECENT_MESSAGE_COUNT, type HomeRecords, type HomeStore } from './store';

const userCodec = createJsonRowCodec(users, ['id', 'role']);
const profileCodec = createJsonRowCodec(profiles, ['fullName', 'kycStatus']);
const loanCodec = createJsonRowCodec(loans);
const entryCodec = createJsonRowCodec(loanEntries);
const noticeCodec = createJsonRowCodec(paymentNotices);
const applicationCodec = createJsonRowCodec(applications, ['id', 'status', 'decidedAt']);
const messageCodec = createJsonRowCodec(messages, ['id', 'createdAt', 'readAt']);

type JsonRow = unknown[];
type HomeJson = [
  user: JsonRow,
  profile: JsonRow | null,
  totals: [settledOnTimeCount: number, refundDueCents: number | null],
  current: [loan: JsonRow, entries: JsonRow[], notice: JsonRow | null] | null,
  lastApplication: JsonRow | null,
  unreadCount: number,
  recentMessages: [kind: MessageKind, message: JsonRow][],
];

const HOME_JSON = sql<HomeJson>`json_build_array(
  ${userCodec.expression},
  (select ${profileCodec.expression} from ${profiles} where ${profiles.userId} = ${users.id}),
  (select json_build_array(count(*) filter (where ${loans.isSettledOnTime}), sum(${loans.refundDueCents}))
    from ${loans} where ${loans.userId} = ${users.id}),
  (select json_build_array(
      ${loanCodec.expression},
      array(select ${entryCodec.expression} from ${loanEntries} where ${eq(loanEntries.loanId, loans.id)}),
      (select ${noticeCodec.expression} from ${paymentNotices} where ${eq(paymentNotices.loanId, loans.id)}))
    from ${loans}
    where ${loans.userId} = ${users.id} and ${loans.settledOn} is null and ${loans.cancelledAt} is null
    order by ${loans.signedAt}, ${loans.id} limit 1),
  (select ${applicationCodec.expression} from ${applications} where ${applications.userId} = ${users.id}
    order by ${applications.submittedAt} desc, ${applications.id} desc limit 1),
  (select count(*) from ${messages} where ${messages.userId} = ${users.id} and ${messages.readAt} is null),
  array(select json_build_array(${messages.content} -> 'kind', ${messageCodec.expression})
    from ${messages} where ${messages.userId} = ${users.id}
    order by ${messages.createdAt} desc, ${messages.id} desc limit ${sql.raw(String(RECENT_MESSAGE_COUNT))})
)`;

function decodeHome([
  user,
  profile,
  totals,
  current,
  lastApplication,
  unreadCount,
  recentMessages,
]: HomeJson): HomeRecords {
  const { id, role } = userCodec.decodeRow(user);
  const [settledOnTimeCount, refundDueCents] = totals;
  const [loan, entries = [], notice] = current ?? [];
  return {
    id,
    role,
    profile: profile && profileCodec.decodeRow(profile),
    settledOnTimeCount,
    refundDueCents: refundDueCents ?? 0,
    current: loan
      ? {
          loan: loanCodec.decodeRow(loan),
          entries: entries.map(entryCodec.decodeRow),
          notice: notice ? noticeCodec.decodeRow(notice) : null,
        }
      : null,
    lastApplication: lastApplication && applicationCodec.decodeRow(lastApplication),
    unreadCount,
    recentMessages: recentMessages.map(([kind, row]) => ({ kind, ...messageCodec.decodeRow(row) })),
  };
}

export function createHomeStore(connection: Connection): HomeStore {
  const selectHomes = connection
    .select({ sessionId: sessions.id, home: HOME_JSON })
    .from(sessions)
    .innerJoin(users, isSessionUser)
    .where(matchAny(sessions.id, 'sessionIds'))
    .prepare('select_homes');
  return {
    findHomeRecords: batchCalls(async (sessionIds) => {
      const rows = await selectHomes.execute({ sessionIds });
      return sessionIds.map((sessionId) => {
        const home = rows.find((row) => row.sessionId === sessionId)?.home;
        return home && decodeHome(home);
      });
    }),
  };
}
