import { and, desc, eq, lt, or, sql } from 'drizzle-orm';
import { applications } from '../applications/tables';
import { profiles } from '../borrowers/tables';
import { matchAny, type Connection } from '../platform/database/sql';
import { users } from '../users/tables';
import { MIN_ID } from '../platform/ids';
import { MAX_IDENTITY_MATCHES, type SearchStore } from './store';
import { nameKeys } from './tables';

const MAX_CODE_POINT = '\u{10ffff}';

export function createSearchStore(connection: Connection): SearchStore {
  const isBorrower = eq(users.role, 'borrower');
  const selectBorrowers = connection
    .select({
      id: users.id,
      fullName: profiles.fullName,
      phone: users.phone,
      isDeleted: sql<boolean>`${users.deletedAt} is not null`,
    })
    .from(users)
    .leftJoin(profiles, eq(profiles.userId, users.id))
    .where(and(matchAny(users.id, 'ids'), isBorrower))
    .prepare('select_borrower_summaries');

  return {
    async replaceNameKeys(userId, records) {
      await connection.delete(nameKeys).where(eq(nameKeys.userId, userId));
      await connection.insert(nameKeys).values([...records]);
    },
    listNameMatches(prefix, after, limit) {
      const start = after ?? { key: prefix, userId: MIN_ID };
      return connection
        .select({ key: nameKeys.key, userId: nameKeys.userId })
        .from(nameKeys)
        .where(
          and(
            sql`(${nameKeys.key}, ${nameKeys.userId}) > (${start.key}, ${start.userId})`,
            lt(nameKeys.key, prefix + MAX_CODE_POINT),
            lt(nameKeys.previousKey, prefix),
          ),
        )
        .orderBy(nameKeys.key, nameKeys.userId)
        .limit(limit);
    },
    async findBorrowerIdsByPhone(phone) {
      const rows = await connection
        .select({ id: users.id })
        .from(users)
        .where(and(eq(users.phone, phone), isBorrower));
      return rows.map(({ id }) => id);
    },
    findIdentityMatches({ idNumber, abaAccountNo }) {
      const hasSameIdNumber = eq(applications.idNumber, idNumber);
      const hasSameAbaAccount = eq(applications.abaAccountNo, abaAccountNo);
      return connection
        .select({
          userId: applications.userId,
          hasSameIdNumber: sql<boolean>`bool_or(${hasSameIdNumber})`,
          hasSameAbaAccount: sql<boolean>`bool_or(${hasSameAbaAccount})`,
        })
        .from(applications)
        .where(or(hasSameIdNumber, hasSameAbaAccount))
        .groupBy(applications.userId)
        .orderBy(sql`max(${applications.submittedAt}) desc`, desc(applications.userId))
        .limit(MAX_IDENTITY_MATCHES);
    },
    async findBorrowers(ids) {
      const borrowers = await selectBorrowers.execute({ ids });
      return new Map(borrowers.map((borrower) => [borrower.id, borrower]));
    },
  };
}
