import type { Router } from '../platform/http/router';
import { deleteHoliday } from './delete-holiday';
import { listHolidays } from './list-holidays';
import { saveHoliday } from './save-holiday';

export function registerHolidayRoutes(router: Router): void {
  router.addHandler('listHolidays', listHolidays);
  router.addCommand('saveHoliday', saveHoliday);
  router.addCommand('deleteHoliday', deleteHoliday);
}
