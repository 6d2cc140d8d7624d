import type { RouteTable } from '../common/route';

export const collectionRoutes = {} as const satisfies RouteTable;
