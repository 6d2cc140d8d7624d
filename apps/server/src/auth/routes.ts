import type { Router } from '../platform/http/router';

export function registerAuthRoutes(router: Router): void {}
