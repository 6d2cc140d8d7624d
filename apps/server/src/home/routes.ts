import type { Router } from '../platform/http/router';
import { getHome } from './get-home';

export function registerHomeRoutes(router: Router): void {
  router.addHandler('getHome', getHome);
}
