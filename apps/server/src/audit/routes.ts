import type { Router } from '../platform/http/router';

export function registerAuditRoutes(router: Router): void {}
