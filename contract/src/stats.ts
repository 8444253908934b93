import type { RouteTable } from './route';

export const statRoutes = {} satisfies RouteTable;
