import type { Router } from '../platform/http/router';
import { createNotice } from './create-notice';
import { dismissNotice } from './dismiss-notice';
import { listNotices } from './list-notices';

export function registerNoticeRoutes(router: Router): void {
  router.addCommand('createNotice', createNotice);
  router.addHandler('listNotices', listNotices);
  router.addCommand('dismissNotice', dismissNotice);
}
