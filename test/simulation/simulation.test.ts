import { expect, test } from 'vitest';
import { EVENT_NAMES } from './agent-context';
import { runSimulation } from './simulation';

const TIMEOUT_MS = 300_000;

test('a year with every kind of event passes the audit', { timeout: TIMEOUT_MS }, async () => {
  const eventCounts = await runSimulation({ seed: '1', borrowerCount: 12 });

  expect(EVENT_NAMES.filter((name) => eventCounts[name] === 0)).toEqual([]);
});
