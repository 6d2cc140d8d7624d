import { ConnectionError } from '../database/errors';

/** Below Prometheus's default scrape timeout of 10 seconds. */
const QUERY_TIMEOUT_MS = 5_000;

/** For health checks and metrics: an open connection to an unresponsive host waits indefinitely. */
export function applyQueryTimeout<Result>(query: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      reject(new ConnectionError(`PostgreSQL did not answer: timeoutMs=${QUERY_TIMEOUT_MS}`));
    }, QUERY_TIMEOUT_MS);
    query.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}
