import type { Router } from '../platform/http/router';
import { deleteAccount } from './delete-account';
import { getProfile, saveProfile } from './profile';

export function registerBorrowerRoutes(router: Router): void {
  router.addHandler('getProfile', getProfile);
  router.addCommand('saveProfile', saveProfile);
  router.addHandler('deleteAccount', deleteAccount);
}
