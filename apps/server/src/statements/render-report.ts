import { Readable } from 'node:stream';
import type { Context } from '../platform/context';
import { importStatement } from './import-statement';

/**
 * Imports a statement and returns its StatementReport as JSON. Each batch is serialized at once,
 * because 100,000 rows as objects and then as one string take several times the memory.
 */
export async function importAndRenderReport(
  context: Context,
  bytes: Buffer,
  commit: boolean,
): Promise<Readable> {
  const chunks: Buffer[] = [];
  const summary = await importStatement(context, bytes, {
    commit,
    onBatch(rows) {
      const separator = chunks.length > 0 ? ',' : '';
      chunks.push(Buffer.from(separator + JSON.stringify(rows).slice(1, -1)));
    },
  });
  return Readable.from([JSON.stringify(summary).slice(0, -1), ',"rows":[', ...chunks, ']}']);
}
