import type { RouteTable } from './route';

export const adRoutes = {} satisfies RouteTable;
