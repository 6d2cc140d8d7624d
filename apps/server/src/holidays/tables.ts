import { date, pgTable, text } from 'drizzle-orm/pg-core';

export const holidays = pgTable('holidays', {
  date: date('date').primaryKey(),
  name: text('name').notNull(),
});
export type HolidayRecord = typeof holidays.$inferSelect;
