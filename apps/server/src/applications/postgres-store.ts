import { and, desc, eq, inArray, ne, sql } from 'drizzle-orm';
import { loans } from '../loans/tables';
import { matchAny, type Connection } from '../platform/database/sql';
import type { ApplicationStore } from './store';
import { agreements, applications } from './tables';

const progressColumns = {
  id: applications.id,
  status: applications.status,
  decidedAt: applications.decidedAt,
};

export function createApplicationStore(connection: Connection): ApplicationStore {
  const selectByUser = connection
    .select()
    .from(applications)
    .where(eq(applications.userId, sql.placeholder('userId')))
    .orderBy(desc(applications.submittedAt), desc(applications.id))
    .prepare('select_borrower_applications');
  const selectById = connection
    .select()
    .from(applications)
    .where(eq(applications.id, sql.placeholder('id')))
    .prepare('select_application');
  return {
    findApplication: async (id) => (await selectById.execute({ id }))[0],
    async lockApplication(id) {
      const [application] = await connection
        .select()
        .from(applications)
        .where(eq(applications.id, id))
        .for('no key update');
      return application;
    },
    findBorrowerApplications: (userId) => selectByUser.execute({ userId }),
    async insertApplication(application) {
      await connection.insert(applications).values(application);
    },
    async updateApplication(id, patch) {
      await connection.update(applications).set(patch).where(eq(applications.id, id));
    },

    async lockIdNumber(idNumber) {
      await connection.execute(
        sql`select pg_advisory_xact_lock(hashtext('id_number'), hashtext(${idNumber}))`,
      );
    },
    findOtherAccountApplications(idNumber, excludedUserId) {
      const userIds = connection
        .select({ userId: applications.userId })
        .from(applications)
        .where(and(eq(applications.idNumber, idNumber), ne(applications.userId, excludedUserId)));
      return connection
        .select({ ...progressColumns, loanStatus: loans.status })
        .from(applications)
        .leftJoin(loans, eq(loans.applicationId, applications.id))
        .where(inArray(applications.userId, userIds));
    },

    findApprovedApplications: () =>
      connection
        .select(progressColumns)
        .from(applications)
        .where(eq(applications.status, 'approved')),
    async markOffersExpired(ids) {
      await connection
        .update(applications)
        .set({ status: 'expired' })
        .where(and(matchAny(applications.id, 'ids'), eq(applications.status, 'approved')))
        .execute({ ids });
    },

    async findAgreement(applicationId) {
      const [agreement] = await connection
        .select()
        .from(agreements)
        .where(eq(agreements.applicationId, applicationId));
      return agreement;
    },
    async insertAgreement(agreement) {
      await connection.insert(agreements).values(agreement);
    },
  };
}
