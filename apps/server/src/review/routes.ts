import type { Router } from '../platform/http/router';
import { getReview } from './get-review';
import { listQueue } from './list-queue';

export function registerReviewRoutes(router: Router): void {
  router.addHandler('listQueue', listQueue);
  router.addHandler('getReview', getReview);
}
