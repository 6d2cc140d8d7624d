import type { Router } from '../platform/http/router';
import { getBorrowerOverview } from './get-borrower-overview';
import { searchBorrowers } from './search-borrowers';

export function registerSearchRoutes(router: Router): void {
  router.addHandler('searchBorrowers', searchBorrowers);
  router.addHandler('getBorrowerOverview', getBorrowerOverview);
}
