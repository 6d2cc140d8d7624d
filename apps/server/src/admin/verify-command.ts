import type { Command } from 'commander';
import { formatDifference, type Difference } from '../books/verification/difference';
import { rebuildFigures } from '../books/verification/rebuild-figures';
import { verifyBooks } from '../books/verification/verify-books';
import type { Services } from '../platform/services';
import { runWithServices } from './admin-command';

function printDifference(difference: Difference): void {
  console.log(formatDifference(difference));
}

async function runVerify({ database }: Services): Promise<void> {
  const { loanCount, differenceCount } = await verifyBooks(database, printDifference);
  console.log(`Loans replayed: ${loanCount}. Differences: ${differenceCount}.`);
  if (differenceCount > 0) process.exitCode = 1;
}

async function runRebuild(services: Services): Promise<void> {
  const rebuiltCount = await rebuildFigures(services, printDifference);
  console.log(`Loans rebuilt: ${rebuiltCount}. Run verify to check the journal too.`);
}

export function registerVerifyCommand(program: Command): void {
  program
    .command('verify')
    .description('compare stored figures and the journal with a replay of every loan')
    .action(() => runWithServices(runVerify));
  program
    .command('rebuild')
    .description('rewrite the stored figures that differ from the replay')
    .action(() => runWithServices(runRebuild));
}
