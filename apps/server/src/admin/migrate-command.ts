import type { Command } from 'commander';
import { migrateDatabase } from '../platform/database/migrate';
import { readSettings } from '../platform/settings/read-settings';
import { databaseSettings } from '../platform/settings/schema';
import { runWithServices } from './admin-command';

export function registerMigrateCommand(program: Command): void {
  program
    .command('migrate')
    .description('apply the pending database migrations')
    .action(async () => {
      await runWithServices(({ database }) => database.checkConnection());
      await migrateDatabase(readSettings(databaseSettings).DATABASE_URL);
      console.log('The database schema is up to date.');
    });
}
