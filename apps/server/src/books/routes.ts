import type { Router } from '../platform/http/router';

export function registerBookRoutes(router: Router): void {}
