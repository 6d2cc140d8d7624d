import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import { routes } from '@ponleu/contract';
import { HOUR_MS, MINUTE_MS } from '@ponleu/rules';
import type { FastifyInstance } from 'fastify';
import { computeKeyedHash } from '../../auth/keys';
import { Refusal } from '../refusal';
import type { Services } from '../services';
import { getRoutePattern } from './request-log';

const TRACKED_ADDRESS_COUNT = 50_000;
const SIGN_IN_PATHS = new Set<string>([routes.requestOtp.path, routes.verifyOtp.path]);

export interface AddressLimits {
  /** Counted in each server's memory. */
  requestsPerMinute: number;
  /** Code requests and code checks together, counted in the database for all servers. */
  signInsPerHour: number;
}

async function countSignIn(
  { authSecret, clock, database }: Services,
  address: string,
  maxCount: number,
): Promise<void> {
  const nowMs = clock.getNow().getTime();
  const windowEndMs = (Math.floor(nowMs / HOUR_MS) + 1) * HOUR_MS;
  const addressHash = computeKeyedHash(authSecret, 'network-address', normalizeIP(address));
  const count = await database.runTransaction((stores) =>
    stores.auth.addToCounter({
      key: `address:${windowEndMs}:${addressHash}`,
      count: 1,
      expiresAt: new Date(windowEndMs),
    }),
  );
  if (count > maxCount)
    throw new Refusal('too_many_requests', {
      retryAfterSeconds: Math.ceil((windowEndMs - nowMs) / 1000),
    });
}

/** Limits each IPv4 address and IPv6 /64 network, before the request is authenticated. */
export async function registerAddressLimits(
  app: FastifyInstance,
  services: Services,
  limits: AddressLimits,
): Promise<void> {
  await app.register(rateLimit, {
    global: false,
    max: limits.requestsPerMinute,
    timeWindow: MINUTE_MS,
    cache: TRACKED_ADDRESS_COUNT,
  });
  const countRequest = app.createRateLimit();
  app.addHook('onRequest', async (request) => {
    const usage = await countRequest(request);
    if (!usage.isAllowed && usage.isExceeded)
      throw new Refusal('too_many_requests', { retryAfterSeconds: usage.ttlInSeconds });
    if (SIGN_IN_PATHS.has(getRoutePattern(request)))
      await countSignIn(services, request.ip, limits.signInsPerHour);
  });
}
