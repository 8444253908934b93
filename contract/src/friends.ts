import type { RouteTable } from './route';

export const friendRoutes = {} satisfies RouteTable;
