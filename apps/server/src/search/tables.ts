import { customType, index, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { profiles } from '../borrowers/tables';

/** Ordered by code point in any database locale, so all keys with one prefix are adjacent. */
const defineBinaryText = customType<{ data: string }>({ dataType: () => 'text COLLATE "C"' });

/**
 * The search keys of each profile's name. A B-tree range scan stops after one page, whereas a GIN
 * index reads every match of a common name.
 */
export const nameKeys = pgTable(
  'name_keys',
  {
    key: defineBinaryText('key').notNull(),
    userId: uuid('user_id')
      .notNull()
      .references(() => profiles.userId, { onDelete: 'cascade' }),
    /** The borrower's preceding key, or ''. A prefix that matches both skips this row. */
    previousKey: defineBinaryText('previous_key').notNull(),
  },
  (table) => [primaryKey({ columns: [table.key, table.userId] }), index().on(table.userId)],
);
export type NameKeyRecord = typeof nameKeys.$inferSelect;
