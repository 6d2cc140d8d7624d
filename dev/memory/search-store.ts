import { applications } from '@ponleu/server/applications/tables';
import { profiles } from '@ponleu/server/borrowers/tables';
import {
  MAX_IDENTITY_MATCHES,
  type SearchKey,
  type SearchStore,
} from '@ponleu/server/search/store';
import { nameKeys } from '@ponleu/server/search/tables';
import { users } from '@ponleu/server/users/tables';
import type { MemoryTables } from './memory-tables';

function isAfter(left: SearchKey, right: SearchKey): boolean {
  return left.key === right.key ? left.userId > right.userId : left.key > right.key;
}

export function createSearchStore(tables: MemoryTables): SearchStore {
  function findFullName(id: string): string | null {
    return tables.findRow(profiles, ({ userId }) => userId === id)?.fullName ?? null;
  }

  return {
    async replaceNameKeys(userId, records) {
      tables.deleteRows(nameKeys, (row) => row.userId === userId);
      tables.insertRows(nameKeys, records);
    },
    async listNameMatches(prefix, after, limit) {
      // Stands in for ON DELETE CASCADE.
      const profileIds = new Set(tables.selectRows(profiles).map(({ userId }) => userId));
      return tables
        .selectRows(
          nameKeys,
          ({ key, previousKey }) => key.startsWith(prefix) && previousKey < prefix,
        )
        .filter((row) => profileIds.has(row.userId) && (!after || isAfter(row, after)))
        .sort((left, right) => (isAfter(left, right) ? 1 : -1))
        .slice(0, limit);
    },
    findBorrowerIdsByPhone: async (phone) =>
      tables
        .selectRows(users, (user) => user.phone === phone && user.role === 'borrower')
        .map(({ id }) => id),
    async findIdentityMatches({ idNumber, abaAccountNo }) {
      const rows = tables.selectRows(
        applications,
        (row) => row.idNumber === idNumber || row.abaAccountNo === abaAccountNo,
      );
      const userIds = [...new Set(rows.map(({ userId }) => userId).reverse())];
      return userIds.slice(0, MAX_IDENTITY_MATCHES).map((userId) => ({
        userId,
        hasSameIdNumber: rows.some((row) => row.userId === userId && row.idNumber === idNumber),
        hasSameAbaAccount: rows.some(
          (row) => row.userId === userId && row.abaAccountNo === abaAccountNo,
        ),
      }));
    },
    findBorrowers: async (ids) =>
      new Map(
        tables
          .selectRows(users, ({ id, role }) => ids.includes(id) && role === 'borrower')
          .map(({ id, phone, deletedAt }) => [
            id,
            { id, fullName: findFullName(id), phone, isDeleted: deletedAt !== null },
          ]),
      ),
  };
}
