import type { RouteTable } from '../common/route';

export const noticeRoutes = {} as const satisfies RouteTable;
