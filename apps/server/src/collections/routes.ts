import type { Router } from '../platform/http/router';
import { listContacts } from './list-contacts';
import { listOverdueLoans } from './list-overdue-loans';
import { logContact } from './log-contact';
import { recordCallOutcome } from './record-call-outcome';

export function registerCollectionRoutes(router: Router): void {
  router.addHandler('listOverdueLoans', listOverdueLoans);
  router.addCommand('logContact', logContact);
  router.addHandler('listContacts', listContacts);
  router.addCommand('recordCallOutcome', recordCallOutcome);
}
