import type { Router } from '../platform/http/router';

export function registerNoticeRoutes(router: Router): void {}
