import type { RouteTable } from './route';

export const shotRoutes = {} satisfies RouteTable;
