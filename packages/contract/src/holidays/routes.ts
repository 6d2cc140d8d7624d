import type { RouteTable } from '../common/route';

export const holidayRoutes = {} as const satisfies RouteTable;
