import type { Router } from '../platform/http/router';
import { acceptOffer } from './accept-offer';
import { approveApplication } from './approve-application';
import { declineApplication } from './decline-application';
import { getApplication } from './get-application';
import { getLoanAgreement, getOfferAgreement } from './read-agreement';
import { requestRetakes } from './request-retakes';
import { submitApplication } from './submit-application';

export function registerApplicationRoutes(router: Router): void {
  router.addHandler('getApplication', getApplication);
  router.addHandler('getOfferAgreement', getOfferAgreement);
  router.addHandler('getLoanAgreement', getLoanAgreement);
  router.addCommand('submitApplication', submitApplication);
  router.addCommand('approveApplication', approveApplication);
  router.addCommand('declineApplication', declineApplication);
  router.addCommand('requestRetakes', requestRetakes);
  router.addCommand('acceptOffer', acceptOffer);
}
