import type { Router } from '../platform/http/router';

export function registerSearchRoutes(router: Router): void {}
