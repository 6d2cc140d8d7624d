import type { Router } from '../platform/http/router';

export function registerOperationRoutes(router: Router): void {
  router.addHandler('getHealth', async ({ services, now }) => {
    await services.database.checkConnection();
    return { status: 'ok' as const, now: now.toISOString() };
  });
}
