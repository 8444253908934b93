import type { RouteTable } from './route';

export const historyRoutes = {} satisfies RouteTable;
