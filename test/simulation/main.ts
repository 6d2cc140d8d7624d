import { randomInt } from 'node:crypto';
import { parseArgs } from 'node:util';
import { runSimulation } from './simulation';

const { seed, borrowers } = parseArgs({
  options: {
    seed: { type: 'string', default: String(randomInt(1_000_000_000)) },
    borrowers: { type: 'string', default: '2000' },
  },
}).values;

// Scenario has a limited range of phone numbers.
const MAX_BORROWER_COUNT = 20_000;
const borrowerCount = Number(borrowers);
if (!Number.isInteger(borrowerCount) || borrowerCount < 1 || borrowerCount > MAX_BORROWER_COUNT) {
  console.error(
    `--borrowers must be an integer from 1 to ${MAX_BORROWER_COUNT}: value=${borrowers}`,
  );
  process.exit(1);
}

console.log(`Simulating one year: seed=${seed}, borrowerCount=${borrowerCount}`);
console.table(await runSimulation({ seed, borrowerCount }));
console.log('The auditor and verify found no difference.');
