import type { RouteTable } from '../common/route';

export const bookRoutes = {} as const satisfies RouteTable;
