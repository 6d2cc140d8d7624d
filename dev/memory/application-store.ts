import type { ApplicationStore } from '@ponleu/server/applications/store';
import { agreements, applications } from '@ponleu/server/applications/tables';
import { loans } from '@ponleu/server/loans/tables';
import type { MemoryTables } from './memory-tables';

export function createApplicationStore(tables: MemoryTables): ApplicationStore {
  const findApplication: ApplicationStore['findApplication'] = async (id) =>
    tables.findRow(applications, (row) => row.id === id);
  return {
    findApplication,
    lockApplication: findApplication,
    findBorrowerApplications: async (userId) =>
      tables.selectRows(applications, (row) => row.userId === userId).reverse(),
    insertApplication: async (application) => tables.insertRows(applications, [application]),
    updateApplication: async (id, patch) =>
      tables.updateRows(applications, (row) => row.id === id, patch),

    lockIdNumber: () => Promise.resolve(),
    async findOtherAccountApplications(idNumber, excludedUserId) {
      const userIds = tables
        .selectRows(
          applications,
          (row) => row.idNumber === idNumber && row.userId !== excludedUserId,
        )
        .map((row) => row.userId);
      return tables
        .selectRows(applications, (row) => userIds.includes(row.userId))
        .map((row) => ({
          ...row,
          loanStatus:
            tables.findRow(loans, (loan) => loan.applicationId === row.id)?.status ?? null,
        }));
    },

    findApprovedApplications: async () =>
      tables.selectRows(applications, (row) => row.status === 'approved'),
    markOffersExpired: async (ids) =>
      tables.updateRows(applications, (row) => ids.includes(row.id) && row.status === 'approved', {
        status: 'expired',
      }),

    findAgreement: async (applicationId) =>
      tables.findRow(agreements, (row) => row.applicationId === applicationId),
    insertAgreement: async (agreement) => tables.insertRows(agreements, [agreement]),
  };
}
