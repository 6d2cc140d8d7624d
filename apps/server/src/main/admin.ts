import { Command } from 'commander';
import { registerImportStatementCommand } from '../admin/import-statement-command';
import { registerMigrateCommand } from '../admin/migrate-command';
import { registerRotatePhotoKeyCommand } from '../admin/rotate-photo-key-command';
import { registerSignOutCommand } from '../admin/sign-out-command';
import { registerStaffCommand } from '../admin/staff-command';
import { registerVerifyCommand } from '../admin/verify-command';
import { exitWithError } from './exit-with-error';
import { limitHeapGrowth } from './limit-heap-growth';

const program = new Command('admin')
  .description('Operate a Ponleu installation')
  .showHelpAfterError();
registerMigrateCommand(program);
registerStaffCommand(program);
registerSignOutCommand(program);
registerVerifyCommand(program);
registerRotatePhotoKeyCommand(program);
registerImportStatementCommand(program);

limitHeapGrowth();
await program.parseAsync().catch(exitWithError);
