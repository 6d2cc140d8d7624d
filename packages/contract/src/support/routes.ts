import type { RouteTable } from '../common/route';

export const supportRoutes = {} as const satisfies RouteTable;
