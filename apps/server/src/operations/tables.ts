import { date, pgTable } from 'drizzle-orm/pg-core';
import { defineInstant } from '../platform/database/columns';

/** The latest completed run of the nightly job on each Cambodian date. */
export const nightlyRuns = pgTable('nightly_runs', {
  date: date('date').primaryKey(),
  finishedAt: defineInstant('finished_at').notNull(),
});
export type NightlyRunRecord = typeof nightlyRuns.$inferSelect;
