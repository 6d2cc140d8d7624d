import type { UserStore } from '@ponleu/server/users/store';
import { users } from '@ponleu/server/users/tables';
import type { MemoryTables } from './memory-tables';

export function createUserStore(tables: MemoryTables): UserStore {
  const findUser: UserStore['findUser'] = async (id) =>
    tables.findRow(users, (user) => user.id === id);
  return {
    findUser,
    lockUser: findUser,
    findUsers: async (ids) => tables.selectRows(users, (user) => ids.includes(user.id)),
    findUserByPhone: async (phone) =>
      tables.findRow(users, (user) => user.phone === phone && !user.deletedAt),
    insertUser: async (user) => tables.insertRows(users, [user]),
    updateUser: async (id, patch) => tables.updateRows(users, (user) => user.id === id, patch),
  };
}
