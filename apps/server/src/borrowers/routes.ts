import type { Router } from '../platform/http/router';

export function registerBorrowerRoutes(router: Router): void {}
