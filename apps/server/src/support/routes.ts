import type { Router } from '../platform/http/router';

export function registerSupportRoutes(router: Router): void {}
