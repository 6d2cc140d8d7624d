import type { Router } from '../platform/http/router';

export function registerApplicationRoutes(router: Router): void {}
