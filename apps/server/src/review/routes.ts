import type { Router } from '../platform/http/router';

export function registerReviewRoutes(router: Router): void {}
