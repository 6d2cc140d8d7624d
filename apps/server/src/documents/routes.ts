import type { Router } from '../platform/http/router';

export function registerDocumentRoutes(router: Router): void {}
