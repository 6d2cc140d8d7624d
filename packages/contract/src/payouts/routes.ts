import type { RouteTable } from '../common/route';

export const payoutRoutes = {} as const satisfies RouteTable;
