import type { Router } from '../platform/http/router';
import { claimPayout } from './claim-payout';
import { listPayouts } from './list-payouts';
import { releasePayout } from './release-payout';

export function registerPayoutRoutes(router: Router): void {
  router.addHandler('listPayouts', listPayouts);
  router.addCommand('claimPayout', claimPayout);
  router.addCommand('releasePayout', releasePayout);
}
