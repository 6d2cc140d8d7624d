import type { Router } from '../platform/http/router';

export function registerHomeRoutes(router: Router): void {}
