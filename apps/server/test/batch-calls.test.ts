import fc from 'fast-check';
import { setImmediate } from 'node:timers/promises';
import { expect, test, vi } from 'vitest';
import { batchCalls } from '../src/platform/batch-calls';

test('simultaneous calls share one batch', async () => {
  const runBatch = vi.fn(async (inputs) => inputs);
  await Promise.all([1, 2, 3].map(batchCalls(runBatch)));
  expect(runBatch.mock.calls).toEqual([[[1, 2, 3]]]);
});

test('a repeated input is read again', async () => {
  let version = 0;
  const readVersion = batchCalls(async () => [(version += 1)]);
  expect([await readVersion('key'), await readVersion('key')]).toEqual([1, 2]);
});

test('a blocked batch does not block later calls', async () => {
  const call = batchCalls((inputs) =>
    inputs[0] === 'blocked' ? new Promise(() => {}) : Promise.resolve(inputs),
  );
  void call('blocked');
  await setImmediate();
  expect(await call('later')).toBe('later');
});

test('each call gets its own result, however the calls are spaced', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(fc.nat(9), { minLength: 40, maxLength: 80 }), async (inputs) => {
      const double = batchCalls((batch) => setImmediate(batch.map((input) => input * 2)));
      const results = [];
      for (const input of inputs) {
        results.push(double(input));
        if (input === 0) await setImmediate();
      }
      expect(await Promise.all(results)).toEqual(inputs.map((input) => input * 2));
    }),
  );
});
