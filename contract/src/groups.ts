import type { RouteTable } from './route';

export const groupRoutes = {} satisfies RouteTable;
