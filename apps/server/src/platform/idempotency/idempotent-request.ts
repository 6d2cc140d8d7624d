import type { FastifyRequest } from 'fastify';
import { hash } from 'node:crypto';
import type { Context } from '../context';
import { Refusal } from '../refusal';
import type { IdempotencyRecord } from './tables';

const KEY_PATTERN = /^[\x20-\x7e]{1,255}$/;

export type IdempotentRequest = Pick<IdempotencyRecord, 'userId' | 'key' | 'requestHash'>;

/** Null unless this is a signed-in POST that carries an Idempotency-Key. A preview stores no key. */
export function readIdempotentRequest(
  { actor }: Context,
  request: FastifyRequest,
): IdempotentRequest | null {
  const key = request.headers['idempotency-key'];
  const { preview } = request.query as { preview?: unknown };
  if (key === undefined || !actor || request.method !== 'POST' || preview === true) return null;
  if (typeof key !== 'string' || !KEY_PATTERN.test(key))
    throw new Refusal('malformed_request', { field: 'Idempotency-Key' });
  // The body has been parsed by its schema, so key order and spelling do not affect the hash.
  const requestHash = hash('sha256', JSON.stringify([request.url, request.body]), 'base64url');
  return { userId: actor.id, key, requestHash };
}

export function createIdempotencyRecord(
  request: IdempotentRequest,
  reply: unknown,
  now: Date,
): IdempotencyRecord {
  return {
    ...request,
    replyJson: reply === undefined ? null : JSON.stringify(reply),
    createdAt: now,
  };
}

/**
 * Runs a transaction that inserts the request's key. A repeated request fails in it, on a rule or
 * on the key's primary key, and rolls back. Only then is the first reply read, so a first request
 * costs no lookup.
 */
export async function replayOnFailure<Reply>(
  { stores }: Context,
  request: IdempotentRequest | null,
  runTransaction: () => Promise<Reply>,
): Promise<Reply> {
  try {
    return await runTransaction();
  } catch (error) {
    const stored = request && (await stores.idempotency.findKey(request.userId, request.key));
    if (!stored) throw error;
    if (stored.requestHash !== request.requestHash) throw new Refusal('idempotency_key_reused');
    return (stored.replyJson === null ? undefined : JSON.parse(stored.replyJson)) as Reply;
  }
}
