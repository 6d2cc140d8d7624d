import { expect } from 'vitest';
import { test } from '../support/api-test';

test('docs/openapi.json matches the contract', async ({ server }) => {
  await expect(`${JSON.stringify(server.app.swagger(), null, 1)}\n`).toMatchFileSnapshot(
    '../../docs/openapi.json',
  );
});
