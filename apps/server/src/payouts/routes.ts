import type { Router } from '../platform/http/router';

export function registerPayoutRoutes(router: Router): void {}
