import type { Router } from '../platform/http/router';

export function registerStatementRoutes(router: Router): void {}
