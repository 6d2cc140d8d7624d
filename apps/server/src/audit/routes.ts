import type { Router } from '../platform/http/router';
import { listAuditEvents } from './list-audit-events';

export function registerAuditRoutes(router: Router): void {
  router.addHandler('listAuditEvents', listAuditEvents);
}
