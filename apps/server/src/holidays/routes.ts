import type { Router } from '../platform/http/router';

export function registerHolidayRoutes(router: Router): void {}
