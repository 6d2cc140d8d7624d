import { holidays } from '@ponleu/server/holidays/tables';
import type { Database } from '@ponleu/server/stores';
import { readInitialHolidays } from './initial-holidays';
import { createMemoryStores } from './memory-stores';
import { MemoryTables, type TableContents } from './memory-tables';

/** In-memory stores. Transactions run one at a time, so a store's lock methods only need to read. */
export function createMemoryDatabase(): Database {
  const committed: TableContents = new Map([[holidays, readInitialHolidays()]]);
  let lastTransaction: Promise<unknown> = Promise.resolve();
  return {
    stores: createMemoryStores(new MemoryTables(committed, false)),
    runTransaction(work) {
      const transaction = lastTransaction.then(async () => {
        const draft = new Map(committed);
        const result = await work(createMemoryStores(new MemoryTables(draft, true)));
        for (const [table, rows] of draft) committed.set(table, rows);
        return result;
      });
      lastTransaction = Promise.allSettled([transaction]);
      return transaction;
    },
    readSnapshot: (work) => work(createMemoryStores(new MemoryTables(new Map(committed), false))),
    checkConnection: () => Promise.resolve(),
    close: () => Promise.resolve(),
  };
}
