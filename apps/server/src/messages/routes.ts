import type { Router } from '../platform/http/router';

export function registerMessageRoutes(router: Router): void {}
