import type { Router } from '../platform/http/router';
import { applyQueryTimeout } from '../platform/monitoring/query-timeout';

export function registerOperationRoutes(router: Router): void {
  router.addHandler('getHealth', async ({ services, now }) => {
    await applyQueryTimeout(services.database.checkConnection());
    return { status: 'ok' as const, now: now.toISOString() };
  });
}
