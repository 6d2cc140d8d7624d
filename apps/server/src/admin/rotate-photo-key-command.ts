import type { Command } from 'commander';
import { rewritePhotos } from '../documents/rewrite-photos';
import { OperatorError } from '../platform/operator-error';
import type { Services } from '../platform/services';
import { runWithServices } from './admin-command';

async function rotatePhotoKey({ database, files, logger }: Services): Promise<void> {
  const { rewrittenCount, failedCount } = await rewritePhotos({ database, files, logger });
  console.log(`Photos encrypted with the current key: ${rewrittenCount}`);
  if (failedCount > 0) {
    throw new OperatorError(
      `Photos that failed: ${failedCount}. Keep the previous keys, fix the errors above and run this again.`,
    );
  }
  console.log('Only backups still need the previous keys.');
}

export function registerRotatePhotoKeyCommand(program: Command): void {
  program
    .command('rotate-photo-key')
    .description('encrypt every stored photo with the current key')
    .action(() => runWithServices(rotatePhotoKey));
}
