import type { RouteTable } from '../common/route';

export const reviewRoutes = {} as const satisfies RouteTable;
