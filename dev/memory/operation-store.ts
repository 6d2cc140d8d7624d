import type { OperationStore } from '@ponleu/server/operations/store';
import { nightlyRuns } from '@ponleu/server/operations/tables';
import type { MemoryTables } from './memory-tables';

export function createOperationStore(tables: MemoryTables): OperationStore {
  return {
    findLatestNightlyRun: async () =>
      tables.selectRows(nightlyRuns).sort((left, right) => right.date.localeCompare(left.date))[0],
    async saveNightlyRun(run) {
      tables.deleteRows(nightlyRuns, ({ date }) => date === run.date);
      tables.insertRows(nightlyRuns, [run]);
    },
  };
}
