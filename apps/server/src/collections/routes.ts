import type { Router } from '../platform/http/router';

export function registerCollectionRoutes(router: Router): void {}
