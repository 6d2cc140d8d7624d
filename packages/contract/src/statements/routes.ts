import type { RouteTable } from '../common/route';

export const statementRoutes = {} as const satisfies RouteTable;
