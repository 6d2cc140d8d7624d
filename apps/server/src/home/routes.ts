import type { Router } from '../platform/http/router';
import { getHome } from './get-home';

export function registerHomeRoutes(router: Router): void {
  router.addSessionRead('getHome', router.services.database.stores.home.findHomeRecords, getHome);
}
