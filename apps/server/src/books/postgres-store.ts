import type { Connection } from '../platform/database/sql';
import { createExportStore } from './queries/export-queries';
import { createJournalStore } from './queries/journal-queries';
import { createPortfolioStore } from './queries/portfolio-queries';
import { createVerificationStore } from './queries/verification-queries';
import type { BookStore } from './store';

export function createBookStore(connection: Connection): BookStore {
  return {
    ...createJournalStore(connection),
    ...createPortfolioStore(connection),
    ...createExportStore(connection),
    ...createVerificationStore(connection),
  };
}
