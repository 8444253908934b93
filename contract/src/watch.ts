import type { RouteTable } from './route';

export const watchRoutes = {} satisfies RouteTable;
