import type { Router } from '../platform/http/router';
import { downloadExport } from './exports/download-export';
import { getPortfolio } from './get-portfolio';
import { getTrialBalance } from './get-trial-balance';
import { listJournal } from './list-journal';
import { listOwedRefunds } from './list-owed-refunds';

export function registerBookRoutes(router: Router): void {
  router.addHandler('listJournal', listJournal);
  router.addHandler('getTrialBalance', getTrialBalance);
  router.addHandler('listOwedRefunds', listOwedRefunds);
  router.addHandler('getPortfolio', getPortfolio);
  router.addHandler('downloadExport', downloadExport);
}
