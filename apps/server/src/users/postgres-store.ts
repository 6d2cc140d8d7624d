import { and, eq, isNull } from 'drizzle-orm';
import { matchAny, type Connection } from '../platform/database/sql';
import type { UserStore } from './store';
import { users } from './tables';

export function createUserStore(connection: Connection): UserStore {
  const selectByIds = connection
    .select()
    .from(users)
    .where(matchAny(users.id, 'ids'))
    .prepare('select_users');
  return {
    findUser: async (id) => (await selectByIds.execute({ ids: [id] }))[0],
    findUsers: (ids) => selectByIds.execute({ ids }),
    async findUserByPhone(phone) {
      const [user] = await connection
        .select()
        .from(users)
        .where(and(eq(users.phone, phone), isNull(users.deletedAt)));
      return user;
    },
    async lockUser(id) {
      // FOR UPDATE would also block inserts that reference this row.
      const [user] = await connection
        .select()
        .from(users)
        .where(eq(users.id, id))
        .for('no key update');
      return user;
    },
    async insertUser(user) {
      await connection.insert(users).values(user);
    },
    async updateUser(id, patch) {
      await connection.update(users).set(patch).where(eq(users.id, id));
    },
  };
}
