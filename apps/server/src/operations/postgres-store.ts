import { desc } from 'drizzle-orm';
import type { Connection } from '../platform/database/sql';
import type { OperationStore } from './store';
import { nightlyRuns } from './tables';

export function createOperationStore(connection: Connection): OperationStore {
  return {
    async findLatestNightlyRun() {
      const [run] = await connection
        .select()
        .from(nightlyRuns)
        .orderBy(desc(nightlyRuns.date))
        .limit(1);
      return run;
    },
    async saveNightlyRun(run) {
      await connection
        .insert(nightlyRuns)
        .values(run)
        .onConflictDoUpdate({ target: nightlyRuns.date, set: run });
    },
  };
}
