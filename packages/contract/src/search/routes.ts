import type { RouteTable } from '../common/route';

export const searchRoutes = {} as const satisfies RouteTable;
